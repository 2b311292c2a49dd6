import { Cron } from 'croner';
import type { Context } from '../context/context';
import { tidyEmbedded } from '../database/open';
import type { Job, Topic } from '../http/topic';
import { finishSending } from '../mail/sending';
import type { Heartbeat } from '../uptime/heartbeat';

export interface Jobs {
  /** Runs every job once, and sends the mail that is then due. */
  runAll(): Promise<void>;
  /** Gives each job a loop of its own, so that none waits for another. */
  schedule(): void;
  stop(): void;
}

type Run = () => Promise<void>;

export function createJobs(context: Context, topics: Topic[], heartbeat: Heartbeat): Jobs {
  /** Runs of one job take turns, and a failure is only logged. */
  function runnerOf(name: string, job: Job): Run {
    let latest = Promise.resolve();
    async function run(): Promise<void> {
      try {
        // The heartbeat comes first, since it is what notices an outage or a wrong clock.
        if (!context.stopping.aborted && (await heartbeat.beat())) await job(context);
      } catch (err) {
        context.log.error({ err, job: name }, 'job failed');
      }
    }
    return () => (latest = latest.then(run));
  }

  const runnersOf = (jobs: Topic['jobs'] = {}): Run[] =>
    Object.entries(jobs).map(([name, job]) => runnerOf(name, job));
  // From the top floor down, so that one run also does what a job leaves to the floors below: a
  // closing frees a bottle, which calls a watcher, whose mail goes out.
  const floors = topics
    .toReversed()
    .map((topic) => ({ minutely: runnersOf(topic.jobs), frequent: runnersOf(topic.frequentJobs) }));
  const minutely = floors.flatMap((floor) => floor.minutely);
  const frequent = floors.flatMap((floor) => floor.frequent);
  const loops: Cron[] = [];

  /** A turn is left out while the one before is still running. */
  function every(pattern: string, run: Run): void {
    const turn = (): Promise<void> =>
      new Promise((done) => context.inBackground('job', () => run().finally(done)));
    loops.push(new Cron(pattern, { protect: true }, turn));
  }

  return {
    async runAll() {
      for (const run of floors.flatMap((floor) => [...floor.minutely, ...floor.frequent]))
        await run();
      if (!context.warnings.clockJump) await finishSending(context);
    },
    schedule() {
      // A second apart, so that they don't take all of the pool's connections at once.
      minutely.forEach((run, index) => every(`${index % 60} * * * * *`, run));
      for (const run of frequent) every('*/5 * * * * *', run);
      if (!context.settings.databaseUrl) {
        every(
          '*/5 * * * *',
          runnerOf('vacuum', ({ db }) => tidyEmbedded(db)),
        );
      }
    },
    stop: () => loops.forEach((loop) => loop.stop()),
  };
}
