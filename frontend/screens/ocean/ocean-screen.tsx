import type { ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { LoadingState } from '../../components/states';

export function OceanScreen(): ReactElement {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
