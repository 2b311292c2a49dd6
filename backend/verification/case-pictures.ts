import { openCase, type NewCase } from '../cases/cases';
import type { Tx } from '../context/transaction';
import { seal, unseal } from './encryption';
import type { PictureLabel } from './tables';

export interface CasePicture {
  label: PictureLabel;
  jpeg: Buffer;
}

export async function openPictureCase(
  tx: Tx,
  newCase: NewCase,
  pictures: CasePicture[],
): Promise<string> {
  const caseId = await openCase(tx, newCase);
  const rows = pictures.map(({ label, jpeg }, position) => ({
    case_id: caseId,
    position,
    label,
    picture: seal(tx.context.secrets, caseId, jpeg),
  }));
  await tx.db.insertInto('case_pictures').values(rows).execute();
  return caseId;
}

/** In the order they were taken. Empty once the case is settled. */
export async function readCasePictures(
  { db, context }: Tx,
  caseId: string,
): Promise<CasePicture[]> {
  const rows = await db
    .selectFrom('case_pictures')
    .select(['label', 'picture'])
    .where('case_id', '=', caseId)
    .orderBy('position')
    .execute();
  return rows.map(({ label, picture }) => ({
    label,
    jpeg: unseal(context.secrets, caseId, picture),
  }));
}

export async function dropCasePictures({ db }: Tx, caseId: string): Promise<void> {
  await db.deleteFrom('case_pictures').where('case_id', '=', caseId).execute();
}
