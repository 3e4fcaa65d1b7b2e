import { Buffer } from 'node:buffer';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { jsonParts } from '../../src/services/import/json-parts';

async function partsOf(text: string, pieceBytes = 3) {
  const bytes = Buffer.from(text);
  const pieces = Array.from({ length: Math.ceil(bytes.length / pieceBytes) }, (_, index) => bytes.subarray(index * pieceBytes, (index + 1) * pieceBytes));
  return (await Readable.from(jsonParts(Readable.from(pieces))).toArray()).flat();
}

it('reads what JSON.parse does, wherever the pieces end', async () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'"\\{}[],:\nї😀\uFEFF') });
  const value = fc.oneof(awkward, fc.jsonValue({ maxDepth: 3 }));
  await fc.assert(fc.asyncProperty(fc.dictionary(awkward, fc.oneof(value, fc.array(value))), fc.integer({ min: 1, max: 50 }), async (object, size) => {
    const text = `${JSON.stringify(object, null, size % 3)}\n`;
    expect(await partsOf(`\uFEFF ${text}`, size)).toEqual(Object.entries(JSON.parse(text)).flatMap(([name, each]) =>
      Array.isArray(each) ? [...each.map((row, index) => ({ name, index, value: row })), { name, value: [] }] : { name, value: each }));
  }), { seed: 1, numRuns: 300 });
});

it.each(['{"a":[1,,2]}', '{"a":[1}}', '{"a":1]', '{"a":[1] 2}', '{"a":[1][2]}', '{"a":1}{"b":2}', '{"a":1}}', '{"a":[1]', '{[1]}', '{"a":"}'])('refuses %s', async (text) => {
  await expect(partsOf(text)).rejects.toThrow('damagedJson');
});
