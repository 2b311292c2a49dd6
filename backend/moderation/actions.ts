import type { Case, CaseKind } from '../cases/tables';
import { Refusal } from '../platform/errors';
import type { CaseAction } from './tables';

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
 * suspected minor's case can still take either turn after any outcome.
 */
export function actionsOn({ kind, state, suspends, suspected_minor }: Case): CaseAction[] {
  const open = WHILE_OPEN[kind];
  const clearing = open.filter((action) => CLEARING.includes(action));
  if (state === 'open') return suspends === 'age_check' ? [...clearing, 'escalate'] : open;
  if (state === 'escalated') return [...clearing, 'suspend', 'ban'];
  if (!suspected_minor) return [];
  return state === 'actioned' ? [...clearing, 'escalate'] : ['escalate'];
}

/** Confirming a doubt about someone's age settles nothing: it locks them out for an age check. */
export function startsAgeCheck({ suspected_minor }: Case, action: CaseAction): boolean {
  return suspected_minor && action === 'confirm';
}

export function requireNote(note: string): void {
  if (note === '') throw invalidField('note', 'Write the reason that the member will read.');
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { field });
}
