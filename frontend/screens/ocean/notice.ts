import { REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import type { EndedHold } from '@bottle/protocol/ocean';
import { isAnswerLost, type Failure } from '../../errors/failure';
import { selectMe } from '../../store/session/me';
import { selectOceanFailure } from '../../store/ocean/queries';
import type { RootState } from '../../store/store';
import { FEW_FINDS } from '../found-bottle/finds-left';
import { endingOf, type HoldEnding } from '../found-bottle/hold-ending';

export type OceanNotice =
  | { kind: 'failure'; failure: Failure; closable: boolean }
  | { kind: 'ended'; ending: HoldEnding; hold: EndedHold }
  | { kind: 'limit'; limit: 'pickup_quota' | 'find_limit' | 'few_finds' };

const HOUR = 3_600_000;

/** These refusals are shown from `GET /me` instead, which also says when they stop applying. */
const TOLD_BY_ME: Failure['code'][] = ['pickup_quota', 'find_limit', 'conversation_active'];

/** The one thing that the Ocean most needs to say, read from the latest answers. */
export function selectNotice(state: RootState, now: number): OceanNotice | null {
  const me = selectMe(state);
  const { search, endingSeen } = state.ocean;
  const connection = selectOceanFailure(state);

  if (search && search !== 'empty' && !TOLD_BY_ME.includes(search.code)) {
    return { kind: 'failure', failure: search, closable: !connection };
  }
  if (connection && isAnswerLost(connection)) {
    return { kind: 'failure', failure: connection, closable: false };
  }
  if (!me || me.heldBottle) return null;

  const { endedHold: hold, quota } = me;
  const talking = me.activeConversationId !== null;
  const ending = endingOf(me);
  if (hold && ending && hold.foundAt !== endingSeen) {
    // The member's own throw back is shown for an hour, and not beside a conversation or a limit.
    const ownDoing = ending === 'returned';
    const shownFor = ownDoing ? HOUR : REPORT_WINDOW_DAYS * 24 * HOUR;
    const outdone = ownDoing && (talking || quota.findsLeft === 0);
    if (!outdone && now < Date.parse(hold.foundAt) + shownFor)
      return { kind: 'ended', ending, hold };
  }

  if (talking || Date.parse(quota.pickupsRefillAt) <= now) return null;
  if (quota.pickupsLeft === 0) return { kind: 'limit', limit: 'pickup_quota' };
  if (quota.findsLeft === 0) return { kind: 'limit', limit: 'find_limit' };
  return quota.findsLeft <= FEW_FINDS ? { kind: 'limit', limit: 'few_finds' } : null;
}
