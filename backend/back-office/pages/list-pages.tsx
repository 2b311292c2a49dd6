/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { LogLine, Queue, QueueState } from '../lists';
import type { MemberRecord } from '../members';
import type { Paged } from '../paging';
import { PATHS } from '../paths';
import { shortId, standingOf } from '../words';
import type { Viewer } from './fields';
import { Layout } from './layout';
import { Pager } from './parts';
import { CaseList, LogList } from './records';

const QUEUES = {
  open: {
    title: 'Queue',
    section: PATHS.queue,
    about: 'waiting, with suspected minors first.',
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
  /** The member whom the moderator has just decided about. */
  decided?: MemberRecord;
}

export function QueuePage({ viewer, state, queue, decided }: QueuePageProps): VNode {
  const { title, section, about, empty } = QUEUES[state];
  const { total, items } = queue;
  return (
    <Layout title={title} viewer={viewer} section={section}>
      {decided && (
        <p class="notice" role="status">
          Decision recorded. <a href={PATHS.member(decided.id)}>Member {shortId(decided.id)}</a> is{' '}
          {standingOf(decided)}, with trust {decided.trustScore}.
        </p>
      )}
      <p class="hint">
        {total === 0 ? empty : `${total} ${total === 1 ? 'case is' : 'cases are'} ${about}`}
      </p>
      {items.length > 0 && (
        <div class="card">
          <CaseList cases={items} />
        </div>
      )}
      <Pager of={queue} />
    </Layout>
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
