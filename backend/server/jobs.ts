import { Cron } from 'croner';
import type { Context } from '../context/context';
import { tidyEmbedded } from '../database/open';
import type { Topic } from '../http/topic';

export interface Jobs {
  /** Runs every job once. */
  runAll(): Promise<void>;
  schedule(): void;
  stop(): void;
}

export function createJobs(context: Context, topics: Topic[]): Jobs {
  const runMinutely = runner(context, topics, 'jobs');
  const runFrequent = runner(context, topics, 'frequentJobs');
  const schedules: Cron[] = [];

  /** A turn is left out while the one before is still running. */
  function every(pattern: string, name: string, work: () => Promise<void>): void {
    const run = (): Promise<void> =>
      new Promise((done) => context.inBackground(name, () => work().finally(done)));
    schedules.push(new Cron(pattern, { protect: true }, run));
  }

  return {
    runAll: () => runMinutely().then(runFrequent),
    schedule() {
      every('* * * * *', 'jobs', runMinutely);
      every('*/5 * * * * *', 'frequent jobs', runFrequent);
      if (!context.settings.databaseUrl) {
        every('*/5 * * * *', 'vacuum', () => tidyEmbedded(context.db));
      }
    },
    stop: () => schedules.forEach((schedule) => schedule.stop()),
  };
}

/** Calls queue, and a failing job stops no other. */
function runner(
  context: Context,
  topics: Topic[],
  pace: 'jobs' | 'frequentJobs',
): () => Promise<void> {
  // From the top floor down, so that the notices and mail that a job leaves go out in the same run.
  const jobs = topics.toReversed().flatMap((topic) => Object.entries(topic[pace] ?? {}));
  let latestRun = Promise.resolve();

  async function runEach(): Promise<void> {
    for (const [job, run] of jobs) {
      await run(context).catch((err: unknown) => context.log.error({ err, job }, 'job failed'));
    }
  }

  return () => (latestRun = latestRun.then(runEach));
}
