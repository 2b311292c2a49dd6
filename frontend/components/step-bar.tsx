import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FORCED_OUTLINE, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { TopBar } from './top-bar';

interface StepBarProps {
  /** From 1. */
  step: number;
  count: number;
  onBack?: () => void;
}

/** A top bar that shows how far along a short sequence is. */
export function StepBar({ step, count, onBack }: StepBarProps): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  return (
    <TopBar onBack={onBack}>
      <View
        accessible
        role="progressbar"
        aria-label={t('progress', { step, total: count })}
        aria-valuenow={step}
        aria-valuemin={0}
        aria-valuemax={count}
        style={styles.track}
      >
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && styles.reached]} />
        ))}
      </View>
    </TopBar>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: { flexDirection: 'row', gap: SPACE.xs, width: 168 },
  segment: {
    ...FORCED_OUTLINE,
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: colours.line,
  },
  reached: { borderTopWidth: 5, backgroundColor: colours.accent },
}));
