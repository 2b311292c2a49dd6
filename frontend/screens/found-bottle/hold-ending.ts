import { HOLD_MINUTES } from '@bottle/protocol/limits';
import type { Me } from '@bottle/protocol/me';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/icon';

const ICONS = {
  returned: 'corner-up-left',
  lapsed: 'clock',
  expired: 'sunset',
  unavailable: 'wind',
  /** The finder's own bottle was opened meanwhile. */
  busy: 'message-circle',
  /** The time ran out, and the server can't be asked how. */
  timeUp: 'clock',
} as const;

export type HoldEnding = keyof typeof ICONS;

/** How the latest hold ended, unless it led to a conversation or a report. */
export function endingOf({ endedHold, activeConversationId }: Me): HoldEnding | null {
  const outcome = endedHold?.outcome;
  if (!outcome || outcome === 'opened' || outcome === 'reported') return null;
  return outcome === 'unavailable' && activeConversationId ? 'busy' : outcome;
}

/** What happened, and what became of the pickup. */
export function useEndingWords(ending: HoldEnding): {
  icon: IconName;
  title: string;
  message: string;
} {
  const { t } = useTranslation('ocean');
  return {
    icon: ICONS[ending],
    title: t(`ended.${ending}.title`),
    message: t(`ended.${ending}.message`, { minutes: HOLD_MINUTES }),
  };
}
