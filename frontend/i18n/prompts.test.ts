import { TRANSLATIONS } from './catalogues';

test.each([...TRANSLATIONS])('%s has 30 or more different prompts', async (_, { load }) => {
  const { prompts } = await load();

  expect(new Set(Object.values(prompts)).size).toBeGreaterThanOrEqual(30);
});
