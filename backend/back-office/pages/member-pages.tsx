/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { PATHS } from '../paths';
import { shortId } from '../words';
import { Field, Form, Problem, type Draft, type Viewer } from './fields';
import { Layout } from './layout';
import {
  AccountForms,
  AppealForms,
  FaceCheckForm,
  PremiumForm,
  SanctionForm,
  type MemberProps,
} from './member-forms';
import { Card } from './parts';
import { CaseList, LogList, RecordFacts, TrustChanges } from './records';

export function SearchPage({ viewer, draft }: { viewer: Viewer; draft?: Draft }): VNode {
  return (
    <Layout title="Find a member" viewer={viewer} section={PATHS.members} narrow>
      <p class="hint">For an appeal. It also finds someone who has deleted their account.</p>
      <Form action={PATHS.members} viewer={viewer}>
        <Field name="email" label="E-mail address" type="email" draft={draft} />
        <button class="button">Find</button>
      </Form>
    </Layout>
  );
}

export function MemberPage(props: MemberProps): VNode {
  const { viewer, file, draft } = props;
  const { record, email, cases, trustChanges, log } = file;

  return (
    <Layout title={`Member ${shortId(record.id)}`} viewer={viewer} section={PATHS.members}>
      {email && <p class="hint">{email}</p>}
      <Problem draft={draft} field="action" />
      <div class="columns">
        <div>
          <Card title="Record">
            <RecordFacts of={record} />
          </Card>
          <Card title="Latest cases">
            {cases.length > 0 ? <CaseList cases={cases} /> : <p class="hint">None.</p>}
          </Card>
          <TrustChanges changes={trustChanges} />
        </div>
        <div>
          {record.status !== 'active' && <AppealForms {...props} />}
          {record.faceDeclined && <FaceCheckForm {...props} />}
          {record.status !== 'banned' && <SanctionForm {...props} />}
          {!record.deleted && <AccountForms {...props} />}
          {record.status !== 'banned' && !record.deleted && <PremiumForm {...props} />}
          <Card title="Log">
            <LogList lines={log} />
          </Card>
        </div>
      </div>
    </Layout>
  );
}
