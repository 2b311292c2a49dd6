import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const pages: Catalogue<typeof en.pages> = {};
