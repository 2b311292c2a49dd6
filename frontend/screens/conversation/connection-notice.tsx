import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { useAppSelector } from '../../store/hooks';
import { selectIsConnected } from '../../store/session';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

/** Most drops mend themselves sooner than this, and aren't worth a word. */
const PATIENCE_MS = 2_000;

export function ConnectionNotice(): ReactElement | null {
  return useAppSelector(selectIsConnected) ? null : <Outage />;
}

function Outage(): ReactElement | null {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const [lasting, setLasting] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!lasting) return null;
  return (
    <Text
      role="alert"
      variant="caption"
      centred
      maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      style={styles.strip}
    >
      {t('noConnection')}
    </Text>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, backgroundColor: colours.field },
}));
