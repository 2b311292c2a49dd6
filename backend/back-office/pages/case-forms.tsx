/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Case } from '../../cases/tables';
import { actionsOn, CLEARING, NEEDING_NOTE } from '../../moderation/actions';
import { zurichDay } from '../../platform/calendar';
import type { CaseDetails } from '../case-details';
import { CHANNELS } from '../channels';
import { effectOf, labelOf } from '../choices';
import { PATHS } from '../paths';
import { Field, Form, Problem, type Draft, type Viewer } from './fields';
import { Card } from './parts';

const ANY_OF = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export interface CaseProps {
  viewer: Viewer;
  details: CaseDetails;
  draft?: Draft;
}

export function DecisionForm({ viewer, details, draft }: CaseProps): VNode {
  const { found, canRemoveBottle } = details;
  const actions = actionsOn(found).filter((action) => action !== 'escalate');
  const needingNote = actions.filter((action) => NEEDING_NOTE.includes(action));
  const readByMember = actions
    .filter((action) => action === 'pass' || !CLEARING.includes(action))
    .map((action) => labelOf(details, action));
  return (
    <Card title="Decision">
      <Form action={PATHS.case(found.id)} viewer={viewer}>
        <AsSeen found={found} />
        {found.state === 'escalated' && (
          <p class="notice">
            Any decision deletes the face and the identity that this case keeps. Wait until the
            authority no longer needs them. To ban before then, use the member’s page.
          </p>
        )}
        <div role="radiogroup" aria-label="Decision">
          {actions.map((action) => {
            const checked = draft?.values.action === action;
            return (
              <label class="choice">
                <input type="radio" name="action" value={action} checked={checked} required />
                <strong>{labelOf(details, action)}</strong>{' '}
                <span class="hint">{effectOf(details, action)}</span>
              </label>
            );
          })}
        </div>
        <Problem draft={draft} field="action" />
        {canRemoveBottle && needingNote.length > 0 && (
          <label class="choice">
            <input
              type="checkbox"
              name="removeBottle"
              checked={Boolean(draft?.values.removeBottle)}
            />
            <strong>Also remove their bottle</strong>{' '}
            <span class="hint">If you uphold the report. Otherwise it may drift again.</span>
          </label>
        )}
        <div>
          <Field name="note" label="Reason" type="multiline" draft={draft} />
          <p class="hint">
            {needingNote.length > 0 && `Needed to ${ANY_OF.format(needingNote)}. `}
            It is kept on the case.
            {readByMember.length > 0 &&
              ` With ${ANY_OF.format(readByMember)} the member reads it, so don’t point to a reporter.`}
          </p>
        </div>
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

  return (
    <details class="card" open={found.suspected_minor || draft?.values.action === 'escalate'}>
      <summary>Escalate a suspected minor</summary>
      <Form action={PATHS.case(found.id)} viewer={viewer}>
        <AsSeen found={found} />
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
        <p class="hint">Bottle sends nothing itself. {effectOf(details, 'escalate')}</p>
      </Form>
    </details>
  );
}

function AsSeen({ found }: { found: Case }): VNode {
  return (
    <>
      <input type="hidden" name="seen" value={found.state} />
      <input type="hidden" name="revision" value={found.revision} />
    </>
  );
}

export function Download({ caseId }: { caseId: string }): VNode {
  return (
    <a class="button outline" href={PATHS.caseFile(caseId)} download>
      Download the case file
    </a>
  );
}
