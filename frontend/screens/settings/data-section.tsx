import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountWindow } from '../../components/delete-account-window';
import { ErrorText } from '../../components/error-text';
import { Row } from '../../components/row';
import { useExportDataMutation } from '../../store/account/privacy';
import { failureOf } from '../../store/server';
import { Section } from './section';
import { TaskRow } from './task-row';

/** Export and deletion, which stay open to a member who is suspended or banned. */
export function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [exportData, exporting] = useExportDataMutation();
  const [confirming, setConfirming] = useState(false);

  return (
    <Section title={t('sections.data')} below={<ErrorText error={failureOf(exporting.error)} />}>
      <TaskRow
        icon="download"
        label={t('export')}
        busy={exporting.isLoading}
        onPress={() => void exportData()}
      />
      <Row
        divided
        danger
        icon="trash-2"
        label={t('deletion.label')}
        right={null}
        onPress={() => setConfirming(true)}
      />
      {confirming && <DeleteAccountWindow onClose={() => setConfirming(false)} />}
    </Section>
  );
}
