import { describeFailure } from '../../i18n/describe-failure';
import { setReveal } from '../../store/conversation-thunks';
import { useAppDispatch, useRequest } from '../../store/hooks';
import { toastShown } from '../../store/toast';

interface Reveal {
  busy: boolean;
  set: (requested: boolean) => void;
}

export function useReveal(conversationId: string): Reveal {
  const dispatch = useAppDispatch();
  const { run, busy } = useRequest(setReveal);

  async function set(requested: boolean): Promise<void> {
    const outcome = await run({ conversationId, requested });
    if (!outcome.ok) dispatch(toastShown(describeFailure(outcome.failure)));
  }

  return { busy, set };
}
