// How a typed or pasted text is held against what the screens show.
import { problemOf } from '../../utils/problemOf';
import { atomicText } from '../../monero/amount';
import { parseAmount } from '../../monero/amountInput';
import { INVISIBLE_MARKS } from '../../monero/invisibleMarks';
import { parsePaymentRequests } from '../../monero/uri';

/** One group of an address. A shorter word occurs by chance inside some id or address. */
const SHORTEST_ID_PART = 5;

/** Case, accents and invisible marks make no difference to a search. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (/^[ -~]*$/.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(INVISIBLE_MARKS, '');
}

export type Search = ReturnType<typeof readSearch>;

export function readSearch(text: string) {
  // An OpenAlias name is the same with "@" and with a dot.
  const fold = (written: string) => foldText(written).replaceAll('@', '.');
  const words = fold(text).split(/\s+/).filter(Boolean);
  const idParts = idPartsIn(text);
  return {
    isEmpty: words.length === 0,
    hasYear: /(?:^|\D)20\d\d(?!\d)/.test(text),
    /** In atomic units: what the text means under either decimal mark. */
    amounts: amountsIn(text),
    /** Whether it holds every word. */
    inWords(written: string): boolean {
      const folded = fold(written);
      return words.every((word) => folded.includes(word));
    },
    /** For the app's own words and dates, of which a part would match most rows. */
    isAllOf: (written: string) => fold(written).split(/\s+/).join(' ') === words.join(' '),
    /** For an address or a transaction's id. */
    inId(id: string): boolean {
      if (idParts.length === 0) return false;
      const folded = id.toLowerCase();
      return idParts.some(([start = '', end]) =>
        end === undefined
          ? folded.includes(start)
          : folded.startsWith(start) && folded.endsWith(end),
      );
    },
  };
}

/** Each is a stretch of an id, or the two ends that a row shows. */
function idPartsIn(text: string): string[][] {
  const parts = problemOf(() => parsePaymentRequests(text))
    ? // Addresses are shown in groups, and may be copied with their spaces.
      foldText(text)
        .replace(/\s|^\s*monero:|\?.*/g, '')
        .split(',')
    : parsePaymentRequests(text).map(({ address }) => address.toLowerCase());
  const isIdPart = (part: string) =>
    /^[\da-z]*(\.{3})?[\da-z]*$/.test(part) && part.replace('...', '').length >= SHORTEST_ID_PART;
  // Folding has made three dots of an ellipsis.
  return parts.every(isIdPart) ? parts.map((part) => part.split('...')) : [];
}

function amountsIn(text: string): Set<string | undefined> {
  const unsigned = text.replace(/^\s*[-+−]/, '');
  const marks = (['.', ','] as const).filter(
    (mark) => !problemOf(() => parseAmount(unsigned, mark)),
  );
  return new Set(marks.map((mark) => atomicText(parseAmount(unsigned, mark))));
}
