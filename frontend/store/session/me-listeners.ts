import { FREE_PLAN } from '@bottle/protocol/limits';
import type { Me } from '@bottle/protocol/me';
import { meApi, mePatched, refreshMe } from './me';
import { refetchWhenDue } from '../refetch-timers';
import { keepOnDevice } from '../saved-query';
import type { Listen } from '../store';

export function meListeners(listen: Listen): void {
  keepOnDevice(listen, meApi.endpoints.me, { key: 'me', upgrade });
  refetchWhenDue(listen, meApi.endpoints.me, ({ quota, heldBottle }) => [
    quota.pickupsRefillAt,
    quota.bottlesRefillAt,
    heldBottle?.heldUntil,
  ]);
  listen({
    actionCreator: mePatched,
    effect({ payload }, { dispatch }) {
      dispatch(meApi.util.updateQueryData('me', undefined, (me) => ({ ...me, ...payload })));
      void dispatch(refreshMe());
    },
  });
}

function upgrade(saved: Me): Me {
  const { quota, heldBottle, endedHold = null, watching = false } = saved;
  return {
    ...saved,
    quota: { ...quota, findsLeft: quota.findsLeft ?? FREE_PLAN.findsPerDay },
    heldBottle: heldBottle && { ...heldBottle, seenBefore: heldBottle.seenBefore ?? false },
    endedHold,
    watching,
  };
}
