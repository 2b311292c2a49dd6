import type { Context } from '../context/context';
import { runHook } from '../context/hooks';
import { transact, type Tx } from '../context/transaction';
import { StartupError } from '../platform/errors';
import { unseal } from '../verification/encryption';

/** Enough to find the key in use among data that an earlier, unnoticed change of key left behind. */
const SAMPLES = 20;

/**
 * Refuses any key but the one that the database was written with, since another would lift the bans
 * of deleted accounts.
 * REPLACE_LOST_KEY is tied to one new key, so leaving it set can't approve another change.
 */
export function checkSecretKey(context: Context): Promise<void> {
  const { secrets, settings, log } = context;
  const check = secrets.key('key check').toString('hex');
  const consent = check.slice(0, 8);

  return transact(context, async (tx) => {
    const { key_check: stored } = await tx.db
      .selectFrom('installation')
      .select('key_check')
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (stored === check) return;

    if (stored !== null || !(await fitsStoredData(tx))) {
      if (settings.replaceLostKey !== consent) throw wrongKey(consent);
      await runHook(tx, 'keyReplaced', null);
      tx.afterCommit(() => log.warn('the lost SECRET_KEY has been replaced'));
    }
    await tx.db.updateTable('installation').set({ key_check: check }).execute();
  });
}

function wrongKey(consent: string): StartupError {
  return new StartupError(
    "SECRET_KEY isn't the key that this database was written with. Start with the earlier key. " +
      `If that is truly lost, start once with REPLACE_LOST_KEY=${consent} and the bans and blocks of ` +
      'deleted accounts are forgotten, face templates and case pictures are erased, and ' +
      'unsubscribe links in earlier mail stop working.',
  );
}

/** A database that has no check yet is judged by what it has encrypted or hashed, if anything. */
async function fitsStoredData({ db, context: { secrets } }: Tx): Promise<boolean> {
  const templates = await db
    .selectFrom('face_checks')
    .select(['user_id as owner', 'template as sealed'])
    .where('template', 'is not', null)
    .$narrowType<{ sealed: Buffer }>()
    .orderBy('consented_at', 'desc')
    .limit(SAMPLES)
    .execute();
  const pictures = await db
    .selectFrom('case_pictures')
    .select(['case_id as owner', 'picture as sealed'])
    .limit(SAMPLES)
    .execute();
  const rejoined = await db
    .selectFrom('standings')
    .innerJoin('users as former', 'former.id', 'user_id')
    .innerJoin('users as current', 'current.mailbox_id', 'former.mailbox_id')
    .select(['address_hash', 'current.email'])
    .where('current.email', 'is not', null)
    .$narrowType<{ email: string }>()
    .limit(SAMPLES)
    .execute();

  function opens({ owner, sealed }: { owner: string; sealed: Buffer }): boolean {
    try {
      unseal(secrets, owner, sealed);
      return true;
    } catch {
      return false;
    }
  }

  const fits = [
    ...[...templates, ...pictures].map(opens),
    ...rejoined.map((row) => row.address_hash === secrets.fingerprint('standing', row.email)),
  ];
  return fits.length === 0 || fits.includes(true);
}
