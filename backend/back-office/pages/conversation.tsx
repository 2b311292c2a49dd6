/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { CaseMessage } from '../../cases/evidence';
import type { RejectedMessage } from '../../cases/rejected-messages';
import type { Case } from '../../cases/tables';
import type { CaseDetails } from '../case-details';
import { RULES } from '../words';
import { Time } from './parts';

interface LinesProps {
  found: Case;
  messages: CaseMessage[];
  rejected: RejectedMessage[];
  /** The range of `seq` that these messages cover. */
  after: number;
  upTo: number;
}

/** Messages, oldest first, with the rejected ones of that stretch where they were sent. */
export function Lines({ found, messages, rejected, after, upTo }: LinesProps): VNode {
  const other = found.kind === 'report' ? 'Reporter' : 'Partner';
  const lines = [
    ...messages.map((message) => ({
      ...message,
      isBottle: message.seq === 0,
      mark: message.flagged && 'Flagged',
    })),
    ...rejected
      .filter(({ after_seq }) => after < after_seq && after_seq <= upTo)
      .map((message) => ({
        ...message,
        seq: message.after_seq,
        by_subject: true,
        isBottle: false,
        mark: `Not delivered: ${RULES[message.rule]}`,
      })),
  ].sort((a, b) => a.seq - b.seq);

  return (
    <>
      {lines.map(({ by_subject, isBottle, mark, text, created_at }) => (
        <li class={by_subject ? 'subject' : 'other'}>
          <span class="hint">
            {by_subject ? 'Member' : other}
            {isBottle && '’s bottle'} · <Time at={created_at} />
          </span>
          <p class={isBottle ? 'words paper' : 'words bubble'}>{text}</p>
          {mark && <span class="badge urgent">{mark}</span>}
        </li>
      ))}
    </>
  );
}

export function LinesOfPage({
  details: { found, messages, rejected },
}: {
  details: CaseDetails;
}): VNode {
  const { items, page, hasMore } = messages;
  const after = hasMore ? (items[0]?.seq ?? 0) - 1 : -1;
  const upTo = page > 1 ? (items.at(-1)?.seq ?? 0) : Infinity;
  return <Lines {...{ found, messages: items, rejected, after, upTo }} />;
}
