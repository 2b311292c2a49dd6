import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states';
import { Text } from '../../components/text';
import { useAppSelector } from '../../store/hooks';
import { selectConfig } from '../../store/session/me';

export function WaitingList(): ReactElement {
  const { t } = useTranslation('signIn');
  const email = useAppSelector((state) => selectConfig(state)?.contactEmail);

  return (
    <EmptyState icon="globe" title={t('waitingList.title')} message={t('waitingList.message')}>
      {email && (
        <Text selectable centred>
          {t('waitingList.join', { email })}
        </Text>
      )}
    </EmptyState>
  );
}
