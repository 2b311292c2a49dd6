import { isDistress } from '../cases/cases';
import type { Case, CaseKind } from '../cases/tables';
import { Refusal } from '../platform/errors';
import type { CaseAction } from './tables';

/** A moderator's decision on a case, as its form gives it. */
export interface Ruling {
  moderator: string;
  action: CaseAction;
  note: string;
  /** On upholding a reported conversation: also take its bottle out of the sea. */
  removeBottle?: boolean;
  /** On ruling bad faith: also dismiss those reporters' other open reports. */
  dismissAll?: boolean;
  /** Set for each of those other cases: the accounts whose reports are dismissed. */
  onlyReportsBy?: string[];
}

const ON_TEXT: CaseAction[] = ['confirm', 'warn', 'suspend', 'ban', 'escalate'];
const ON_FACE: CaseAction[] = ['pass', 'fail', 'ban', 'escalate'];

const WHILE_OPEN: Record<CaseKind, CaseAction[]> = {
  report: ['dismiss', 'bad_faith', ...ON_TEXT],
  flag: ['dismiss', ...ON_TEXT],
  rejection: ['dismiss', ...ON_TEXT],
  verification: ON_FACE,
  photo: ON_FACE,
  age: ['pass', 'escalate'],
  second_look: ['pass', 'confirm', 'escalate'],
  low_trust: ['reinstate', 'confirm', 'ban'],
};

/** The actions that find in the member's favour. */
export const CLEARING: CaseAction[] = ['dismiss', 'bad_faith', 'pass', 'reinstate'];

/** The actions that the member is told of, with the moderator's reason. */
export const NEEDING_NOTE: CaseAction[] = ['warn', 'suspend', 'ban'];

/**
 * What a moderator may do with a case now. An age check ends in restoring or escalating, and a
 * suspected minor can still be escalated after any other outcome.
 */
export function actionsOn(found: Case): CaseAction[] {
  const open: CaseAction[] = isDistress(found) ? ['dismiss'] : WHILE_OPEN[found.kind];
  const clearing = open.filter((action) => CLEARING.includes(action));
  if (found.state === 'open') {
    return found.suspends === 'age_check' ? [...clearing, 'escalate'] : open;
  }
  if (found.state === 'escalated') return [...clearing, 'suspend', 'ban'];

  const settled: CaseAction[] = ['reverse'];
  if (found.state === 'actioned' || found.kind === 'report') settled.push('refuse_appeal');
  if (found.suspected_minor) settled.push('escalate');
  return settled;
}

/** A face check that keeps its member from joining until a moderator decides. */
export function isFaceCheck({ kind }: Case): boolean {
  return kind === 'verification' || kind === 'age';
}

/** Confirming a doubt about someone's age settles nothing: it locks them out for an age check. */
export function startsAgeCheck({ kind, suspected_minor }: Case, action: CaseAction): boolean {
  return action === 'confirm' && (suspected_minor || kind === 'second_look');
}

export function requireNote(note: string): void {
  if (note === '') throw invalidField('note', 'Write the reason that the member will read.');
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { field });
}
