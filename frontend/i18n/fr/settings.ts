import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const settings: Catalogue<typeof en.settings> = {};
