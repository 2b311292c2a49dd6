import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    profiles: {
      user_id: string;
      first_name: string | null;
      bio: Generated<string>;
      social_links: Generated<string[]>;
      photo: Buffer | null;
    };
    photo_reviews: { user_id: string; mismatches: number; case_id: string | null };
  }
}
