import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const report: Catalogue<typeof en.report> = {};
