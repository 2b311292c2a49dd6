import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/icon-button';
import { TapShield } from '../../../components/tap-shield';
import { Text } from '../../../components/text';
import { useBackHandler } from '../../../components/use-back-handler';
import { Fade } from '../../../sea/fade';
import { SPACE } from '../../../theme/measures';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';
import { useModal } from './use-modal';

interface SheetProps extends Omit<SheetFrameProps, 'ref'> {
  title: string;
  hidden: boolean;
}

/** A modal bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, hidden, children, ...frame }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const root = useRef<View>(null);
  const sheet = useRef<BottomSheet>(null);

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
      <SheetFrame {...frame} ref={sheet}>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.l }]}>
          <View style={styles.heading}>
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t('close')} colour="hint" onPress={dismiss} />
          </View>
          <TapShield>{children}</TapShield>
        </View>
      </SheetFrame>
    </Fade>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACE.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.m },
  title: { flex: 1 },
});
