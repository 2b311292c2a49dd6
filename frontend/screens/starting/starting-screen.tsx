import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/link-button';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { useAppDispatch, useAppSelector, useRequest } from '../../store/hooks';
import { refreshMe, signOut } from '../../store/session';

/** Shown between getting a token and first hearing whose it is. */
export function StartingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const retry = useRequest(refreshMe);
  const failure = useAppSelector((state) => state.session.meFailure);

  return (
    <Screen
      footer={
        failure && <LinkButton label={t('signOut')} onPress={() => void dispatch(signOut())} />
      }
    >
      {failure && !retry.busy ? (
        <ErrorState failure={failure} onRetry={() => void retry.run()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
