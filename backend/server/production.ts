import { systemClock } from '../platform/clock';
import { createLog } from '../platform/log';
import { smtpMailer } from '../platform/mailer';
import { noPush } from '../platform/push-sender';
import { readSettings, type Environment } from '../platform/settings';
import { statusRoute } from '../status/route';
import { startServer, type Parts, type Server } from './start';
import { webApp } from './web-app';

/** `bottle serve`. Nothing under `local/` is reachable from here. */
export function startProduction(
  environment: Environment,
  parts: Partial<Parts> = {},
): Promise<Server> {
  const settings = readSettings('production', environment);
  return startServer({
    settings,
    clock: systemClock,
    mailer: smtpMailer(settings),
    push: noPush,
    log: createLog(settings.logLevel),
    extraTopics: [statusRoute(), webApp],
    ...parts,
  });
}
