import { HELP_LINES } from '@bottle/protocol/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { RADIUS, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { LinkButton } from './link-button';
import { Text } from './text';

/** Where to get help, for a member who has written of ending their life. */
export function HelpLines(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().help}>
      <Text aria-live="polite" variant="small">
        {t('help.message')}
      </Text>
      {(['CH', 'FR'] as const).map((country) => (
        <LinkButton
          key={country}
          centred={false}
          label={t(`help.${country}`, { number: HELP_LINES[country] })}
          // The number stays on screen for a device that can't call.
          onPress={() => void Linking.openURL(`tel:${HELP_LINES[country]}`).catch(() => undefined)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  help: {
    paddingHorizontal: SPACE.m,
    paddingTop: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: colours.tint,
  },
}));
