import type { Catalogue } from '../catalogue';
import type * as en from '../en';

export const conversation: Catalogue<typeof en.conversation> = {};
