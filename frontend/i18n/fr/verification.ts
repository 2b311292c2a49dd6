import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const verification: Catalogue<typeof en.verification> = {};
