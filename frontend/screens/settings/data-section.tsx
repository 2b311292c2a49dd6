import { MESSAGES_KEPT_DAYS, STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmWindow } from '../../components/confirm-window';
import { ErrorText } from '../../components/error-text';
import { Row } from '../../components/row';
import { useRequest } from '../../store/hooks';
import { deleteAccount, exportData } from '../../store/privacy';
import { Section } from './section';
import { TaskRow } from './task-row';

/** Export and deletion, which stay open to a member who is suspended or banned. */
export function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const exporting = useRequest(exportData);
  const deleting = useRequest(deleteAccount);
  const [confirming, setConfirming] = useState(false);

  return (
    <Section title={t('sections.data')} below={<ErrorText error={exporting.failure} />}>
      <TaskRow
        icon="download"
        label={t('export')}
        busy={exporting.busy}
        onPress={() => void exporting.run()}
      />
      <Row
        divided
        danger
        icon="trash-2"
        label={t('deletion.label')}
        right={null}
        onPress={() => {
          deleting.clearFailure();
          setConfirming(true);
        }}
      />
      {confirming && (
        <ConfirmWindow
          danger
          title={t('deletion.title')}
          message={t('deletion.message', {
            messageDays: MESSAGES_KEPT_DAYS,
            standingDays: STANDING_KEPT_DAYS,
          })}
          confirmLabel={t('deletion.confirm')}
          busy={deleting.busy}
          error={deleting.failure}
          onConfirm={() => void deleting.run()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Section>
  );
}
