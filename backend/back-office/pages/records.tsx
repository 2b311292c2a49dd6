/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { TrustEntry } from '@bottle/protocol/trust';
import type { ComponentChildren, VNode } from 'preact';
import { isDistress } from '../../cases/cases';
import type { Case } from '../../cases/tables';
import type { LogLine } from '../../moderation/tables';
import type { MemberRecord } from '../members';
import { PATHS } from '../paths';
import { caseTitle, LOGGED, shortId, standingOf, STATES, tallied, TRUST_REASONS } from '../words';
import { Card, Facts, Time } from './parts';

export function Badges({ of }: { of: Case }): VNode {
  return (
    <>
      {of.suspected_minor && <span class="badge urgent">Suspected minor</span>}
      {isDistress(of) && <span class="badge urgent">Distress</span>}
      {of.state !== 'open' && <span class="badge">{STATES[of.state]}</span>}
    </>
  );
}

export function Decided({
  about,
  children,
}: {
  about: MemberRecord;
  children?: ComponentChildren;
}): VNode {
  return (
    <p class="notice" role="status">
      Decision recorded. <a href={PATHS.member(about.id)}>Member {shortId(about.id)}</a> is{' '}
      {standingOf(about)}, with trust {about.trustScore}.{children}
    </p>
  );
}

interface CaseListProps {
  cases: Case[];
  /** The colleagues who have any of them open, by case. */
  openWith?: Map<string, string>;
}

/** Lists show no member's words: reading those is logged. */
export function CaseList({ cases, openWith }: CaseListProps): VNode {
  return (
    <ul class="cases">
      {cases.map((listed) => (
        <li>
          <a href={PATHS.case(listed.id)}>
            <strong>{caseTitle(listed)}</strong>
            <Badges of={listed} />
            {openWith?.has(listed.id) && (
              <span class="badge">Open with {openWith.get(listed.id)}</span>
            )}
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
  return (
    <Facts
      rows={{
        Account: of.deleted ? `deleted, and ${standingOf(of)} on rejoining` : standingOf(of),
        'Reason given': of.sanction?.note,
        'Face check': of.faceDeclined && 'declined',
        Trust: of.trustScore,
        'Declared age': of.declaredAge,
        Country: of.country,
        Joined: <Time at={of.joinedAt} />,
        Warnings: of.warnings,
        Reported: tallied(of.reportsReceived),
        'Reports made': tallied(of.reportsMade),
      }}
    />
  );
}

export function LogList({ lines, linked }: { lines: LogLine[]; linked?: boolean }): VNode {
  if (lines.length === 0) return <p class="hint">Nothing has been logged yet.</p>;
  return (
    <ul class="lines">
      {lines.map(({ action, moderator, member_id, case_id, until, created_at }) => (
        <li>
          <strong>
            {LOGGED[action]}
            {until && ` until ${until}`}
          </strong>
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

export function TrustChanges({ changes }: { changes: TrustEntry[] }): VNode {
  return (
    <Card title="Latest trust changes">
      {changes.length === 0 && <p class="hint">None.</p>}
      <ul class="lines">
        {changes.map(({ delta, scoreAfter, reason, createdAt }) => (
          <li>
            <strong>{delta > 0 ? `+${delta}` : `−${-delta}`}</strong>
            {TRUST_REASONS[reason]}, to {scoreAfter}
            <span class="hint">
              <Time at={new Date(createdAt)} />
            </span>
          </li>
        ))}
      </ul>
    </Card>
  );
}
