import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE } from '../../../theme/measures';
import { SEA_SHADE } from '../../../theme/sea-colours';
import { themedStyles } from '../../../theme/theme';

const SLIDE = { duration: 240 };

export interface SheetFrameProps {
  ref?: Ref<BottomSheet>;
  /** At ordinary text size, and if the window has room. */
  height: number;
  children?: ReactNode;
  onOpened: () => void;
  onClose?: () => void;
}

/** The library's bottom sheet, in the theme. It slides up as it is mounted. */
export function SheetFrame({
  ref,
  height,
  children,
  onOpened,
  onClose,
}: SheetFrameProps): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const room = window.height - insets.top - SPACE.s;
  const fitted = Math.min(room, height * Math.max(1, window.fontScale) + insets.bottom);
  const snapPoints = useMemo(() => [fitted], [fitted]);

  return (
    <BottomSheet
      ref={ref}
      snapPoints={snapPoints}
      topInset={insets.top}
      animationConfigs={SLIDE}
      enableDynamicSizing={false}
      enablePanDownToClose
      // Dragging in the paper selects and scrolls text.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      // The library's default makes the whole sheet one slider, with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (window.width - COLUMN_WIDTH) / 2) }}
      onChange={(index) => index === 0 && onOpened()}
      onClose={onClose}
    >
      {children}
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.3}
      style={[props.style, { backgroundColor: SEA_SHADE }]}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  background: { backgroundColor: colours.card, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  handle: { alignItems: 'center', paddingTop: SPACE.s, paddingBottom: SPACE.xs },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: colours.hint, opacity: 0.4 },
}));
