import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import type { TimelineRow } from '../../chat/timeline';

const BLOCK_MESSAGES = 50;

/** The newest rows are always drawn, or a screen reader would take their return for news. */
const ALWAYS_DRAWN = 110;

const NEAR = { rootMargin: '2000px 0px' };

interface RowBlocksProps {
  rows: TimelineRow[];
  /** The rows before this one are left out. */
  from: number;
  renderRow: (row: TimelineRow) => ReactElement;
}

/**
 * Draws the rows in blocks, and leaves only a gap of the same height for a block that is far out of
 * view. The page then stays as light after ten thousand messages as after a hundred.
 */
export function RowBlocks({ rows, from, renderRow }: RowBlocksProps): ReactElement[] {
  // A divider goes with the message under it.
  const seqAt = (index: number) =>
    rows.slice(index, index + 3).find((row) => row.kind === 'message')?.seq;

  // Each message that has been the top one starts a block. If a block grew at its top instead, the
  // browser might hold that edge still, and push away what is being read.
  const top = seqAt(from) ?? 0;
  const [tops, setTops] = useState([top]);
  if (!tops.includes(top)) setTops([...tops, top]);

  const blocks: { seq: number; first: number; rows: TimelineRow[] }[] = [];
  rows.slice(from).forEach((row, offset) => {
    const last = blocks.at(-1);
    const seq = seqAt(from + offset) ?? 0;
    const starts = seq > (last?.seq ?? 0) && (seq % BLOCK_MESSAGES === 0 || tops.includes(seq));
    if (last && !starts) last.rows.push(row);
    else blocks.push({ seq, first: from + offset, rows: [row] });
  });

  return blocks.map(({ seq, first, rows: own }) => (
    <Block key={seq} first={first} alwaysDrawn={first + own.length > rows.length - ALWAYS_DRAWN}>
      {() => own.map((row) => <Fragment key={row.key}>{renderRow(row)}</Fragment>)}
    </Block>
  ));
}

interface BlockProps {
  first: number;
  alwaysDrawn: boolean;
  children: () => ReactElement[];
}

function Block({ first, alwaysDrawn, children }: BlockProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const [gap, setGap] = useState<number>();

  useEffect(() => {
    const block = element.current;
    if (!block || alwaysDrawn) return;
    const observer = new IntersectionObserver(
      (entries) => {
        // On a covered screen nothing has a height.
        if (block.offsetHeight === 0) return;
        const { height } = block.getBoundingClientRect();
        setGap(entries.at(-1)?.isIntersecting ? undefined : height);
      },
      { ...NEAR, root: block.closest('[role=log]') },
    );
    observer.observe(block);
    return () => observer.disconnect();
  }, [alwaysDrawn]);

  const height = alwaysDrawn ? undefined : gap;
  return (
    <div ref={element} data-first={first} style={{ height }}>
      {height === undefined && children()}
    </div>
  );
}

const blocksIn = (frame: HTMLElement) => [...frame.querySelectorAll<HTMLElement>('[data-first]')];

export function elementOfRow(frame: HTMLElement, index: number): Element | undefined {
  const block = blocksIn(frame).findLast(({ dataset }) => Number(dataset.first) <= index);
  return block?.children[index - Number(block.dataset.first)];
}

/** The index of the last row that ends above this line of the window, or -1. */
export function lastRowAbove(frame: HTMLElement, edge: number): number {
  const block = blocksIn(frame).findLast((each) => each.getBoundingClientRect().top < edge);
  if (!block) return -1;
  const rows = [...block.children];
  return (
    Number(block.dataset.first) +
    rows.findLastIndex((row) => row.getBoundingClientRect().bottom <= edge)
  );
}
