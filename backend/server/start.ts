import type { AddressInfo } from 'node:net';
import type { Context } from '../context/context';
import { openBus } from '../database/bus';
import { openDatabase } from '../database/open';
import type { Api, Topic } from '../http/topic';
import { recordingFailures } from '../mail/failures';
import { StartupError } from '../platform/errors';
import { deriveSecrets } from '../platform/secrets';
import type { Settings } from '../platform/settings';
import { createHeartbeat } from '../uptime/heartbeat';
import { finishUpgrade } from './finish-upgrade';
import { createHttp } from './http';
import { createJobs } from './jobs';
import { checkSecretKey } from './secret-key';
import { TOPICS } from './topics';

/** Connections that may wait to be accepted. Past Node's 511, each retries after ever longer pauses. */
const BACKLOG = 8192;

/** What differs between production, local mode and tests. */
export interface Parts extends Pick<Context, 'settings' | 'clock' | 'mailer' | 'push' | 'log'> {
  extraTopics: Topic[];
  /** If false, jobs run only at start-up and through `runJobs`, so that a test decides when. */
  scheduled?: boolean;
}

export interface Server {
  url: string;
  context: Context;
  runJobs(): Promise<void>;
  /** Resolves once no background work is under way. */
  idle(): Promise<void>;
  close(): Promise<void>;
}

export async function startServer({
  extraTopics,
  scheduled = true,
  ...parts
}: Parts): Promise<Server> {
  const { settings, log } = parts;
  const database = await openDatabase(settings, log);
  const underWay = new Set<Promise<unknown>>();
  const stopping = new AbortController();

  const topics = [...TOPICS, ...extraTopics];

  const context: Context = {
    ...parts,
    db: database.db,
    mailer: recordingFailures(parts.mailer, { ...parts, db: database.db }),
    bus: await openBus(database.engine),
    secrets: deriveSecrets(database.secret),
    hooks: topics.flatMap(({ hooks }) => hooks ?? []),
    mailComposers: Object.assign({}, ...topics.map(({ mailComposers }) => mailComposers)),
    warnings: { clockJump: null, untrustedProxy: null },
    stopping: stopping.signal,
    // `localhost`, because a passkey can't belong to an IP address.
    publicUrl: () => settings.publicUrl ?? `http://localhost:${address().port}`,
    inBackground(name, work) {
      const task = work(context)
        .catch((err: unknown) => log.error({ err, task: name }, 'background work failed'))
        .finally(() => underWay.delete(task));
      underWay.add(task);
    },
  };

  const app = createHttp(context, topics);
  const address = (): AddressInfo => app.server.address() as AddressInfo;
  const heartbeat = createHeartbeat(context);
  const jobs = createJobs(context, topics, heartbeat);

  async function idle(): Promise<void> {
    while (underWay.size > 0) await Promise.all(underWay);
  }

  async function close(): Promise<void> {
    jobs.stop();
    await app.close();
    stopping.abort();
    await idle();
    parts.mailer.close?.();
    await database.close();
  }

  try {
    await checkSecretKey(context);
    await finishUpgrade(context);
    await heartbeat.beforeListening();
    await listen(app, settings);
  } catch (error) {
    await close();
    throw error;
  }

  const url = context.publicUrl();
  context.inBackground('jobs', jobs.runAll);
  if (scheduled) jobs.schedule();
  return { url, context, runJobs: jobs.runAll, idle, close };
}

async function listen(app: Api, { host, port }: Settings): Promise<void> {
  await app.listen({ host, port, backlog: BACKLOG }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE') {
      throw new StartupError(`Port ${port} is in use. Stop what is using it, or set PORT.`);
    }
    if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
    throw new StartupError(`Can't listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
  });
}
