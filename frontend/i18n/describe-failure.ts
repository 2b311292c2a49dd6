import type { Failure } from '../errors/failure';
import { i18n } from './i18n';

/** One message for a failure, in the member's language, as precise as its details allow. */
export function describeFailure(failure: Failure): string {
  const { trustCost, retryAfterSeconds } = failure;
  const cause = describeCause(failure);
  if (trustCost) return `${cause} ${i18n.t('trustCost', { count: trustCost })}`;
  return retryAfterSeconds ? `${cause} ${describeWait(retryAfterSeconds)}` : cause;
}

function describeCause({ code, rule, contact }: Failure): string {
  if (rule) return i18n.t(`rules.${rule}`);
  return contact ? i18n.t(`contact.${contact}`) : i18n.t(`errors.${code}`);
}

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.ceil(minutes / 60);
  if (seconds < 60) return i18n.t('wait.seconds', { count: Math.ceil(seconds) });
  if (minutes < 90) return i18n.t('wait.minutes', { count: minutes });
  if (hours < 36) return i18n.t('wait.hours', { count: hours });
  return i18n.t('wait.days', { count: Math.ceil(hours / 24) });
}
