import type { Country } from '@bottle/protocol/countries';
import type { Language } from '@bottle/protocol/languages';
import type { Generated } from 'kysely';

/** What a code is for: signing in to the app or the back office, or proving a new address. */
export type Audience = 'member' | 'moderator' | 'new_address';

declare module '../database/tables' {
  interface Tables {
    sign_in_codes: {
      token_hash: Buffer;
      audience: Audience;
      email: string;
      code_hash: string;
      asker: string;
      session_id: string | null;
      tries_left: number;
      spare_tries: Generated<number>;
      language: Language;
      country: Country | null;
      expires_at: Date;
    };
    sign_in_attempts: { key: string; mailbox: string | null; count: number; expires_at: Date };
    passkeys: {
      id: string;
      user_id: string;
      public_key: Buffer;
      counter: number;
      created_at: Date;
      last_used_at: Date | null;
    };
    passkey_challenges: { challenge: string; user_id: string | null; expires_at: Date };
  }
}
