import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../platform/log';
import { createJobs } from './jobs';

test('a job that hangs or fails holds up no other, and is not started again meanwhile', async () => {
  vi.useFakeTimers({ now: new Date('2027-03-09T09:00:02.500Z') });
  onTestFinished(() => vi.useRealTimers());
  const context = {
    log: createLog('silent'),
    settings: { databaseUrl: 'postgres://' },
    stopping: new AbortController().signal,
    inBackground: (_name, work) => void work(),
  };
  const kinds = () => ({
    hangs: vi.fn(() => new Promise(() => {})),
    fails: vi.fn(() => Promise.reject(new Error('broken'))),
    works: vi.fn(async () => {}),
  });
  const topic = { jobs: kinds(), frequentJobs: kinds() };
  const runs = (jobs) => Object.values(jobs).map(({ mock }) => mock.calls.length);

  const jobs = createJobs(context, [topic], { beat: async () => true });
  jobs.schedule();
  await vi.advanceTimersByTimeAsync(120_000);
  jobs.stop();

  expect(runs(topic.jobs)).toEqual([1, 2, 2]);
  expect(runs(topic.frequentJobs)).toEqual([1, 24, 24]);
});
