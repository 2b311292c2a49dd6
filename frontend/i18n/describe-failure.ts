import type { Failure } from '../api/failure';
import { i18n } from './i18n';

/** One message for a failure, in the member's language, as precise as its details allow. */
export function describeFailure({ code, rule, contact, retryAfterSeconds }: Failure): string {
  if (rule) return i18n.t(`rules.${rule}`);
  if (contact) return i18n.t(`contact.${contact}`);

  const message = i18n.t(`errors.${code}`);
  return retryAfterSeconds ? `${message} ${describeWait(retryAfterSeconds)}` : message;
}

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.ceil(minutes / 60);
  if (seconds < 60) return i18n.t('wait.seconds', { count: Math.ceil(seconds) });
  if (minutes < 90) return i18n.t('wait.minutes', { count: minutes });
  if (hours < 36) return i18n.t('wait.hours', { count: hours });
  return i18n.t('wait.days', { count: Math.ceil(hours / 24) });
}
