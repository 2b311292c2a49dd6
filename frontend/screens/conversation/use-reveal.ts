import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from '../../components/use-double-tap-guard';
import { describeFailure } from '../../i18n/describe-failure';
import { useSetRevealMutation } from '../../store/conversation/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { selectSocketIsBlocked } from '../../store/session/slice';
import { toastShown } from '../../store/toast';

interface Reveal {
  busy: boolean;
  set: (requested: boolean) => void;
}

export function useReveal(conversationId: string): Reveal {
  const { t } = useTranslation('conversation');
  const blocked = useAppSelector(selectSocketIsBlocked);
  const dispatch = useAppDispatch();
  const [setReveal, { isLoading }] = useSetRevealMutation();
  const { justTapped, noteTap } = useDoubleTapGuard();

  async function set(requested: boolean): Promise<void> {
    noteTap();
    const failure = failureOf((await setReveal({ conversationId, requested })).error);
    if (failure) dispatch(toastShown(blocked ? t('socketBlocked') : describeFailure(failure)));
  }

  return { busy: isLoading || justTapped, set };
}
