/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { TRUST } from '@bottle/protocol/limits';
import type { VNode } from 'preact';
import type { MemberFile } from '../members';
import { PATHS } from '../paths';
import { shortId } from '../words';
import { Field, Form, Problem, type Draft, type Viewer } from './fields';
import { Layout } from './layout';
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

interface MemberPageProps {
  viewer: Viewer;
  file: MemberFile;
  draft?: Draft;
}

export function MemberPage(props: MemberPageProps): VNode {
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
          {record.status !== 'active' && <Appeal {...props} />}
          {record.status !== 'banned' && (
            <Card title="Ban">
              <Form action={PATHS.member(record.id)} viewer={viewer}>
                <input type="hidden" name="action" value="ban" />
                <Field name="note" label="Reason, for the member" type="multiline" draft={draft} />
                <button class="button danger">Ban</button>
              </Form>
            </Card>
          )}
          <Card title="Log">
            <LogList lines={log} />
          </Card>
        </div>
      </div>
    </Layout>
  );
}

function Appeal({ viewer, file: { record, ageCheckIds } }: MemberPageProps): VNode {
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
          <p>Ends the sanction, and lifts trust to at least {TRUST.hiddenBelow}.</p>
          <button class="button">Reinstate</button>
        </Form>
      )}
    </Card>
  );
}
