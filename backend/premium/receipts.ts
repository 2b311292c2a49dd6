import type { ReceiptProblem } from '@bottle/protocol/premium';
import { localReceiptProduct, PREMIUM_MONTHLY } from '@bottle/protocol/products';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import type { Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { Refusal } from '../platform/errors';
import type { Mode } from '../platform/settings';
import { readSubscription } from './subscriptions';

const PROBLEMS: Record<ReceiptProblem, string> = {
  no_store: "Buying Premium isn't available on this server.",
  unknown_receipt: "This isn't a receipt for Premium.",
  other_member: 'This receipt belongs to another account.',
};

/** Adds the month that a receipt paid for. Sending it again, as Restore does, adds nothing. */
export async function redeemReceipt(tx: Tx, memberId: string, receipt: string): Promise<void> {
  const productId = verify(tx.context.settings.mode, receipt);
  await lockActiveMember(tx, memberId);
  if (!(await claim(tx, memberId, receipt, productId))) return;

  const current = await readSubscription(tx, memberId);
  const paid = {
    product_id: productId,
    state: 'active' as const,
    expires_at: addMonths(max([tx.now, current?.expiresAt ?? tx.now]), 1),
    receipt,
  };
  await tx.db
    .insertInto('subscriptions')
    .values({ ...paid, user_id: memberId })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(paid))
    .execute();
  tx.tell(memberId, { type: 'me.changed' });
}

/** The product bought. Anyone can write a local receipt, so production honours none. */
function verify(mode: Mode, receipt: string): string {
  if (mode !== 'local') throw refuse('no_store');
  if (localReceiptProduct(receipt) !== PREMIUM_MONTHLY) throw refuse('unknown_receipt');
  return PREMIUM_MONTHLY;
}

/** True the first time that a receipt is seen. */
async function claim(
  { db, now }: Tx,
  memberId: string,
  receipt: string,
  productId: string,
): Promise<boolean> {
  const claimed = await db
    .insertInto('receipts')
    .values({ receipt, user_id: memberId, product_id: productId, redeemed_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('receipt')
    .executeTakeFirst();
  if (claimed) return true;

  await db
    .selectFrom('receipts')
    .select('receipt')
    .where('receipt', '=', receipt)
    .where('user_id', '=', memberId)
    .executeTakeFirstOrThrow(() => refuse('other_member'));
  return false;
}

function refuse(cause: ReceiptProblem): Refusal {
  return new Refusal('invalid', PROBLEMS[cause], { field: 'receipt', cause });
}
