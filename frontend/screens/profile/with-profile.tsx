import type { OwnProfile } from '@bottle/protocol/profile';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { useAppSelector, useRequest } from '../../store/hooks';
import { loadProfile, selectProfile } from '../../store/profile';

interface WithProfileProps {
  children: (profile: OwnProfile) => ReactElement;
  /** Shown until the profile is there. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** Waits for a fresh copy, since a form seeded from an old one would save it over newer edits. */
export function WithProfile({ children, header, footer }: WithProfileProps): ReactElement {
  const { run, failure, value } = useRequest(loadProfile);
  const profile = useAppSelector(selectProfile);
  useEffect(() => void run(), [run]);

  if (value && profile) return children(profile);
  return (
    <Screen header={header} footer={footer}>
      {failure ? <ErrorState failure={failure} onRetry={() => void run()} /> : <LoadingState />}
    </Screen>
  );
}
