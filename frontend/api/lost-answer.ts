import { isAnswerLost, RequestError } from './failure';

/** Awaits a change. If its answer is lost, it fails only when the server doesn't show it as made. */
export async function checkIfLost(
  change: Promise<unknown>,
  wasMade: () => Promise<boolean>,
): Promise<void> {
  try {
    await change;
  } catch (error) {
    const isLost = error instanceof RequestError && isAnswerLost(error.failure);
    if (!isLost || !(await wasMade().catch(() => false))) throw error;
  }
}
