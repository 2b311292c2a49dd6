import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bottleThatWouldDrift } from '../chat/summary';
import { selectSummary } from '../store/conversation/queries';
import { useAppSelector, useServerClock } from '../store/hooks';
import { Choice } from './choice';

interface KeepOutChoiceProps {
  conversationId: string;
  /** The id of the bottle to keep out, once that is chosen. */
  value: string | null;
  onChange: (bottleId: string | null) => void;
}

/** Tells an author that closing the conversation sends their bottle out again, unless they say no. */
export function KeepOutChoice({
  conversationId,
  value,
  onChange,
}: KeepOutChoiceProps): ReactElement | null {
  const { t } = useTranslation('conversation');
  const clock = useServerClock();
  const summary = useAppSelector((state) => selectSummary(state, conversationId));
  const bottleId = summary && bottleThatWouldDrift(summary, clock.now());
  if (!bottleId && !value) return null;

  return (
    <Choice
      role="checkbox"
      label={t('keepOut.label')}
      detail={t(value ? 'keepOut.on' : 'keepOut.off')}
      checked={value !== null}
      // The server has it, and there is no way back.
      disabled={!bottleId}
      onPress={() => onChange(value ? null : bottleId)}
    />
  );
}
