/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { VERIFICATION_ATTEMPTS } from '@bottle/protocol/limits';
import type { VNode } from 'preact';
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

export function AppealForm({ viewer, file: { record, ageCheckIds } }: MemberProps): VNode {
  const onlyAgeCheck = ageCheckIds.length > 0 && record.sanction?.reason === 'age_check';
  return (
    <Card title="Appeal">
      {ageCheckIds.map((id) => (
        <p class="notice">
          The member stays suspended until <a href={PATHS.case(id)}>case {shortId(id)}</a> is
          settled.
        </p>
      ))}
      {!onlyAgeCheck && (
        <Form action={PATHS.member(record.id)} viewer={viewer}>
          <input type="hidden" name="action" value="reinstate" />
          <p>{reinstatingEffect(record)}</p>
          <button class="button">Reinstate</button>
        </Form>
      )}
    </Card>
  );
}

export function FaceCheckForm({ viewer, file: { record }, draft }: MemberProps): VNode {
  return (
    <Card title="Declined face check">
      <Form action={PATHS.member(record.id)} viewer={viewer}>
        <Field
          name="note"
          label="Words for the mail"
          type="multiline"
          draft={draft?.values.action === 'ban' ? undefined : draft}
        />
        <button class="button" name="action" value="new_tries">
          Grant {VERIFICATION_ATTEMPTS} new tries
        </button>
        {!record.deleted && (
          <button class="button outline" name="action" value="pass">
            Pass
          </button>
        )}
      </Form>
    </Card>
  );
}

export function BanForm({ viewer, file: { record }, draft }: MemberProps): VNode {
  return (
    <Card title="Ban">
      <Form action={PATHS.member(record.id)} viewer={viewer}>
        <input type="hidden" name="action" value="ban" />
        <p>{BAN_EFFECT}</p>
        <Field
          name="note"
          label="Reason, for the member"
          type="multiline"
          draft={draft?.values.action === 'ban' ? draft : undefined}
        />
        <button class="button danger">Ban</button>
      </Form>
    </Card>
  );
}

export function PremiumForm({ viewer, file: { record, subscription }, draft }: MemberProps): VNode {
  return (
    <Card title="Premium">
      <Form action={PATHS.member(record.id)} viewer={viewer}>
        <input type="hidden" name="action" value="grant_premium" />
        {subscription?.state === 'active' ? (
          <p>
            It ends on <Time at={new Date(subscription.expiresAt)} />.
          </p>
        ) : (
          <p>The member has the free plan.</p>
        )}
        <Field name="until" label="Last day of Premium" type="date" draft={draft} />
        <button class="button outline">Grant Premium</button>
      </Form>
    </Card>
  );
}
