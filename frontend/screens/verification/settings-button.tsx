import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/button';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation('verification');
  return <Button label={t('denied.settings')} onPress={() => void Linking.openSettings()} />;
}
