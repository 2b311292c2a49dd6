import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectHistoryCount, selectWaitingCount } from '../store/conversation/waiting';
import { useAppSelector } from '../store/hooks';

/** Counts what waits in the browser's tab. It names nobody, since browsers keep titles in their history. */
export function PageTitle(): null {
  const { t } = useTranslation();
  const waiting = useAppSelector((state) => selectWaitingCount(state) + selectHistoryCount(state));
  useEffect(() => {
    document.title = waiting > 0 ? t('waitingTitle', { waiting }) : t('appName');
  }, [t, waiting]);
  return null;
}
