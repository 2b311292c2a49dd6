/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { actionsOn, NEEDING_NOTE } from '../../moderation/actions';
import { zurichDay } from '../../platform/calendar';
import type { CaseDetails } from '../case-details';
import { CHANNELS } from '../channels';
import { choiceFor } from '../choices';
import { PATHS } from '../paths';
import { Field, Form, Problem, type Draft, type Viewer } from './fields';
import { Card } from './parts';

const ANY_OF = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export interface CaseProps {
  viewer: Viewer;
  details: CaseDetails;
  draft?: Draft;
}

export function DecisionForm({ viewer, details: { found }, draft }: CaseProps): VNode {
  const actions = actionsOn(found).filter((action) => action !== 'escalate');
  const needingNote = actions.filter((action) => NEEDING_NOTE.includes(action));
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
        {needingNote.length > 0 && (
          <div>
            <Field name="note" label="Reason" type="multiline" draft={draft} />
            <p class="hint">
              Needed to {ANY_OF.format(needingNote)}. The member reads it, so don’t point to a
              reporter.
            </p>
          </div>
        )}
        <button class="button">Decide</button>
      </Form>
    </Card>
  );
}

export function EscalationForm({ viewer, details, draft }: CaseProps): VNode {
  const { found, subject, identity, now } = details;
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

export function Download({ caseId }: { caseId: string }): VNode {
  return (
    <a class="button outline" href={PATHS.caseFile(caseId)} download>
      Download the case file
    </a>
  );
}
