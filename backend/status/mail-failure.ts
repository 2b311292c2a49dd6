import type { Context } from '../context/context';
import { isAddressRefused, type Mailer, type SmtpError } from '../platform/mailer';

/** By Nodemailer's codes. Its message is never stored, since it may hold an address. */
const CAUSES: Record<string, string> = {
  ABORT_ERR: "didn't answer in time",
  EAUTH: 'refused the user or password',
  EDNS: "has a name that can't be found",
  ECONNECTION: 'closed the connection',
  ESOCKET: "couldn't be reached",
  ETIMEDOUT: "didn't answer in time",
  ETLS: 'failed to set up TLS',
};

/** The same mailer, which keeps its last failure in the database for every node to read. */
export function recordingFailures(mailer: Mailer, inBackground: Context['inBackground']): Mailer {
  return {
    ...mailer,
    async send(...mail) {
      await mailer.send(...mail).catch((error: SmtpError) => {
        inBackground('mail status', (context) => recordFailure(context, error));
        throw error;
      });
      inBackground('mail status', recordSuccess);
    },
  };
}

async function recordFailure({ db, clock }: Context, error: SmtpError): Promise<void> {
  const { code = '', responseCode } = error;
  const isBadAddress = isAddressRefused(error);
  const what = CAUSES[code] ?? (isBadAddress ? 'refused an address' : "didn't take a mail");
  const failure = {
    failed_at: clock.now(),
    cause: `the mail server ${what}${responseCode ? ` (${responseCode})` : ''}`,
    ongoing: !isBadAddress,
  };
  await db
    .insertInto('last_mail_failure')
    .values(failure)
    .onConflict((conflict) => conflict.constraint('last_mail_failure_pkey').doUpdateSet(failure))
    .execute();
}

async function recordSuccess({ db }: Context): Promise<void> {
  await db
    .updateTable('last_mail_failure')
    .set({ ongoing: false })
    .where('ongoing', '=', true)
    .execute();
}
