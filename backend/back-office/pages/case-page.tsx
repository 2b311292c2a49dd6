/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { actionsOn, NEEDING_NOTE } from '../../moderation/actions';
import { zurichDay } from '../../server/calendar';
import { CHANNELS } from '../channels';
import type { Dossier } from '../dossier';
import type { MemberRecord } from '../members';
import { PATHS } from '../paths';
import { caseTitle, choiceFor, shortId } from '../words';
import { Evidence } from './evidence';
import { Form, Layout, type Viewer } from './layout';
import {
  Badges,
  Card,
  Facts,
  Field,
  LogList,
  Problem,
  RecordFacts,
  Time,
  type Draft,
} from './parts';

interface CasePageProps {
  viewer: Viewer;
  dossier: Dossier;
  draft?: Draft;
}

export function CasePage(props: CasePageProps): VNode {
  const { viewer, dossier, draft } = props;
  const { found, subject, reporter, log } = dossier;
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
          <Evidence dossier={dossier} />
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

function DecisionForm({ viewer, dossier: { found }, draft }: CasePageProps): VNode {
  const actions = actionsOn(found).filter((action) => action !== 'escalate');
  return (
    <Card title="Decision">
      <Form action={PATHS.case(found.id)} viewer={viewer}>
        <input type="hidden" name="seen" value={found.state} />
        {found.state === 'escalated' && (
          <p class="notice">
            Any decision deletes the face and the identity that this case keeps. Wait until the
            authority no longer needs them. To ban before then, use the member’s page.
          </p>
        )}
        <div role="radiogroup" aria-label="Decision">
          {actions.map((action) => {
            const [label, effect] = choiceFor(found, action);
            const checked = draft?.values.action === action;
            return (
              <label class="choice">
                <input type="radio" name="action" value={action} checked={checked} required />
                <strong>{label}</strong> <span class="hint">{effect}</span>
              </label>
            );
          })}
        </div>
        <Problem draft={draft} field="action" />
        {actions.some((action) => NEEDING_NOTE.includes(action)) && (
          <div>
            <Field name="note" label="Reason" type="multiline" draft={draft} />
            <p class="hint">
              Needed to warn, suspend or ban. The member reads it, so don’t point to a reporter.
            </p>
          </div>
        )}
        <button class="button">Decide</button>
      </Form>
    </Card>
  );
}

function EscalationForm({ viewer, dossier, draft }: CasePageProps): VNode {
  const { found, subject, identity, now } = dossier;
  const country = identity?.country ?? subject.country;
  const channels = country ? [CHANNELS[country]] : Object.values(CHANNELS);
  const recipient = country ? CHANNELS[country].recipient : undefined;
  const [, effect] = choiceFor(found, 'escalate');

  return (
    <details class="card" open={found.suspected_minor || draft?.values.action === 'escalate'}>
      <summary>Escalate a suspected minor</summary>
      <Form action={PATHS.case(found.id)} viewer={viewer}>
        <input type="hidden" name="seen" value={found.state} />
        <input type="hidden" name="action" value="escalate" />
        {channels.map(({ country: name, advice, link }) => (
          <p>
            <strong>{name}.</strong> {advice}{' '}
            <a href={link.url} target="_blank" rel="noreferrer">
              {link.label}
            </a>
          </p>
        ))}
        <Download caseId={found.id} />
        <Field name="sentTo" label="Sent to" initial={recipient} draft={draft} />
        <Field
          name="sentOn"
          label="Sent on"
          type="date"
          initial={zurichDay(now).day}
          draft={draft}
        />
        <button class="button danger">Record the escalation</button>
        <p class="hint">Bottle sends nothing itself. {effect}</p>
      </Form>
    </details>
  );
}

function Download({ caseId }: { caseId: string }): VNode {
  return (
    <a class="button outline" href={PATHS.caseFile(caseId)} download>
      Download the case file
    </a>
  );
}
