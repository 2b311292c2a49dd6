import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

test.each([
  ['backend/members/blocks.ts', '../ocean/availability', 1],
  ['backend/ocean/holds.ts', '../conversations/sides', 1],
  ['backend/conversations/sides.ts', '../ocean/holds', 0],
  ['frontend/api/http.ts', '../store/store', 1],
  ['frontend/screens/ocean/counters.tsx', '../../navigation/tabs', 1],
  ['frontend/store/store.ts', '../api/http', 0],
])('%s importing %s breaks the floors %i times', async (filePath, path, count) => {
  const [{ messages }] = await eslint.lintText(`import '${path}';`, { filePath });
  expect(messages.filter(({ ruleId }) => ruleId === 'import/no-restricted-paths')).toHaveLength(
    count,
  );
});
