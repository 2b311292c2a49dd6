import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import type { Tx } from '../context/transaction';
import { listTrustChanges } from './score';

export function eraseTrustChanges(tx: Tx, memberId: string): Promise<void> {
  return deleteRowsOf(tx, memberId, 'trust_changes');
}

export const personalData: PersonalData = {
  // A week that is due is paid or dropped within the minute.
  tables: { trust_changes: 'erased', clean_weeks_due: 'kept', clean_week_progress: 'impersonal' },
  export: async (scope, { id }) => ({ trustChanges: await listTrustChanges(scope, id) }),
  erase: eraseTrustChanges,
};
