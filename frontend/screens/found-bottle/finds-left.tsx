import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { useAppSelector } from '../../store/hooks';
import { selectQuota } from '../../store/session/me';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';

/** From here on, the member is warned that the day's finds are running out. */
export const FEW_FINDS = 5;

/** Warns, before a bottle is thrown back, that few others can follow it today. */
export function FindsLeft(): ReactElement | null {
  const { t } = useTranslation('ocean');
  const count = useAppSelector((state) => selectQuota(state)?.findsLeft ?? Infinity);
  if (count > FEW_FINDS) return null;

  return (
    <Text variant="small" bold centred colour="white" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
      {count === 0 ? t('limit.lastFind') : t('limit.findsLeft', { count })}
    </Text>
  );
}
