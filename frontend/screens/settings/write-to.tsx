import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Row } from '../../components/row';

/** The operator's address. It is spelled out, since a phone may have no mail app to open. */
export function WriteTo({ address }: { address: string | null | undefined }): ReactElement {
  const { t } = useTranslation('settings');
  if (!address) return <Notice message={t('noAddress')} />;
  return (
    <Card rows>
      <Row
        role="link"
        icon="mail"
        label={address}
        right={null}
        onPress={() => void Linking.openURL(`mailto:${address}`).catch(console.warn)}
      />
    </Card>
  );
}
