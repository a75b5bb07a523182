// As much of Monero's binary RPC format as a generated node needs.
import { join, uint64 } from './bytes';

const HEADER = [0x01, 0x11, 0x01, 0x01, 0x01, 0x01, 0x02, 0x01, 0x01];
const TYPES = { uint64: 5, uint8: 8, text: 10, flag: 11, object: 12, array: 0x80 };

/** A value's type and content. Null leaves the field out, as nodes do with an empty list. */
export type Stored = Buffer[] | null;

function size(value: number): number[] {
  if (value < 1 << 6) return [value << 2];
  if (value < 1 << 14) return [((value << 2) | 1) & 0xff, value >> 6];
  return [...uint64(value * 4 + 2).subarray(0, 4)];
}

const list = (type: number, items: Buffer[]): Stored =>
  items.length === 0 ? null : [join([type | TYPES.array], size(items.length)), ...items];

export const stored = {
  number: (value: number): Stored => [join([TYPES.uint64], uint64(value))],
  byte: (value: number): Stored => [join([TYPES.uint8, value])],
  flag: (value: boolean): Stored => [join([TYPES.flag, Number(value)])],
  text: (value: Buffer | string): Stored => [
    join([TYPES.text], size(value.length)),
    typeof value === 'string' ? Buffer.from(value) : value,
  ],
  numbers: (values: number[]): Stored => list(TYPES.uint64, values.map(uint64)),
  /** Each item comes from `section`. */
  objects: (sections: Buffer[]): Stored => list(TYPES.object, sections),
};

function partsOf(fields: Record<string, Stored>): Buffer[] {
  const parts: Buffer[] = [];
  let count = 0;
  for (const [name, value] of Object.entries(fields)) {
    if (!value) continue;
    parts.push(Buffer.from(String.fromCharCode(name.length) + name), ...value);
    count += 1;
  }
  return [Buffer.from(size(count)), ...parts];
}

export const section = (fields: Record<string, Stored>) => Buffer.concat(partsOf(fields));

export const encodeAnswer = (fields: Record<string, Stored>) =>
  Buffer.concat([Buffer.from(HEADER), ...partsOf(fields)]);

/** Requests are flat: each field is text or a number. */
export function decodeRequest(request: Buffer): Record<string, Buffer | number> {
  let position = HEADER.length;
  const take = (count: number) => request.subarray(position, (position += count));
  const number = (count: number) => Number(join(take(count), Buffer.alloc(8)).readBigUInt64LE());
  const readSize = () => number(1 << (request.readUInt8(position) & 3)) >>> 2;

  const fields: Record<string, Buffer | number> = {};
  for (let left = readSize(); left > 0; left -= 1) {
    const name = take(number(1)).toString();
    const type = number(1);
    fields[name] = type === TYPES.text ? take(readSize()) : number(type === TYPES.uint64 ? 8 : 1);
  }
  return fields;
}
