import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function refusals(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.filter(({ ruleId }) => ruleId?.includes('no-restricted-'));
}

test.each([
  ['backend/members/blocks.ts', '../ocean/draw', 1],
  ['backend/ocean/holds.ts', '../conversations/sides', 1],
  ['backend/conversations/sides.ts', '../ocean/holds', 0],
  ['frontend/api/http.ts', '../store/store', 1],
  ['frontend/screens/ocean/counters.tsx', '../../navigation/tabs', 1],
  ['frontend/store/store.ts', '../api/http', 0],
  ['frontend/screens/ocean/counters.tsx', '../../api/ocean', 1],
  ['frontend/store/store.ts', '../../backend/platform/clock', 1],
  ['frontend/App.tsx', '@bottle/backend/platform/clock', 1],
  ['backend/ocean/holds.ts', '../../frontend/theme/colours', 1],
  ['backend/cli.ts', '@bottle/frontend/theme/colours', 1],
  ['protocol/text.ts', '../backend/platform/clock', 1],
  ['protocol/text.ts', '../frontend/theme/colours', 1],
  ['backend/ocean/holds.ts', '@bottle/protocol/limits', 0],
])('%s importing %s is refused %i times', async (filePath, path, count) => {
  expect(await refusals(`import '${path}';`, filePath)).toHaveLength(count);
});

test.each([
  'new Intl.Segmenter();',
  '[2, 1].toSorted();',
  'Object.groupBy([], String);',
  'Map.groupBy([], String);',
  'Array.fromAsync([]);',
  'new Map().values().map(String);',
  "'a'.matchAll(/a/g).some(Boolean);",
  'Iterator.from([]);',
  'Array[Symbol.species];',
])('%s is refused where a phone runs it, and nowhere else', async (code) => {
  expect(await refusals(code, 'frontend/store/store.ts')).toHaveLength(1);
  expect(await refusals(code, 'protocol/text.ts')).toHaveLength(1);
  expect(await refusals(code, 'backend/ocean/holds.ts')).toEqual([]);
});

test('arrays keep the methods that iterators lack', async () => {
  const code = 'Object.values({}).map(String); [...new Map().values()].map(String);';
  expect(await refusals(code, 'protocol/text.ts')).toEqual([]);
});
