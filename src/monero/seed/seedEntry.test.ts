import vectors from '../../../tests/vectors/seeds.json';
import { EMPTY_ENTRY, enterText, wordsOf } from './seedEntry';

const words25 = vectors.words25[1].phrase.split(' ');
const words24 = vectors.words24.vectors[0].phrase.split(' ');
const paste = (entry, position, words) => enterText(entry, position, words.join(' ')).entry;

test('a whole phrase in any box fills all of them and picks the length', () => {
  const long = paste(EMPTY_ENTRY, 9, words25);
  expect(wordsOf(long)).toEqual(words25);
  const short = paste(long, 20, words24.slice(0, 12));
  expect(short.boxes.filter(Boolean)).toEqual(wordsOf(short));
  expect(wordsOf(short)).toEqual(words24.slice(0, 12));
});

test.each([6, 8, 12])('a phrase can be pasted in lines of %i', (length) => {
  let entry = EMPTY_ENTRY;
  for (let start = 0; start < 24; start += length) {
    entry = { ...paste(entry, start, words24.slice(start, start + length)), count: 24 };
  }
  expect(wordsOf(entry)).toEqual(words24);
});

test('a space moves on, and unfinished text is left as typed', () => {
  expect(enterText(EMPTY_ENTRY, 2, 'Abbey ')).toMatchObject({ next: 3 });
  const { entry, next } = enterText(EMPTY_ENTRY, 2, 'か\u3099');
  expect([entry.boxes[2], wordsOf(entry)[2], next]).toEqual(['か\u3099', 'が', null]);
});

test('a paste of the wrong length says so, and is never cut to size', () => {
  const short = paste(EMPTY_ENTRY, 0, words25.slice(2));
  expect(short.pasteProblem).toEqual({ code: 'seedWordCount', details: { found: 23 } });
  expect(wordsOf(short)).toEqual([...words25.slice(2), '', '']);

  const long = paste(short, 0, [...words25, 'abbey']);
  expect(long).toMatchObject({ boxes: short.boxes, pasteProblem: { details: { found: 26 } } });
});
