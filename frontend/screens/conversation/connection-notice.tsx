import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { useAppSelector } from '../../store/hooks';
import { selectIsConnected, selectSocketIsBlocked } from '../../store/session/slice';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

/** Most drops mend themselves sooner than this, and aren't worth a word. */
const PATIENCE_MS = 2_000;

/** During an outage it takes its children's place: there is room for one notice above the list. */
export function ConnectionNotice({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectIsConnected) ? children : <Outage>{children}</Outage>;
}

function Outage({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const blocked = useAppSelector(selectSocketIsBlocked);
  const [lasting, setLasting] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!lasting) return children;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      centred
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      style={styles.strip}
    >
      {t(blocked ? 'socketBlocked' : 'noConnection')}
    </Text>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, backgroundColor: colours.field },
}));
