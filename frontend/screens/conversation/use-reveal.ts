import { useState } from 'react';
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
  /** A request or an acceptance awaits its answer. */
  asking: boolean;
  set: (requested: boolean) => void;
}

export function useReveal(conversationId: string): Reveal {
  const { t } = useTranslation('conversation');
  const blocked = useAppSelector(selectSocketIsBlocked);
  const dispatch = useAppDispatch();
  const [setReveal] = useSetRevealMutation();
  const [sent, setSent] = useState<boolean | null>(null);
  const { justTapped, noteTap } = useDoubleTapGuard();

  async function set(requested: boolean): Promise<void> {
    noteTap();
    setSent(requested);
    const failure = failureOf((await setReveal({ conversationId, requested })).error);
    setSent(null);
    if (failure) dispatch(toastShown(blocked ? t('socketBlocked') : describeFailure(failure)));
  }

  return { busy: sent !== null || justTapped, asking: sent === true, set };
}
