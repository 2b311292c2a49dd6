import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../components/icon';
import { COLUMN_WIDTH, SPACE } from '../../theme/measures';
import { useReducedMotion } from '../../theme/reduced-motion';
import { themedStyles } from '../../theme/theme';

interface SwipeToDeleteProps {
  children: ReactNode;
  /** True from the start of a swipe until the row is back in place. */
  swiping: boolean;
  onSwiping: (swiping: boolean) => void;
  onDelete: () => void;
}

const REACH = 96;
const RETURN_MS = 160;

/** One gesture a row: the library's `Swipeable` is too slow to mount by the screenful. */
export function SwipeToDelete({
  children,
  swiping,
  onSwiping,
  onDelete,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [shift] = useState(() => new Animated.Value(0));

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-SPACE.m)
        .onStart(() => onSwiping(true))
        .onUpdate(({ translationX }) => shift.setValue(Math.max(-REACH, Math.min(0, translationX))))
        .onEnd(({ translationX }, finished) => {
          if (finished && translationX < -REACH / 2) onDelete();
          Animated.timing(shift, {
            toValue: 0,
            duration: reducedMotion ? 0 : RETURN_MS,
            useNativeDriver: Platform.OS !== 'web',
            // With a mouse, a swipe ends in a click, which must still find it under way.
          }).start(() => setTimeout(() => onSwiping(false)));
        }),
    [onDelete, onSwiping, reducedMotion, shift],
  );

  return (
    <View style={styles.frame}>
      {swiping && (
        <View aria-hidden style={styles.underneath}>
          <Icon name="trash-2" colour="white" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.row, { transform: [{ translateX: shift }] }]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  frame: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.s,
    backgroundColor: colours.ground,
  },
  underneath: {
    ...StyleSheet.absoluteFill,
    left: 'auto',
    width: REACH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.dangerFill,
  },
}));
