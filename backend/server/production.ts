import { smtpMailer } from '../notifications/mailer';
import { noPush } from '../notifications/push-sender';
import { systemClock } from './clock';
import { createLog } from './log';
import { readSettings, type Environment } from './settings';
import { startServer, type Server } from './start';
import { webApp } from './web-app';

/** `bottle serve`. Nothing under `local/` is reachable from here. */
export function startProduction(environment: Environment): Promise<Server> {
  const settings = readSettings('production', environment);
  return startServer({
    settings,
    clock: systemClock,
    mailer: smtpMailer(settings),
    push: noPush,
    log: createLog(settings.logLevel),
    extraTopics: [webApp],
  });
}
