import fc from 'fast-check';
import vectors from '../../../tests/vectors/seeds.json';
import { EMPTY_ENTRY, enterText, openGap, removeWord, wordsOf } from './seedEntry';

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
  expect(long.pasteProblem.details).toEqual({ found: 26 });
  expect(wordsOf(long)).toEqual([...words25, 'abbey']);
  expect(paste(short, 0, [...words25, ...words25]).boxes).toEqual(short.boxes);
});

describe('G2: later words move', () => {
  const lacking = paste(EMPTY_ENTRY, 0, words25.toSpliced(6, 1));
  const [before, word, after] = words25.slice(5, 8);

  test('for a word that is typed before or after the word in a box', () => {
    expect(wordsOf(enterText(lacking, 6, `${word} ${after}`).entry)).toEqual(words25);
    expect(wordsOf(enterText(lacking, 5, `${before} ${word}`).entry)).toEqual(words25);
  });

  test('for a space after an untouched word, and not after one that was just corrected', () => {
    const { entry, next } = enterText(lacking, 5, `${before} `);
    expect(enterText(entry, next, `${word} `).entry).toEqual(paste(EMPTY_ENTRY, 0, words25));
    const retyped = enterText(lacking, 5, before).entry;
    expect(enterText(retyped, 5, `${before} `).entry.boxes).toEqual(lacking.boxes);
  });

  test('for a gap and for a removal, at any place', () => {
    words25.forEach((missing, position) => {
      const opened = openGap(paste(EMPTY_ENTRY, 0, words25.toSpliced(position, 1)), position);
      expect(wordsOf(enterText(opened, position, missing).entry)).toEqual(words25);
      const extra = paste(EMPTY_ENTRY, 0, words25.toSpliced(position, 0, 'abbey'));
      expect(removeWord(extra, position)).toEqual(paste(EMPTY_ENTRY, 0, words25));
    });
  });
});

describe('G3', () => {
  const numbered = words25.map((word, index) => `${index + 1}. ${word}`);
  const read = (text) => wordsOf(enterText(EMPTY_ENTRY, 4, text).entry);

  test('numbers place the words, in any order and with any of them skipped', () => {
    const order = fc.shuffledSubarray([...words25.keys()], { minLength: 13 });
    fc.assert(
      fc.property(order, fc.constantFrom(' ', '\n', '\t'), (shown, space) => {
        const { boxes } = enterText(
          EMPTY_ENTRY,
          4,
          shown.map((n) => numbered[n]).join(space),
        ).entry;
        expect(boxes.slice(0, 25)).toEqual(words25.map((it, n) => (shown.includes(n) ? it : '')));
      }),
      { seed: 3, numRuns: 100 },
    );
  });

  test.each([
    `Seed: ${words25.join(' ')}`,
    `My 25-word seed (savings):\n${numbered.join('\n')}`,
    `Wallet 2: ${words25.join(' ')}`,
    `助记词：${words25.join(' ')}`,
    `Recovery phrase\n${numbered.join('\n')}`,
    numbered.join(' ').replace('3. ', ''),
    words25.map((word, index) => `${index + 1}: ${word}`).join(' '),
    words25.map((word, index) => `Word ${index + 1}: ${word}`).join(' '),
    words25.map((word, index) => `${word} ${index + 1}`).join(' '),
    words25.map((word, index) => `${index} ${word}`).join(' '),
    words25.map((word, index) => (index % 5 ? word : `${index / 5 + 1}. ${word}`)).join(' '),
    words25.join(':'),
  ])('reads %j', (text) => expect(read(text)).toEqual(words25));
});
