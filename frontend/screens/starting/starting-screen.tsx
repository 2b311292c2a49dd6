import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/link-button';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { meApi, selectMeFailure } from '../../store/session/me';
import { signOut } from '../../store/session/slice';

/** Shown between getting a token and first hearing whose it is. */
export function StartingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isFetching, refetch } = meApi.useMeQuery();
  const failure = useAppSelector((state) => selectMeFailure(state));

  return (
    <Screen
      footer={
        failure && <LinkButton label={t('signOut')} onPress={() => void dispatch(signOut())} />
      }
    >
      {failure && !isFetching ? (
        <ErrorState failure={failure} onRetry={() => void refetch()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
