import type { DestinationStream } from 'pino';
import { transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { StartupError } from '../platform/errors';
import { createLog } from '../platform/log';
import { smtpMailer } from '../platform/mailer';
import { looksLikeProduction, readSettings, type Environment } from '../platform/settings';
import { startServer, type Server } from '../server/start';
import { webApp } from '../server/web-app';
import { statusRoute } from '../status/route';
import { movableClock, type MovableClock } from './clock';
import { localControls } from './controls';
import { isDirectRequest } from './direct-request';
import { localMailbox, type Mailbox } from './mailbox';
import { localPush, type LocalPush } from './push';
import { sampleReplies } from './sample-replies';
import { stockSamples } from './samples';

/** Who may enter the back office when `MODERATOR_EMAILS` names nobody. */
const LOCAL_MODERATOR = 'moderator@bottle.example';
/** Where members appeal when there is no `CONTACT_EMAIL`. */
const LOCAL_CONTACT = 'contact@bottle.example';

export interface LocalServer extends Server {
  clock: MovableClock;
  mailbox: Mailbox;
  push: LocalPush;
}

export interface StandInOptions {
  print?(line: string): void;
  logTo?: DestinationStream;
  extraTopics?: Topic[];
  scheduled?: boolean;
}

/** The real routes and rules with the local controls, in memory unless the settings say otherwise. */
export async function startStandIn(
  environment: Environment,
  { print = console.log, logTo, extraTopics = [], scheduled }: StandInOptions = {},
): Promise<LocalServer> {
  const settings = readSettings('local', {
    ...environment,
    MODERATOR_EMAILS: environment.MODERATOR_EMAILS?.trim() || LOCAL_MODERATOR,
    CONTACT_EMAIL: environment.CONTACT_EMAIL?.trim() || LOCAL_CONTACT,
  });
  const clock = movableClock();
  const mailbox = localMailbox(print);
  const push = localPush();

  const server: Server = await startServer({
    settings,
    clock,
    mailer: settings.smtpUrl ? smtpMailer(settings) : mailbox,
    push,
    scheduled,
    log: createLog(settings.logLevel, logTo),
    extraTopics: [
      localControls({ clock, mailbox, runJobs: () => server.runJobs() }),
      statusRoute(isDirectRequest),
      ...extraTopics,
    ],
  });
  return { ...server, clock, mailbox, push };
}

/** Local mode: the stand-in with the web app, a database in `.data/` and sample members. */
export async function startLocal(environment: Environment): Promise<LocalServer> {
  if (looksLikeProduction(environment)) {
    throw new StartupError(
      'These settings are for production, which is "bottle serve". "bottle" alone is local mode: unset SECRET_KEY to run that.',
    );
  }
  const server = await startStandIn(
    { ...environment, DATA_DIR: environment.DATA_DIR?.trim() || '.data' },
    { extraTopics: [webApp, sampleReplies] },
  );
  await transact(server.context, stockSamples);
  return server;
}
