import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/icon-button';
import { Text } from '../../../components/text';
import { useBackHandler } from '../../../components/use-back-handler';
import { Fade } from '../../../sea/fade';
import { COLUMN_WIDTH, SPACE } from '../../../theme/measures';
import { SEA_SHADE } from '../../../theme/sea-colours';
import { themedStyles } from '../../../theme/theme';
import { useModal } from './use-modal';

const SLIDE = { duration: 280 };

interface SheetProps {
  title: string;
  /** At ordinary text size, and if the window has room. */
  height: number;
  hidden: boolean;
  children: ReactNode;
  onOpened: () => void;
  onClose: () => void;
}

/** A modal bottom sheet that is open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, height, hidden, children, onOpened, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const root = useRef<View>(null);
  const sheet = useRef<BottomSheet>(null);

  const room = window.height - insets.top - SPACE.s;
  const fitted = Math.min(room, height * Math.max(1, window.fontScale) + insets.bottom);
  const snapPoints = useMemo(() => [fitted], [fitted]);

  const dismiss = useCallback(() => {
    Keyboard.dismiss();
    sheet.current?.close();
  }, []);
  useModal(root, dismiss);
  useBackHandler(true, dismiss);

  return (
    <Fade
      ref={root}
      hidden={hidden}
      role="dialog"
      aria-modal={!hidden}
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheet}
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
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.l }]}>
          <View style={styles.heading}>
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t('close')} colour="hint" onPress={dismiss} />
          </View>
          {children}
        </View>
      </BottomSheet>
    </Fade>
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
  content: { flex: 1, paddingHorizontal: SPACE.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.m },
  title: { flex: 1 },
}));
