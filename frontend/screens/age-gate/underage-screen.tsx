import { ADULT_AGE } from '@bottle/protocol/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { useAppDispatch } from '../../store/hooks';
import { underageAcknowledged } from '../../store/session/slice';

export function UnderageScreen(): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const dispatch = useAppDispatch();

  return (
    <Screen
      footer={<Button label={t('common:close')} onPress={() => dispatch(underageAcknowledged())} />}
    >
      <EmptyState
        icon="anchor"
        title={t('underage.title')}
        message={t('underage.message', { age: ADULT_AGE })}
      />
    </Screen>
  );
}
