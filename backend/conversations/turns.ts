import { SOCKET_LIMITS } from '@bottle/protocol/socket';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { TryLater } from '../platform/errors';

/** The end of each member's queue on this node. */
const queues = new Map<string, Promise<unknown>>();

export function conversationBusy(): TryLater {
  return new TryLater('unavailable', 'This conversation is busy. Try again.', 1);
}

/**
 * Runs a member's changes to conversations one at a time. They would queue for the member's lock
 * anyway, but with a connection each, so one locked conversation could use up the pool.
 */
export function transactInTurn<Result>(
  context: Context,
  memberId: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const giveUpAt = performance.now() + SOCKET_LIMITS.lockedMs;
  const result = Promise.resolve(queues.get(memberId)).then(() => {
    if (performance.now() > giveUpAt) throw conversationBusy();
    return transact(context, work);
  });
  const leave = (): void => void (queues.get(memberId) === end && queues.delete(memberId));
  const end: Promise<void> = result.then(leave, leave);
  queues.set(memberId, end);
  return result;
}
