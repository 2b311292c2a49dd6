/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { actionsOn } from '../../moderation/actions';
import type { MemberRecord } from '../members';
import { PATHS } from '../paths';
import { caseTitle, shortId } from '../words';
import { DecisionForm, Download, EscalationForm, type CaseProps } from './case-forms';
import { Evidence } from './evidence';
import { Problem } from './fields';
import { Layout } from './layout';
import { Card, Facts, Time } from './parts';
import { Badges, LogList, RecordFacts } from './records';

export function CasePage(props: CaseProps): VNode {
  const { viewer, details, draft } = props;
  const { found, subject, reporter, log } = details;
  const actions = actionsOn(found);
  const section = found.state === 'escalated' ? PATHS.escalated : PATHS.queue;

  return (
    <Layout title={caseTitle(found)} viewer={viewer} section={section}>
      <p class="summary">
        <Badges of={found} />
        <span class="hint">
          Case {shortId(found.id)} · <Time at={found.created_at} />
        </span>
      </p>
      <Problem draft={draft} field="seen" />
      <div class="columns">
        <div>
          <Evidence details={details} />
          <div class="pair">
            <Party title="The member" record={subject} />
            {reporter && <Party title="The reporter" record={reporter} />}
          </div>
        </div>
        <div>
          {actions.length > 0 && <DecisionForm {...props} />}
          {found.note && (
            <Card title="Reason given to the member">
              <p class="words">{found.note}</p>
            </Card>
          )}
          {found.escalation && (
            <Card title="Escalation">
              <Facts
                rows={{ 'Sent to': found.escalation.sentTo, 'Sent on': found.escalation.sentOn }}
              />
              {found.state === 'escalated' && <Download caseId={found.id} />}
            </Card>
          )}
          {actions.includes('escalate') && <EscalationForm {...props} />}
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
