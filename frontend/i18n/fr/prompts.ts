import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const prompts: Catalogue<typeof en.prompts> = {};
