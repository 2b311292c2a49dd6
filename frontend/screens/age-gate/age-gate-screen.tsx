import type { ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { LoadingState } from '../../components/states';

export function AgeGateScreen(): ReactElement {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
