import type { Context } from '../context/context';
import type { Topic } from '../http/topic';

/** Gives a function that runs every job once. Calls queue, and a failing job stops no other. */
export function jobRunner(context: Context, topics: Topic[]): () => Promise<void> {
  const jobs = topics.flatMap((topic) => Object.entries(topic.jobs ?? {}));
  let latestRun = Promise.resolve();

  async function runAll(): Promise<void> {
    for (const [job, run] of jobs) {
      await run(context).catch((err: unknown) => context.log.error({ err, job }, 'job failed'));
    }
  }

  return () => (latestRun = latestRun.then(runAll));
}
