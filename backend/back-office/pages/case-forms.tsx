/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Case } from '../../cases/tables';
import { actionsOn, NEEDING_NOTE } from '../../moderation/actions';
import type { CaseAction } from '../../moderation/tables';
import { zurichDay } from '../../platform/calendar';
import type { CaseDetails } from '../case-details';
import { CHANNELS } from '../channels';
import { effectOf, labelOf, readerOf } from '../choices';
import { PATHS } from '../paths';
import { counted, restsOnEstimate, WEAK_ESTIMATE } from '../words';
import { Box, Field, Form, Problem, type Draft, type Viewer } from './fields';
import { Card } from './parts';

const ANY_OF = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export interface CaseProps {
  viewer: Viewer;
  details: CaseDetails;
  draft?: Draft;
}

export function DecisionForm({ viewer, details, draft }: CaseProps): VNode {
  const { found, canRemoveBottle, otherReports } = details;
  const actions = actionsOn(found).filter((action) => action !== 'escalate');
  const isSettled = found.state === 'actioned' || found.state === 'dismissed';
  const title = isSettled ? 'Mistake or appeal' : 'Decision';
  return (
    <Card title={title}>
      <Form action={PATHS.case(found.id)} viewer={viewer}>
        <AsSeen found={found} />
        {found.state === 'escalated' && (
          <p class="notice">
            Any decision deletes the face and the identity that this case keeps. Wait until the
            authority no longer needs them. To ban before then, use the member’s page.
          </p>
        )}
        <div role="radiogroup" aria-label={title}>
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
        {canRemoveBottle && actions.includes('ban') && (
          <Box name="removeBottle" label="Also remove their bottle" draft={draft}>
            If you uphold the report. Otherwise it may drift again.
          </Box>
        )}
        {otherReports > 0 && actions.includes('bad_faith') && (
          <Box
            name="dismissAll"
            label={`Also dismiss ${counted(otherReports, 'other open report')}`}
            draft={draft}
          >
            If you rule bad faith: every open report by the reporters whom that charges. It ends the
            suspensions that they caused, and costs no more trust.
          </Box>
        )}
        <div>
          <Field name="note" label="Reason" type="multiline" draft={draft} />
          <p class="hint">{aboutReason(details, actions)}</p>
        </div>
        <button class="button">Decide</button>
      </Form>
    </Card>
  );
}

/** When the reason is needed, and who reads it. */
function aboutReason(details: CaseDetails, actions: CaseAction[]): string {
  if (actions.includes('reverse')) {
    const reader = readerOf(details, 'reverse');
    if (reader === 'reporters') return 'Needed. Whoever reported reads it in a mail.';
    return reader
      ? 'Needed. The member reads it in a mail, so don’t point to a reporter.'
      : 'The member never knew of this case, and isn’t told.';
  }
  const needing = actions.filter((action) => NEEDING_NOTE.includes(action));
  const read = actions
    .filter((action) => readerOf(details, action))
    .map((action) => `“${labelOf(details, action)}”`);
  return [
    needing.length > 0 && `Needed to ${ANY_OF.format(needing)}.`,
    'It is kept on the case.',
    read.length > 0 &&
      `With ${ANY_OF.format(read)} the member reads it, so don’t point to a reporter.`,
  ]
    .filter(Boolean)
    .join(' ');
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
        {restsOnEstimate(found) && <p class="notice">{WEAK_ESTIMATE}</p>}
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
