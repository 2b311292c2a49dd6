import { ADULT_AGE } from '@bottle/protocol/limits';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { dropDraftAccount, setBirthDate } from '../members/users';
import { ageAt, zurichDay } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import { eraseSignIns } from './erasure';

/** Records a date of birth, once. Under 18, the draft account goes, address included. */
export async function passAgeGate(
  context: Context,
  memberId: string,
  birthDate: string,
): Promise<void> {
  const isAdult = await transact(context, (tx) => recordOrErase(tx, memberId, birthDate));
  if (!isAdult) {
    throw new Refusal(
      'underage',
      `Bottle is for people aged ${ADULT_AGE} and over. Nothing was kept.`,
    );
  }
}

async function recordOrErase(tx: Tx, memberId: string, birthDate: string): Promise<boolean> {
  if (birthDate > zurichDay(tx.now).day) throw invalid('is in the future');

  await lockActiveMember(tx, memberId);
  const member = await tx.db
    .selectFrom('users')
    .select(['email', 'birth_date'])
    .where('id', '=', memberId)
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow();
  if (member.birth_date === birthDate) return true;
  if (member.birth_date !== null) throw invalid("has been given already, and can't be changed");

  if (ageAt(birthDate, tx.now) < ADULT_AGE) {
    await eraseSignIns(tx, member.email);
    await dropDraftAccount(tx, memberId);
    return false;
  }
  await setBirthDate(tx, memberId, birthDate);
  return true;
}

function invalid(problem: string): Refusal {
  return new Refusal('invalid', `birthDate: ${problem}`, { field: 'birthDate' });
}
