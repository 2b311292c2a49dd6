/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { LogLine } from '../../moderation/tables';
import type { StatusLine } from '../../status/lines';
import type { Queue, QueueState } from '../lists';
import type { MemberRecord } from '../members';
import type { Paged } from '../paging';
import { PATHS } from '../paths';
import type { Viewer } from './fields';
import { Layout } from './layout';
import { Card, Facts, Pager } from './parts';
import { CaseList, Decided, LogList } from './records';

const QUEUES = {
  open: {
    title: 'Queue',
    section: PATHS.queue,
    about: 'waiting, with the most harmful first.',
    empty: 'Nothing is waiting. Reports, flags, rejections and failed face checks arrive here.',
  },
  escalated: {
    title: 'Escalated',
    section: PATHS.escalated,
    about: 'with the authorities. The evidence stays until you settle each one.',
    empty: 'No case is with the authorities.',
  },
};

interface QueuePageProps {
  viewer: Viewer;
  state: QueueState;
  queue: Queue;
  status?: StatusLine[];
  /** The member whom the moderator has just decided about. */
  decided?: MemberRecord;
  /** The colleagues who have a case open, by case. */
  openWith: Map<string, string>;
}

export function QueuePage(props: QueuePageProps): VNode {
  const { viewer, state, queue, status = [], decided, openWith } = props;
  const { title, section, about, empty } = QUEUES[state];
  const { total, items } = queue;
  const alarming = status.filter(({ needsOperator }) => needsOperator);
  const hasFreeCase = state === 'open' && items.some(({ id }) => !openWith.has(id));
  return (
    <Layout title={title} viewer={viewer} section={section}>
      {decided && <Decided about={decided} />}
      {alarming.length > 0 && <Status title="Needs attention" lines={alarming} />}
      <div class="lead">
        <p class="hint">
          {total === 0 ? empty : `${total} ${total === 1 ? 'case is' : 'cases are'} ${about}`}
        </p>
        {hasFreeCase && (
          <a class="button" href={PATHS.next}>
            Next case
          </a>
        )}
      </div>
      {items.length > 0 && (
        <div class="card">
          <CaseList cases={items} openWith={openWith} />
        </div>
      )}
      <Pager of={queue} />
      {status.length > 0 && <Status title="Status" lines={status} />}
    </Layout>
  );
}

function Status({ title, lines }: { title: string; lines: StatusLine[] }): VNode {
  const rows = lines.map(({ label, value, needsOperator }) => [
    label,
    needsOperator ? <strong class="problem">{value}</strong> : value,
  ]);
  return (
    <Card title={title}>
      <Facts rows={Object.fromEntries(rows)} />
    </Card>
  );
}

export function LogPage({ viewer, log }: { viewer: Viewer; log: Paged<LogLine> }): VNode {
  return (
    <Layout title="Log" viewer={viewer} section={PATHS.log}>
      <p class="hint">Every decision, and every viewing of a conversation, a face or a member.</p>
      <div class="card">
        <LogList lines={log.items} linked />
      </div>
      <Pager of={log} labels={['Newer', 'Older']} />
    </Layout>
  );
}
