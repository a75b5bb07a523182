import { INVISIBLE_MARKS } from '../invisibleMarks';

const APOSTROPHES = /[\u2018\u2019\u02bc]/g;
const CHINESE = /[\u3400-\u9fff]/g;
const WORD = /[\p{L}\p{M}]+(?:'[\p{L}\p{M}]+)*/gu;

/** Far more than 25 numbered words take. */
export const MAX_PHRASE_LENGTH = 4000;

/** Removes what a keyboard or a clipboard adds without changing the word. */
export function tidy(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .normalize('NFKC')
    .replace(APOSTROPHES, "'")
    .toLowerCase();
}

/** The words of a text, without numbering or punctuation. Each Chinese character is a word. */
export function splitWords(text: string): string[] {
  return tidy(text).replace(CHINESE, ' $& ').match(WORD) ?? [];
}

/** Takes tidy text. Russian й and Japanese voicing marks tell words apart, so they stay. */
export function withoutAccents(text: string): string {
  return text
    .replace(/ß/g, 'ss')
    .replace(/ı/g, 'i')
    .replace(/ё/g, 'е')
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC');
}
