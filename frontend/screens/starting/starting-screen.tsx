import type { ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { SignOutLink } from '../../components/sign-out-link';
import { ErrorState, LoadingState } from '../../components/states';
import { useAppSelector, useRequest } from '../../store/hooks';
import { refreshMe } from '../../store/session';

/** Shown between getting a token and first hearing whose it is. */
export function StartingScreen(): ReactElement {
  const retry = useRequest(refreshMe);
  const failure = useAppSelector((state) => state.session.meFailure);

  return (
    <Screen footer={failure && <SignOutLink />}>
      {failure && !retry.busy ? (
        <ErrorState failure={failure} onRetry={() => void retry.run()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
