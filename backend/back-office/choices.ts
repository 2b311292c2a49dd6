import { TRUST } from '@bottle/protocol/limits';
import type { Case, CaseKind } from '../cases/tables';
import type { CaseAction } from '../moderation/tables';

type Choice = [label: string, effect: string];

const costs = (delta: number): string => `${-delta} trust`;
const RESTORES = `Ends the suspension unless another case justifies it, and lifts trust to at least ${TRUST.hiddenBelow}.`;

const CHOICES: Record<CaseAction, Choice> = {
  dismiss: ['Dismiss', 'Nothing was wrong.'],
  bad_faith: ['Dismiss as bad faith', `Also costs the reporter ${costs(TRUST.badFaithReport)}.`],
  confirm: ['Confirm', 'The rejection and its cost stand.'],
  warn: ['Warn', 'Confirms, and shows your reason in the app.'],
  suspend: ['Suspend', 'Confirms, and locks the member out until they are reinstated.'],
  ban: ['Ban', 'Locks the member out for good, even if they rejoin.'],
  reinstate: ['Reinstate', RESTORES],
  pass: ['Pass', 'A real adult. The frames are deleted.'],
  fail: ['Fail', 'The member can’t join. The frames are deleted.'],
  escalate: ['Escalate', 'Keeps the member suspended and the evidence in place.'],
};

const TAKES_DOWN = 'and takes the text down if it is a bottle or a bio';

const CHOICES_BY_KIND: Partial<Record<CaseKind, Partial<Record<CaseAction, Choice>>>> = {
  report: {
    confirm: ['Confirm', `Costs ${costs(TRUST.confirmedReport)}. A reported bottle is removed.`],
  },
  flag: { confirm: ['Confirm', `Costs ${costs(TRUST.rejection)}, ${TAKES_DOWN}.`] },
  rejection: { dismiss: ['Overturn', `Gives the ${costs(TRUST.rejection)} back.`] },
  photo: {
    pass: ['Pass', 'It becomes the profile photo.'],
    fail: ['Fail', 'It is deleted, and the member may send another.'],
  },
  low_trust: { confirm: ['Confirm', 'The suspension stays until an appeal succeeds.'] },
};

export function choiceFor({ kind, suspends }: Case, action: CaseAction): Choice {
  if (suspends === 'age_check' && (action === 'dismiss' || action === 'pass')) {
    return ['Restore: this is an adult', RESTORES];
  }
  return CHOICES_BY_KIND[kind]?.[action] ?? CHOICES[action];
}
