/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { VERIFICATION_ATTEMPTS } from '@bottle/protocol/limits';
import type { ComponentChildren, VNode } from 'preact';
import type { MemberAction } from '../../moderation/tables';
import { BAN_EFFECT, reinstatingEffect } from '../choices';
import type { MemberFile } from '../members';
import { PATHS } from '../paths';
import { shortId } from '../words';
import { Field, Form, type Draft, type Viewer } from './fields';
import { Card, Time } from './parts';

export interface MemberProps {
  viewer: Viewer;
  file: MemberFile;
  draft?: Draft;
}

export function AppealForms(props: MemberProps): VNode {
  const { record, ageCheckIds } = props.file;
  const onlyAgeCheck = ageCheckIds.length > 0 && record.sanction?.reason === 'age_check';
  const caseId = record.sanction?.caseId;
  return (
    <Card title="Appeal">
      {ageCheckIds.map((id) => (
        <p class="notice">
          The member stays suspended until <a href={PATHS.case(id)}>case {shortId(id)}</a> is
          settled.
        </p>
      ))}
      {caseId && !record.deleted && (
        <p class="notice">
          If the decision was a mistake, reverse it from{' '}
          <a href={PATHS.case(caseId)}>case {shortId(caseId)}</a>. That puts back the trust and the
          record too.
        </p>
      )}
      {!onlyAgeCheck && (
        <MemberForm {...props}>
          <p>{reinstatingEffect(record)}</p>
          <Submit action="reinstate" label="Reinstate" look="" />
        </MemberForm>
      )}
      <MemberForm {...props}>
        <Words
          label="Why the appeal fails, for the member"
          draft={props.draft}
          actions={['refuse_appeal']}
        />
        <Submit action="refuse_appeal" label="Refuse the appeal" />
      </MemberForm>
    </Card>
  );
}

export function FaceCheckForm(props: MemberProps): VNode {
  return (
    <Card title="Declined face check">
      <MemberForm {...props}>
        <Words label="Words for the mail" draft={props.draft} actions={['new_tries', 'pass']} />
        <Submit action="new_tries" label={`Grant ${VERIFICATION_ATTEMPTS} new tries`} look="" />
        {!props.file.record.deleted && <Submit action="pass" label="Pass" />}
      </MemberForm>
    </Card>
  );
}

export function SanctionForm(props: MemberProps): VNode {
  const isActive = props.file.record.status === 'active';
  return (
    <Card title={isActive ? 'Suspend or ban' : 'Ban'}>
      <MemberForm {...props}>
        <Words label="Reason, for the member" draft={props.draft} actions={['suspend', 'ban']} />
        {isActive && <Submit action="suspend" label="Suspend until reinstated" />}
        <Submit action="ban" label="Ban" look="danger" />
        <p class="hint">{BAN_EFFECT}</p>
      </MemberForm>
    </Card>
  );
}

export function AccountForms(props: MemberProps): VNode {
  return (
    <Card title="Lost mailbox or device">
      <MemberForm {...props}>
        <p>
          Whoever reads the new address can sign in, so make sure that the request is the member’s
          own. The old address is told.
        </p>
        <Field name="email" label="New e-mail address" type="email" draft={props.draft} />
        <Submit action="change_address" label="Change the address" />
      </MemberForm>
      <MemberForm {...props}>
        <Submit action="end_sessions" label="End all sessions and passkeys" />
      </MemberForm>
    </Card>
  );
}

export function PremiumForm(props: MemberProps): VNode {
  const { subscription } = props.file;
  return (
    <Card title="Premium">
      <MemberForm {...props}>
        {subscription?.state === 'active' ? (
          <p>
            It ends on <Time at={new Date(subscription.expiresAt)} />.
          </p>
        ) : (
          <p>The member has no subscription.</p>
        )}
        <Field name="until" label="Last day of Premium" type="date" draft={props.draft} />
        <Submit action="grant_premium" label="Grant Premium" />
      </MemberForm>
    </Card>
  );
}

function MemberForm({
  viewer,
  file,
  children,
}: MemberProps & { children: ComponentChildren }): VNode {
  return (
    <Form action={PATHS.member(file.record.id)} viewer={viewer}>
      <input type="hidden" name="version" value={file.version} />
      {children}
    </Form>
  );
}

interface SubmitProps {
  action: MemberAction;
  label: string;
  look?: '' | 'outline' | 'danger';
}

function Submit({ action, label, look = 'outline' }: SubmitProps): VNode {
  return (
    <button class={`button ${look}`} name="action" value={action}>
      {label}
    </button>
  );
}

/** Several forms have a field for words, so a refused one's go back only to the form with its action. */
function Words({
  label,
  draft,
  actions,
}: {
  label: string;
  draft?: Draft;
  actions: MemberAction[];
}): VNode {
  const own = actions.some((action) => action === draft?.values.action) ? draft : undefined;
  return <Field name="note" label={label} type="multiline" draft={own} />;
}
