import { useDoubleTapGuard } from '../../components/use-double-tap-guard';
import { describeFailure } from '../../i18n/describe-failure';
import { useSetRevealMutation } from '../../store/conversation/actions';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';

interface Reveal {
  busy: boolean;
  set: (requested: boolean) => void;
}

export function useReveal(conversationId: string): Reveal {
  const dispatch = useAppDispatch();
  const [setReveal, { isLoading }] = useSetRevealMutation();
  const { justTapped, noteTap } = useDoubleTapGuard();

  async function set(requested: boolean): Promise<void> {
    noteTap();
    const failure = failureOf((await setReveal({ conversationId, requested })).error);
    if (failure) dispatch(toastShown(describeFailure(failure)));
  }

  return { busy: isLoading || justTapped, set };
}
