import { CATALOGUES } from './catalogues';

test.each(Object.entries(CATALOGUES))('%s has 30 or more different prompts', (_, { prompts }) => {
  expect(new Set(Object.values(prompts)).size).toBeGreaterThanOrEqual(30);
});
