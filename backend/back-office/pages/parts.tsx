/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { Case } from '../../moderation/tables';
import type { LogLine } from '../lists';
import type { MemberRecord } from '../members';
import type { Paged } from '../paging';
import { PATHS } from '../paths';
import { caseTitle, LOGGED, shortId, standingOf, STATES, zurichTime } from '../words';

/** A form that was refused: what was typed in it, and what to fix. */
export interface Draft {
  values: Record<string, string>;
  field?: string;
  message: string;
}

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

export function Problem({ draft, field }: { draft?: Draft; field: string }): VNode | null {
  if (draft?.field !== field) return null;
  return (
    <p class="problem" role="alert" id={`${field}-problem`}>
      {draft.message}
    </p>
  );
}

interface FieldProps {
  name: string;
  label: string;
  draft?: Draft;
  initial?: string;
  type?: 'text' | 'email' | 'date' | 'multiline';
  autocomplete?: 'off' | 'email' | 'one-time-code';
}

export function Field(props: FieldProps): VNode {
  const { name, label, draft, initial, type = 'text', autocomplete = 'off' } = props;
  const atFault = draft?.field === name;
  const control = {
    name,
    autocomplete,
    value: draft?.values[name] ?? initial,
    autofocus: atFault,
    'aria-invalid': atFault,
    'aria-describedby': atFault ? `${name}-problem` : undefined,
  };
  return (
    <div>
      <label class="field">
        {label}
        {type === 'multiline' ? (
          <textarea {...control} rows={3} />
        ) : (
          <input {...control} type={type} required />
        )}
      </label>
      <Problem draft={draft} field={name} />
    </div>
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

export function Badges({ of }: { of: Case }): VNode {
  return (
    <>
      {of.suspected_minor && <span class="badge urgent">Suspected minor</span>}
      {of.state !== 'open' && <span class="badge">{STATES[of.state]}</span>}
    </>
  );
}

/** Lists show no member's words: reading those is logged. */
export function CaseList({ cases }: { cases: Case[] }): VNode {
  return (
    <ul class="cases">
      {cases.map((listed) => (
        <li>
          <a href={PATHS.case(listed.id)}>
            <strong>{caseTitle(listed)}</strong>
            <Badges of={listed} />
            <span class="hint">
              Member {shortId(listed.subject_id)} · <Time at={listed.created_at} />
            </span>
          </a>
        </li>
      ))}
    </ul>
  );
}

export function RecordFacts({ of }: { of: MemberRecord }): VNode {
  const { reportsMade: made, reportsReceived: received } = of;
  return (
    <Facts
      rows={{
        Account: of.deleted ? `deleted, and ${standingOf(of)} on rejoining` : standingOf(of),
        'Reason given': of.sanction?.note,
        Trust: of.trustScore,
        'Declared age': of.declaredAge,
        Country: of.country,
        Joined: <Time at={of.joinedAt} />,
        Warnings: of.warnings,
        Reported: received.total && `${received.total} (${received.confirmed} confirmed)`,
        'Reports made':
          made.total &&
          `${made.total} (${made.confirmed} confirmed, ${made.dismissed} dismissed, ${made.badFaith} in bad faith)`,
      }}
    />
  );
}

export function LogList({ lines, linked }: { lines: LogLine[]; linked?: boolean }): VNode {
  if (lines.length === 0) return <p class="hint">Nothing has been logged yet.</p>;
  return (
    <ul class="lines">
      {lines.map(({ action, moderator, member_id, case_id, created_at }) => (
        <li>
          <strong>{LOGGED[action]}</strong>
          {linked && <a href={PATHS.member(member_id)}>Member {shortId(member_id)}</a>}
          {linked && case_id && <a href={PATHS.case(case_id)}>Case {shortId(case_id)}</a>}
          <span class="hint">
            {moderator} · <Time at={created_at} />
          </span>
        </li>
      ))}
    </ul>
  );
}
