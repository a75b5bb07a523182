import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { CURRENCIES } from '../src/monero/price';
import { checkJumps } from './checkJumps';
import { PriceDatabase } from './PriceDatabase';
import { readPriceFile } from './readPriceFile';
import { servePrices } from './servePrices';

const USAGE = `Usage: prices serve --db FILE --port N [--host ADDRESS]
       prices import --db FILE [--currency CODE] [--decimal-mark point|comma]
                     [--date-order dmy|mdy] [--allow-jumps] PRICES.csv

The columns are time, currency and price. A price site's export needs --currency.
"-" reads from standard input.`;

const db = z.string('is required').min(1, 'is required');
const NOT_A_PORT = 'must be a number from 0 to 65535';

const SERVE = z.object({
  db,
  port: z
    .string(NOT_A_PORT)
    .regex(/^\d+$/, NOT_A_PORT)
    .transform(Number)
    .pipe(z.number().max(65_535, NOT_A_PORT)),
  host: z.string().optional(),
});

const IMPORT = z.object({
  db,
  currency: z
    .string()
    .toUpperCase()
    .pipe(z.enum(CURRENCIES, `must be one of ${CURRENCIES.join(', ')}`))
    .optional(),
  'allow-jumps': z.boolean().optional(),
  'decimal-mark': z.enum(['point', 'comma'], 'must be point or comma').optional(),
  'date-order': z.enum(['dmy', 'mdy'], 'must be dmy or mdy').optional(),
});

function readArguments<Schema extends z.ZodObject>(schema: Schema, args: string[], files: number) {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [
      name,
      { type: name === 'allow-jumps' ? 'boolean' : 'string' } as const,
    ]),
  );
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const { data, error } = schema.safeParse(values);
  if (error) {
    const causes = error.issues.map(({ path, message }) => `--${path.join()} ${message}.`);
    throw new Error(`${causes.join('\n')}\n\n${USAGE}`);
  }
  if (positionals.length !== files) throw new Error(USAGE);
  return { options: data, positionals };
}

function openDatabase(path: string): PriceDatabase {
  try {
    return new PriceDatabase(path);
  } catch (error) {
    throw new Error(`The database ${path} cannot be used: ${(error as Error).message}.`);
  }
}

async function serve(args: string[]): Promise<void> {
  const { options } = readArguments(SERVE, args, 0);
  const { url } = await servePrices(openDatabase(options.db), options.port, options.host);
  console.log(`Serving prices at ${url}`);
}

async function importPrices(args: string[]): Promise<void> {
  const { options, positionals } = readArguments(IMPORT, args, 1);
  const [path = '-'] = positionals;
  const file = await (path === '-' ? buffer(process.stdin) : readFile(path));
  try {
    const { rows, skipped } = readPriceFile(file, {
      currency: options.currency,
      decimalMark: options['decimal-mark'],
      dateOrder: options['date-order'],
    });
    const database = openDatabase(options.db);
    if (!options['allow-jumps']) checkJumps(rows, database);
    const changed = database.add(rows);
    database.close();
    const note = skipped > 0 ? ` Skipped for having no price: ${skipped}.` : '';
    console.log(`Prices read: ${rows.length}. New or changed: ${changed}.${note}`);
  } catch (error) {
    throw new Error(`${(error as Error).message}\nNothing was imported.`);
  }
}

async function main([command, ...args]: string[]): Promise<void> {
  if (process.argv.includes('--help')) console.log(USAGE);
  else if (command === 'serve') await serve(args);
  else if (command === 'import') await importPrices(args);
  else throw new Error(USAGE);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
