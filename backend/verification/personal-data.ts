import { sql } from 'kysely';
import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import { iso } from '../database/instants';

export const personalData: PersonalData = {
  // Attempts and their frames go with the check.
  tables: {
    face_checks: 'erased',
    face_attempts: 'erased',
    face_frames: 'erased',
    case_pictures: 'kept',
  },
  async export({ db }, { id }) {
    const faceCheck = await db
      .selectFrom('face_checks')
      .select([iso('consented_at').as('consentedAt'), 'failed_attempts as failedAttempts'])
      .select(sql<boolean>`template is not null`.as('hasTemplate'))
      .where('user_id', '=', id)
      .executeTakeFirst();
    return { faceCheck: faceCheck ?? null };
  },
  erase: (tx, memberId) => deleteRowsOf(tx, memberId, 'face_checks'),
};
