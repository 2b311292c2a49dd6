import { isAnswerLost, RequestError } from '../errors/failure';

/** The member may already have waited out a time-out. A later answer still corrects the screen. */
const FIND_OUT_MS = 3000;

/**
 * Awaits a change. If its answer is lost, `findOut` stands in for it: it repeats a call that the
 * server acts on only once, or reads the outcome and gives `false` if the change wasn't made.
 */
export async function checkIfLost<Answer, Outcome>(
  change: Promise<Answer>,
  findOut: () => Promise<Outcome | false>,
): Promise<Answer | Outcome> {
  try {
    return await change;
  } catch (error) {
    if (!(error instanceof RequestError && isAnswerLost(error.failure))) throw error;
    const outcome = await new Promise<Outcome | false>((resolve) => {
      const timer = setTimeout(() => resolve(false), FIND_OUT_MS);
      findOut()
        .then(resolve, () => resolve(false))
        .finally(() => clearTimeout(timer));
    });
    if (outcome === false) throw error;
    return outcome;
  }
}
