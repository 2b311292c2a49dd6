import type { Country } from '@bottle/protocol/countries';
import type { Language } from '@bottle/protocol/languages';

export const AUDIENCES = ['member', 'moderator'] as const;
export type Audience = (typeof AUDIENCES)[number];

declare module '../database/tables' {
  interface Tables {
    sign_in_codes: {
      token_hash: Buffer;
      audience: Audience;
      email: string;
      code_hash: string;
      tries_left: number;
      language: Language;
      country: Country | null;
      expires_at: Date;
    };
    sign_in_attempts: { key: string; count: number; expires_at: Date };
    passkeys: {
      id: string;
      user_id: string;
      public_key: Buffer;
      counter: number;
      created_at: Date;
    };
    passkey_challenges: { challenge: string; user_id: string | null; expires_at: Date };
  }
}
