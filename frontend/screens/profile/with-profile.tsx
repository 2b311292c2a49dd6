import type { OwnProfile } from '@bottle/protocol/profile';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { useProfileQuery } from '../../store/account/profile';
import { failureOf } from '../../store/server';

interface WithProfileProps {
  children: (profile: OwnProfile) => ReactElement;
  /** Shown until the profile is there. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** Waits for a fresh copy, since a form seeded from an old one would save it over newer edits. */
export function WithProfile({ children, header, footer }: WithProfileProps): ReactElement {
  const {
    data: profile,
    error,
    isError,
    fulfilledTimeStamp,
    refetch,
  } = useProfileQuery(undefined, { refetchOnMountOrArgChange: true });
  const [cachedAt] = useState(fulfilledTimeStamp);
  const failure = isError && failureOf(error);

  if (profile && fulfilledTimeStamp !== cachedAt) return children(profile);
  return (
    <Screen header={header} footer={footer}>
      {failure ? <ErrorState failure={failure} onRetry={() => void refetch()} /> : <LoadingState />}
    </Screen>
  );
}
