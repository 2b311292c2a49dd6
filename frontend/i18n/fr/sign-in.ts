import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const signIn: Catalogue<typeof en.signIn> = {};
