import { prompts as en } from './en/prompts';
import { prompts as fr } from './fr/prompts';

test.each(Object.entries({ en, fr }))('%s has 30 or more different prompts', (_, prompts) => {
  expect(new Set(Object.values(prompts)).size).toBeGreaterThanOrEqual(30);
});
