import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColourName } from '../theme/colours';
import { BAR_TEXT_SCALE } from '../theme/large-text';
import { CONTROL_HEIGHT, SPACE, TOUCH_TARGET } from '../theme/measures';
import { Column } from './column';
import { IconButton } from './icon-button';
import { Text } from './text';

interface TopBarProps {
  title?: string;
  subtitle?: string;
  /** Takes the title's place, as the wordmark does. */
  children?: ReactNode;
  onBack?: () => void;
  /** One icon button. */
  right?: ReactNode;
  colour?: ColourName;
}

export function TopBar({
  title,
  subtitle,
  children,
  onBack,
  right,
  colour,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="arrow-left" label={t('back')} colour={colour} onPress={onBack} />
        )}
      </View>
      <View style={styles.middle}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="title"
            centred
            colour={colour}
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            centred
            colour={colour ?? 'hint'}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.side}>{right}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT + SPACE.s,
    paddingHorizontal: SPACE.s,
  },
  side: { width: TOUCH_TARGET },
  middle: { flex: 1, alignItems: 'center' },
});
