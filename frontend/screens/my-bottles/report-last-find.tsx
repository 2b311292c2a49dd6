import { REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/link-button';
import { ReportWindow } from '../../components/report-window';
import { useAppSelector, useServerClock } from '../../store/hooks';
import { selectMe } from '../../store/session/me';

/** The way to a report once the Ocean's notice is gone. An opened bottle is reported from its conversation. */
export function ReportLastFind(): ReactElement | null {
  const { t } = useTranslation('ocean');
  const [now] = useState(useServerClock().now);
  const hold = useAppSelector((state) => selectMe(state)?.endedHold);
  const [reporting, setReporting] = useState(false);

  if (!hold || hold.outcome === 'opened') return null;
  if (now > Date.parse(hold.foundAt) + REPORT_WINDOW_DAYS * 86_400_000) return null;

  const close = () => setReporting(false);
  return (
    <>
      <LinkButton label={t('found.reportLast')} colour="hint" onPress={() => setReporting(true)} />
      {reporting && (
        <ReportWindow target={{ bottleId: hold.bottleId }} onClose={close} onReported={close} />
      )}
    </>
  );
}
