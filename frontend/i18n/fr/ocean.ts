import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const ocean: Catalogue<typeof en.ocean> = {};
