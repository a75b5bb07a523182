import fc from 'fast-check';

import { primaryAddressOf } from './keys';
import { readPayees } from './payees';
import { WalletError } from './WalletError';

const addresses = Array.from({ length: 16 }, (_, n) =>
  primaryAddressOf(`${10 + n}`.padEnd(64, '0')),
);
const [A, B, C] = addresses;
const read = (text) =>
  readPayees(text).map(({ recipient, request, amountText }) => [
    recipient,
    request?.amount ?? amountText,
  ]);

test('H8: a URI with several recipients gives each its amount and name', () => {
  const payees = readPayees(
    `monero:${A};${B};${C}?tx_amount=1;0.5;&recipient_name=Ann;Bo;&tx_description=Rent;May`,
  );
  expect(payees.map(({ request }) => request)).toEqual([
    { address: A, amount: '1000000000000', recipientName: 'Ann', description: 'Rent;May' },
    { address: B, amount: '500000000000', recipientName: 'Bo', description: 'Rent;May' },
    { address: C, amount: null, recipientName: null, description: 'Rent;May' },
  ]);
});

test.each([
  [`monero:${A}?tx_amount=1&address=${B}`, 'requestFurtherRecipient'],
  [`monero:${A}?tx_amount=1&address=${B}&tx_amount=2`, 'requestFurtherRecipient'],
  [`monero:${A}?tx_amount=1&Address_1=${B}&tx_amount_1=2`, 'requestFurtherRecipient'],
  [`monero:${A};${B}?tx_amount=1`, 'requestAmount'],
  [`monero:${A}?tx_amount=1;2`, 'requestAmount'],
  [`monero:${A};${B.slice(1)}?tx_amount=1;2`, 'addressLength'],
  [`monero:${addresses.join(';')}`, 'recipientsTooMany'],
  [addresses.map((address) => `${address}, 1`).join('\n'), 'recipientsTooMany'],
  [`monero:${A}?tx_amount=1\nmonero:${B}?tx_amount=2`, 'requestAmount'],
])('H8: no recipient is ever dropped: case %#', (text, code) => {
  expect(() => readPayees(text)).toThrow(code);
});

test.each([
  ['commas', `${A}, 1.5\n${B}, 2`, '1.5'],
  ['a spreadsheet’s tabs and title', `Address\tAmount\r\n${A}\t1.5\r\n\r\n${B}\t2\r\n`, '1.5'],
  ['semicolons and a decimal comma', `\ufeff${A};1,5;\n;;\n${B};2;`, '1,5'],
  ['quotes', `"address","amount"\n"${A}","1,5"\n"${B}","2"`, '1,5'],
  ['spaces and a unit', `  ${A}   1.5 XMR\n${B} 2`, '1.5 XMR'],
])('lines with %s', (_what, text, first) => {
  expect(read(text)).toEqual([
    [A, first],
    [B, '2'],
  ]);
});

test.each([
  [`${A},2,17`, 'lineAmbiguous'],
  [`${A},,5`, 'lineAmbiguous'],
  [`${A}, 1\n${B} 1 250`, 'lineAmbiguous'],
  [`${A};1;Ann`, 'lineAmbiguous'],
  [`address,amount USD\n${A},100`, 'linesNotInXmr'],
  [`To;Sum (€)\n${A};100`, 'linesNotInXmr'],
])('a list that could mean another sum is refused: case %#', (text, code) => {
  expect(() => readPayees(text)).toThrow(code);
});

test('a decimal comma stays with its amount', () => {
  expect(read(`${A};,5\n${B}\t,5\n${C}, 1,5`).map(([, amount]) => amount)).toEqual([
    ',5',
    ',5',
    '1,5',
  ]);
});

test('a line with a slip stays in the list, and an address over two lines is one address', () => {
  expect(read(`${A.slice(1)}, 1\npay@example.org, 2\n${B}`)).toEqual([
    [A.slice(1), '1'],
    ['pay@example.org', '2'],
    [B, ''],
  ]);
  expect(read(`${A.slice(0, 50)}\n${A.slice(50)}`)).toEqual([[A, undefined]]);
  expect(() => readPayees(`${A.slice(0, 50)}\n${A.slice(51)}`)).toThrow('addressLength');
});

test.each([
  ['hello', 'requestScheme'],
  ['42 Elm Street', 'requestScheme'],
  ['All of it will be paid on the 1st of July, all being well; '.repeat(3), 'requestScheme'],
  ['bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4', 'requestScheme'],
  ['9789da8ab69a11d63d92405973e6864657ef48b33d2e10192015f91387d10362', 'requestScheme'],
  ['https://example.org/shop', 'requestScheme'],
  ['Привет. Как дела', 'nameMalformed'],
  ['I sent you Monero\ntacit://claim#aeadkz7aaaaqeayeaud', 'linkInvalid'],
  [A.slice(0, 40), 'addressLength'],
  [A.slice(1), 'addressLength'],
  [`${A.slice(0, 9)}l${A.slice(10)}`.replace(/.{5}/g, '$& '), 'addressCharacter'],
])('J8: %j is called what it is', (text, code) => {
  expect(() => readPayees(text)).toThrow(code);
});

test('any text gives every address in it, or a refusal', () => {
  const piece = fc.constantFrom(
    A,
    B,
    'monero:',
    '?tx_amount=1',
    ';',
    ', ',
    '\n',
    '\n',
    ' ',
    '"',
    '2',
    'to',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 9 }), (pieces) => {
      const text = pieces.join('');
      let shown = text;
      try {
        shown = JSON.stringify(readPayees(text));
      } catch (error) {
        expect(error).toBeInstanceOf(WalletError);
      }
      for (const address of [A, B]) expect(shown.includes(address)).toBe(text.includes(address));
    }),
    { seed: 8, numRuns: 2000 },
  );
});

test('J10: a line’s amount may be in another script’s digits', () => {
  expect(read(`${A} ٠٫٥`)).toEqual([[A, '٠٫٥']]);
});
