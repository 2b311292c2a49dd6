import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const premium: Catalogue<typeof en.premium> = {};
