import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { MemoryPhone, seedNamed } from '../../../tests/support/keyedApp';
import { primaryAddressOf } from '../../monero/keys';
import { WalletError } from '../../monero/WalletError';
import { readContactsCsv, writeContactsCsv } from './contactsCsv';
import { exportContacts, importContacts } from './importContacts';
import { saveContact } from './manageContacts';

const [A, B, C] = ['a', 'b', 'c'].map((name) => primaryAddressOf(seedNamed(name).spendKey));
const SEEDED = { seed: 18, numRuns: 500 };

const read = (text: string | Uint8Array) =>
  readContactsCsv(Buffer.from(text)).map(({ name, destination }) => [name, destination]);

test.each([
  ['as Feather writes it', `address,description\n${A},"Zoë"\n${B},"Smith, J"\n`],
  ['from Excel in Germany', `\ufeffAdresse;Beschreibung\r\n${A};Zoë\r\n${B};Smith, J\r\n`],
  ["with Excel's hint", `sep=;\naddress;description\n${A};Zoë\n${B};Smith, J`],
  ['with tabs and old Mac line ends', `No\tName\tAddress\r1\tZoë\t${A}\r\tSmith, J\t${B}`],
  ['with no header', `Zoë,${A}\n"Smith, J",${B}`],
  ['with a title and no header', `My friends\n${A},Zoë\n${B},"Smith, J"`],
  ['typed without quotes', `address, description\n${A}, Zoë \n\n ${B} , Smith, J`],
  ['with spaces around quotes', `address,description\n "${A}" , "Zoë" \n${B}, "Smith, J" `],
  ['with a line break in a cell', `address,description\n${A},Zoë\n${B},"Smith,\nJ"`],
  ['with empty cells around it', `,,,\n,address,description,\n,${A},Zoë,\n,,,\n,${B},"Smith, J",`],
  [
    'with a title, comments and a second header',
    `Contacts, 2026\n\naddress,description\n${A},Zoë\n# work\naddress,description\n${B},"Smith, J"`,
  ],
  [
    'among other columns',
    `,Description,Name,E-mail,Address,XMR\n0,Met in Oslo,Zoë,z@a.test,Storgata 1,${A}\n1,,"Smith, J",,,${B}`,
  ],
])('a file %s gives the same contacts', (_how, text) => {
  expect(read(text)).toEqual([
    ['Zoë', A],
    ['Smith, J', B],
  ]);
});

test.each([
  ['csvEncoding', Buffer.from(`address,description\n${A},Zoë`, 'latin1')],
  ['csvEncoding', Buffer.from(`\ufeffaddress\tdescription\n${A}\tZoe`, 'utf16le')],
  ['csvNoContacts', ''],
  ['csvNoContacts', 'address,description\n'],
  ['csvColumns', 'name,e-mail\nZoë,zoe@a.test'],
  ['csvColumns', `old,new,name\n${A},${B},Zoë`],
  ['csvColumns', `${A},Zoë,Met in Oslo`],
])('%s is the refusal of a file that cannot be read for sure', (code, file) => {
  expect(() => read(file)).toThrow(code);
});

test('a quote that is never closed is refused by its line, and swallows no contact', () => {
  expect(() => read(`address,description\n${A},Zoë\n${B},"Smith\n${C},Ada`)).toThrow(
    expect.objectContaining({ code: 'csvQuote', details: { line: 3 } }),
  );
});

const names = fc.uniqueArray(
  fc
    .string({ unit: fc.constantFrom(...`=+-@＝'",;|# aZë1名`), maxLength: 8 })
    .map((text) => text.replace(/ +/g, ' ').trim())
    .filter(Boolean),
  { minLength: 1, maxLength: 3 },
);
const contactsNamed = (list: string[]) =>
  list.map((name, n) => ({ name, destination: [A, 'pay@a.test', B][n] }));

test('what is exported comes back as it was', () => {
  fc.assert(
    fc.property(names.map(contactsNamed), (contacts) => {
      expect(readContactsCsv(writeContactsCsv(contacts))).toMatchObject(contacts);
    }),
    SEEDED,
  );
});

test('no exported cell starts a formula, at whichever mark a spreadsheet splits', () => {
  fc.assert(
    fc.property(names.map(contactsNamed), (contacts) => {
      const file = Buffer.from(writeContactsCsv(contacts));
      const cells = [...parse(file, { bom: true }).flat(), ...`${file}`.split(/[;\t\n]/)];
      expect(cells.filter((cell) => /^["\s]*[=+\-@＝]/.test(cell))).toEqual([]);
    }),
    SEEDED,
  );
});

test('any text gives rows or one of our refusals', () => {
  const piece = fc.constantFrom(A, 'a@b.test', 'address', 'name', ...`",;\t|\r\n #'=\0é`);
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 30 }), (text) => {
      try {
        expect(readContactsCsv(Buffer.from(text)).length).toBeGreaterThan(0);
      } catch (error) {
        expect(error).toBeInstanceOf(WalletError);
      }
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('an import adds what is sound, keeps what is saved, and names each line that it leaves out', async () => {
  const { dispatch, services, state } = await new MemoryPhone().setUp('Main');
  await dispatch(saveContact({ name: 'Ada', destination: A }));
  const typo = `${C.slice(0, -1)}${C.endsWith('1') ? 2 : 1}`;
  const lines = [
    ...['address,description', `${typo},First`, `${A},Renamed`, `${B},ada`, `${B},Again`],
    ...[`${C},`, ',Nobody', `Pay@A.test,${'x'.repeat(61)}`, 'Pay@A.test,Shop'],
  ];
  services.files.toPick = [Buffer.from(lines.join('\n'))];
  const { added, known, refused } = await dispatch(importContacts());
  expect([added, known]).toEqual([3, 2]);
  expect(refused.map(({ entry, problem }) => [entry.line, problem.code])).toEqual([
    [2, 'addressChecksum'],
    [7, 'addressMissing'],
    [8, 'contactNameTooLong'],
  ]);

  const saved = state().contacts.list;
  await dispatch(exportContacts());
  expect(read(services.files.shared.bytes)).toEqual([
    [`${C.slice(0, 6)}…${C.slice(-6)}`, C],
    ['Ada', A],
    ['ada 2', B],
    ['Shop', 'pay@a.test'],
  ]);
  services.files.toPick = [services.files.shared.bytes];
  expect(await dispatch(importContacts())).toEqual({ added: 0, known: 4, refused: [] });
  expect(state().contacts.list).toBe(saved);
});
