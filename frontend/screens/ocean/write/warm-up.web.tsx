import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectMe } from '../../../store/session/me';
import { SheetFrame } from './sheet-frame';
import { WriteForm } from './write-form';
import { FORM_HEIGHT } from './write-sheet';

const AFTER_FIRST_DRAW_MS = 300;
const UNSEEN = { position: 'absolute', inset: 0, visibility: 'hidden' } as ViewStyle;

/**
 * The first sheet costs twice as much as the next, because on the web its libraries run only as
 * they are used. So once the Ocean is drawn, one is opened out of sight.
 */
export function WarmUp(): ReactElement | null {
  const [opening, setOpening] = useState(false);
  const me = useAppSelector((state) => opening && selectMe(state));

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setOpening(true)), AFTER_FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!me) return null;
  return (
    <View aria-hidden style={UNSEEN}>
      <SheetFrame height={FORM_HEIGHT} onOpened={() => setOpening(false)}>
        <WriteForm me={me} focused={false} thrown={false} onThrow={() => {}} onPremium={null} />
      </SheetFrame>
    </View>
  );
}
