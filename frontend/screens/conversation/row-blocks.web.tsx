import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import type { TimelineRow } from '../../chat/timeline';

const BLOCK_MESSAGES = 50;

/** The newest blocks are always drawn, or a screen reader would take their return for news. */
const ALWAYS_DRAWN = 3;

const NEAR = { rootMargin: '2000px 0px' };

/**
 * The browser holds still the first element that is wholly in view. That must be a row, since a
 * block grows at its top, so each block sticks out of the list by a pixel, and a gap is never held.
 */
const OVERHANG = { marginInline: -1, paddingInline: 1 };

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
  // By message number, so that a row stays in its block as older pages arrive.
  const blocks: { number: number; first: number; rows: TimelineRow[] }[] = [];
  rows.forEach((row, index) => {
    if (index < from) return;
    const last = blocks.at(-1);
    // A divider goes with the message under it, and a message that has no number yet with the one above.
    const seq = rows.slice(index, index + 3).find((next) => next.kind === 'message')?.seq;
    const number = seq ? Math.floor(seq / BLOCK_MESSAGES) : (last?.number ?? 0);
    if (last?.number === number) last.rows.push(row);
    else blocks.push({ number, first: index, rows: [row] });
  });

  return blocks.map(({ number, first, rows: own }, index) => (
    <Block
      key={number}
      first={first}
      size={own.length}
      alwaysDrawn={index >= blocks.length - ALWAYS_DRAWN}
    >
      {() => own.map((row) => <Fragment key={row.key}>{renderRow(row)}</Fragment>)}
    </Block>
  ));
}

interface BlockProps {
  first: number;
  size: number;
  alwaysDrawn: boolean;
  children: () => ReactElement[];
}

function Block({ first, size, alwaysDrawn, children }: BlockProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const [gap, setGap] = useState<{ height: number; size: number } | null>(null);

  useEffect(() => {
    const block = element.current;
    if (!block || alwaysDrawn) return;
    const observer = new IntersectionObserver(
      (entries) => {
        // On a covered screen nothing has a height.
        if (block.offsetHeight === 0) return;
        const { height } = block.getBoundingClientRect();
        setGap(entries.at(-1)?.isIntersecting ? null : { height, size });
      },
      { ...NEAR, root: block.closest('[role=log]') },
    );
    observer.observe(block);
    return () => observer.disconnect();
  }, [alwaysDrawn, size]);

  // A block that has gained rows is drawn again, to learn its height.
  const height = !alwaysDrawn && gap?.size === size ? gap.height : undefined;
  return (
    <div
      ref={element}
      data-first={first}
      style={height === undefined ? OVERHANG : { height, overflowAnchor: 'none' }}
    >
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
