/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { ZONE } from '../../platform/calendar';
import { STYLE } from '../assets';
import type { CaseFileContents } from '../case-details';
import { caseTitle } from '../words';
import { Evidence } from './evidence';
import { Card, Facts, Time } from './parts';
import { LogList } from './records';

interface CaseFileProps {
  contents: CaseFileContents;
  lines: VNode;
  moderator: string;
  service: string;
  contactEmail: string | null;
}

// It is opened from a disk, where no header protects it.
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** One file that an authority can open in any browser, and print. */
export function CaseFile({
  contents,
  lines,
  moderator,
  service,
  contactEmail,
}: CaseFileProps): VNode {
  const { found, identity, otherEmail, log, now } = contents;
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content={POLICY} />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`Bottle case file ${found.id}`}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLE }} />
      </head>
      <body>
        <main>
          <h1>Case file: suspected minor</h1>
          <p>Bottle is an anonymous dating service for adults. Times are those of {ZONE}.</p>
          <Card title="The case">
            <Facts
              rows={{
                Case: found.id,
                'Opened as': caseTitle(found),
                Opened: <Time at={found.created_at} />,
                Service: service,
                Contact: contactEmail,
                'Prepared by': moderator,
                Prepared: <Time at={now} />,
                'Sent to': found.escalation?.sentTo,
                'Sent on': found.escalation?.sentOn,
              }}
            />
          </Card>
          <Card title="The member">
            <Facts
              rows={{
                Account: found.subject_id,
                'E-mail': identity?.email ?? 'Erased: the account was deleted before this case.',
                'Declared birth date': identity?.birth_date,
                Country: identity?.country,
              }}
            />
          </Card>
          {found.other_id && (
            <Card title={found.kind === 'report' ? 'The reporter' : 'The partner'}>
              <Facts
                rows={{
                  Account: found.other_id,
                  'E-mail': otherEmail ?? 'Erased: the account was deleted.',
                }}
              />
            </Card>
          )}
          <Evidence details={contents} lines={lines} />
          <Card title="Latest lines of the log">
            <LogList lines={log} />
          </Card>
        </main>
      </body>
    </html>
  );
}
