import { sql } from 'kysely';
import type { Context } from '../context/context';
import { hoursAfter } from '../platform/calendar';
import { isAddressRefused, type Mailer, type SmtpError } from '../platform/mailer';
import { OUTAGE_HOURS } from '../uptime/outages';

/** By Nodemailer's codes. Its message is never stored, since it may hold an address. */
const CAUSES: Record<string, string> = {
  ABORT_ERR: "didn't answer in time",
  CERTIFICATE: "has a certificate that can't be verified",
  EAUTH: 'refused the user or password',
  EDNS: "has a name that can't be found",
  ECONNECTION: 'closed the connection',
  ESOCKET: "couldn't be reached",
  ETIMEDOUT: "didn't answer in time",
  ETLS: 'failed to set up TLS, which SMTP_URL needs unless it has ?requireTLS=false',
};

/** The status codes x.2.x are about the reader's mailbox (RFC 3463). */
const ABOUT_MAILBOX = /^\d{3}[ -][45]\.2\./;

type Recorder = Pick<Context, 'db' | 'clock' | 'log'>;

/**
 * The same mailer, which keeps its last failure and its outages in the database for every node to
 * read. So don't send from inside a transaction, where the embedded database would wait for ever.
 */
export function recordingFailures(mailer: Mailer, recorder: Recorder): Mailer {
  const onError = (err: unknown): void => recorder.log.error({ err }, 'mail status not recorded');
  return {
    ...mailer,
    async send(mail, { isRetry } = { isRetry: false }) {
      await mailer.send(mail).catch(async (error: SmtpError) => {
        await recordFailure(recorder, error, isRetry).catch(onError);
        throw error;
      });
      await recordSuccess(recorder).catch(onError);
    },
  };
}

async function recordFailure(
  { db, clock }: Recorder,
  error: SmtpError,
  isRetry: boolean,
): Promise<void> {
  const { code = '', message = '', responseCode } = error;
  const isBadAddress = isAddressRefused(error);
  const what =
    CAUSES[/certificate/.test(message) ? 'CERTIFICATE' : code] ??
    (isBadAddress ? 'refused an address' : "didn't take a mail");
  const cause = `the mail server ${what}${responseCode ? ` (${responseCode})` : ''}`;
  const now = clock.now();
  // Neither one full mailbox begins an outage, nor one mail that fails again while others go out.
  const downSince =
    isBadAddress || ABOUT_MAILBOX.test(error.response ?? '') || isRetry ? null : now;
  await sql`
    insert into last_mail_failure as last (failed_at, cause, down_since)
    values (${now}, ${cause}, ${downSince})
    on conflict (only_row) do update set failed_at = excluded.failed_at, cause = excluded.cause,
      down_since = least(last.down_since, excluded.down_since)`.execute(db);
}

async function recordSuccess({ db, clock }: Recorder): Promise<void> {
  const now = clock.now();
  await sql`
    update last_mail_failure set down_since = null, recovered_at =
      case when down_since < ${hoursAfter(now, -OUTAGE_HOURS)} then ${now} else recovered_at end
    where down_since is not null`.execute(db);
}
