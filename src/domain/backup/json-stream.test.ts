import * as fc from 'fast-check';
import { jsonStream } from './json-stream';

function read(pieces) {
  const lists = {};
  const stream = jsonStream({
    key: (key) => (lists[key] = []),
    element: (key, value) => lists[key].push(value),
    member: () => {},
  });
  for (const piece of pieces) stream.write(piece);
  return stream.isComplete() ? lists : 'incomplete';
}

function cutEvery(length, text) {
  const letters = [...text];
  const starts = Array.from({ length: Math.ceil(letters.length / length) }, (_, i) => i * length);
  return starts.map((start) => letters.slice(start, start + length).join(''));
}

const text = fc.string({ unit: fc.constantFrom(...'}{][,:"\\ aö🙂\n\uFEFF') });
const element = fc.oneof(
  fc.record({ note: text, life: fc.integer(), more: fc.array(fc.record({ text })) }),
  fc.array(fc.record({ life: fc.integer() })),
  fc.integer(),
  fc.constantFrom('}', '{', null),
);
const lists = fc.record({ first: fc.array(element), second: fc.array(element) });

test('gives what JSON.parse gives, wherever the text is cut', async () => {
  await fc.assert(
    fc.property(lists, fc.integer({ min: 1, max: 900 }), fc.nat(2), (value, length, indent) => {
      const json = JSON.stringify(value, null, indent);
      expect(read(cutEvery(length, json))).toEqual(JSON.parse(json));
    }),
    { numRuns: 300 },
  );
});

test.each([
  '[{}]',
  '{"a":[{},{},]}',
  '{"a":[{}.5,{}]}',
  '{"a":[{}{}]}',
  '{"a":[{},{}]} {}',
  'Date,Result',
])('refuses %s', (json) => {
  expect(() => read([json])).toThrow(SyntaxError);
});

test('refuses deep nesting in any element', () => {
  const deep = `{"x":${'['.repeat(70)}${']'.repeat(70)}}`;
  expect(() => read([`{"a":[${deep}`])).toThrow('tooDeep');
  expect(() => read([`{"a":[{},${deep}`])).toThrow('tooDeep');
});
