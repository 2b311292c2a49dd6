import type { MemberExport } from '@bottle/protocol/export';
import type { PersonalData } from '../context/personal-data';
import type { Scope } from '../context/transaction';
import type { Caller } from '../members/sessions';

/** Everything held about a member, and of other members only what this one was shown. */
export async function exportMember(
  scope: Scope,
  owners: PersonalData[],
  caller: Caller,
): Promise<MemberExport> {
  const parts = [];
  for (const owner of owners) parts.push(await owner.export?.(scope, caller));
  return Object.assign({ exportedAt: scope.now.toISOString() }, ...parts);
}
