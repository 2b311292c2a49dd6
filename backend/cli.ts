import manifest from '../package.json' with { type: 'json' };
import { runCommand, stopOnSignal } from './server/run';

const HELP = `Bottle ${manifest.version}: anonymous message-in-a-bottle dating.

Usage
  bottle            Local mode: the app, the API and the back office, with sample members.
  bottle serve      Production.
  bottle status     How the running server is doing. Exits 1 when something needs you.
  bottle stand-in   The API alone, on an empty in-memory database.
  bottle --help, bottle --version

Settings, as environment variables (* needed in production)
  PORT, HOST            Where to listen: 8080 on 127.0.0.1.
  DATABASE_URL *        PostgreSQL, as postgres://user:password@host/database.
  DATA_DIR              The embedded database's folder, in place of DATABASE_URL. Local mode: .data
  SMTP_URL *            Outgoing mail, as smtps://user:password@host.
  PUBLIC_URL *          The address that members use, as https://bottle.example.org.
  SECRET_KEY *          32 characters or more. Keep it safe, apart from the backups.
  MODERATOR_EMAILS *    Who may sign in at /moderation, separated by commas.
  CONTACT_EMAIL *       The sender of mail, and where members appeal.
  OPERATOR_NAME, OPERATOR_ADDRESS, HOSTING_COUNTRY
                        Whom Privacy and Terms name, and where the data is kept, as CH.
  PREMIUM_FOR_ALL_UNTIL Every member has Premium up to and on this day, as YYYY-MM-DD.
  TRUSTED_PROXIES       Addresses or CIDR ranges whose X-Forwarded-For is believed.
                        Production's default is this machine and private networks.
  APP_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATES
                        Let the phone apps use passkeys.
  CONFIRM_DATE, REPLACE_LOST_KEY
                        Only when the server asks, after a jump of the clock or a new key.
  LOG_LEVEL             debug, info, warn, error or silent.
  RATE_LIMITS=off       For benchmarks. Production ignores it.`;

// Each command loads only its own code, so production never has the local controls in memory.
const COMMANDS: Record<string, () => Promise<void>> = {
  async ''() {
    const server = await (await import('./local/start')).startLocal(process.env);
    const [moderator] = server.context.settings.moderatorEmails;
    console.log(`
Bottle is running in local mode at ${server.url}
  Choose "Try as a sample member". The other samples answer by themselves.
  Back office: ${server.url}/moderation, as ${moderator}
  Sign-in codes appear here, unless SMTP_URL is set. Ctrl-C stops the server.
`);
    stopOnSignal(server);
  },
  async 'stand-in'() {
    const server = await (await import('./local/start')).startStandIn(process.env);
    console.log(`The stand-in is running at ${server.url}`);
    stopOnSignal(server);
  },
  async serve() {
    stopOnSignal(await (await import('./server/production')).startProduction(process.env));
  },
  async status() {
    await (await import('./status/command')).printStatus(process.env);
  },
};

const words = process.argv.slice(2);
const command = words.join(' ');
const run = Object.hasOwn(COMMANDS, command) ? COMMANDS[command] : undefined;

if (words.some((word) => ['--help', '-h', 'help'].includes(word))) {
  console.log(HELP);
} else if (['--version', '-v'].includes(command)) {
  console.log(manifest.version);
} else if (run) {
  await runCommand(run);
} else {
  console.error(`"${command}" isn't a command. Try bottle --help.`);
  process.exitCode = 2;
}
