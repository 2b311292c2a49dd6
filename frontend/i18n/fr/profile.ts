import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const profile: Catalogue<typeof en.profile> = {};
