/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { actionsOn } from '../../moderation/actions';
import type { MemberRecord } from '../members';
import { PATHS } from '../paths';
import { caseTitle, shortId } from '../words';
import { DecisionForm, Download, EscalationForm, type CaseProps } from './case-forms';
import { LinesOfPage } from './conversation';
import { Evidence } from './evidence';
import { Problem } from './fields';
import { Layout } from './layout';
import { Card, Facts, Time } from './parts';
import { Badges, Decided, LogList, RecordFacts } from './records';

interface CasePageProps extends CaseProps {
  /** The member whom the moderator has just decided about. */
  decided?: MemberRecord;
  /** Another moderator who has this case open. */
  colleague?: string;
}

export function CasePage(props: CasePageProps): VNode {
  const { viewer, details, draft, decided, colleague } = props;
  const { found, subject, reporters, log } = details;

  const section = found.state === 'escalated' ? PATHS.escalated : PATHS.queue;

  return (
    <Layout title={caseTitle(found)} viewer={viewer} section={section}>
      {decided && <Decided about={decided}> This case is next.</Decided>}
      {colleague && (
        <p class="notice">
          {colleague} has this case open too. <a href={PATHS.next}>Take another</a>
        </p>
      )}
      <p class="summary">
        <Badges of={found} />
        <span class="hint">
          Case {shortId(found.id)} · <Time at={found.created_at} />
        </span>
      </p>
      <Problem draft={draft} field="seen" />
      <div class="columns">
        <div>
          <Evidence details={details} lines={<LinesOfPage details={details} />} />
          <div class="pair">
            <Party title="The member" record={subject} />
            {[...reporters.values()].map((reporter) => (
              <Party title={`Reporter ${shortId(reporter.id)}`} record={reporter} />
            ))}
          </div>
        </div>
        <div>
          {found.note && (
            <Card title="The moderator’s reason">
              <p class="words">{found.note}</p>
            </Card>
          )}
          <DecisionForm {...props} />
          {found.escalation && (
            <Card title="Escalation">
              <Facts
                rows={{ 'Sent to': found.escalation.sentTo, 'Sent on': found.escalation.sentOn }}
              />
              {found.state === 'escalated' && <Download caseId={found.id} />}
            </Card>
          )}
          {actionsOn(found).includes('escalate') && <EscalationForm {...props} />}
          <Card title="Log">
            <LogList lines={log} />
          </Card>
        </div>
      </div>
    </Layout>
  );
}

function Party({ title, record }: { title: string; record: MemberRecord }): VNode {
  return (
    <Card title={title}>
      <RecordFacts of={record} />
      <a href={PATHS.member(record.id)}>Member {shortId(record.id)}</a>
    </Card>
  );
}
