/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { Paged } from '../paging';
import { zurichTime } from '../words';

export function Card({ title, children }: { title: string; children: ComponentChildren }): VNode {
  return (
    <section class="card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Time({ at }: { at: Date }): VNode {
  return <time dateTime={at.toISOString()}>{zurichTime(at)}</time>;
}

/** Rows without a value are left out. */
export function Facts({ rows }: { rows: Record<string, ComponentChildren> }): VNode {
  const known = Object.entries(rows).filter(([, value]) => value || value === 0);
  return (
    <dl>
      {known.map(([name, value]) => (
        <>
          <dt>{name}</dt>
          <dd>{value}</dd>
        </>
      ))}
    </dl>
  );
}

interface PagerProps {
  of: Paged<unknown>;
  labels?: [back: string, onward: string];
}

export function Pager({ of, labels = ['Previous page', 'Next page'] }: PagerProps): VNode | null {
  const { page, hasMore } = of;
  if (page === 1 && !hasMore) return null;
  return (
    <nav class="pager" aria-label="Pages">
      {page > 1 && <a href={`?page=${page - 1}`}>{labels[0]}</a>}
      {hasMore && <a href={`?page=${page + 1}`}>{labels[1]}</a>}
    </nav>
  );
}
