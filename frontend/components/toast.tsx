import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { toastHidden } from '../store/toast';
import { PINNED_TEXT_SCALE } from '../theme/large-text';
import { FORCED_OUTLINE, RADIUS, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { Text } from './text';

const MINIMUM_MS = 4000;
const READING_MS_PER_CHARACTER = 70;

/** Shows the store's latest toast. Mounted once, at the root. */
export function Toast(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = Math.max(MINIMUM_MS, toast.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => dispatch(toastHidden()), duration);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return (
    <SafeAreaView role="status" edges={['top']} style={styles.stage}>
      {toast && (
        <View style={styles.toast}>
          <Text
            variant="small"
            bold
            centred
            colour="ground"
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          >
            {toast.message}
          </Text>
        </View>
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  stage: {
    position: 'absolute',
    top: SPACE.s,
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...FORCED_OUTLINE,
    maxWidth: 420,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: colours.text,
  },
}));
