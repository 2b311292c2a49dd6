import type { ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { LoadingState } from '../../components/states';

export function UnderageScreen(): ReactElement {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
