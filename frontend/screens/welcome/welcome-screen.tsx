import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/button';
import { LinkButton } from '../../components/link-button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import { Wordmark } from '../../components/wordmark';
import type { ScreenProps } from '../../routes/routes';
import { Sea } from '../../sea/sea';
import { useAppSelector } from '../../store/hooks';
import { selectIsLocal } from '../../store/session/me';
import { useLargeText } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { SamplePicker } from './sample-picker';
import { useAwaitedCode } from './use-awaited-code';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('welcome');
  const { colours } = useTheme();
  const { height } = useWindowDimensions();
  const large = useLargeText();
  const focused = useIsFocused();
  const isLocal = useAppSelector(selectIsLocal);
  const [picking, setPicking] = useState(false);
  useAwaitedCode(navigation);

  return (
    <Screen
      backdrop={
        // Large text reaches down over the waves and the bottle.
        large ? (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colours.brand }]} />
        ) : (
          <Sea variant="welcome" resting={!focused} />
        )
      }
      header={
        <TopBar>
          <Wordmark color={colours.white} />
        </TopBar>
      }
      style={styles.content}
    >
      {focused && <StatusBar style="light" />}
      <View style={[styles.pitch, { minHeight: height * SKY_SHARE }]}>
        <Text role="heading" variant="headline" centred colour="white">
          {t('headline')}
        </Text>
        <Text centred colour="white">
          {t('tagline')}
        </Text>
      </View>
      <View>
        <View style={styles.buttons}>
          <Button
            variant="white"
            label={t('createAccount')}
            onPress={() => navigation.navigate('SignIn', { intent: 'create' })}
          />
          <Button
            variant="black"
            label={t('signIn')}
            onPress={() => navigation.navigate('SignIn', { intent: 'return' })}
          />
        </View>
        {isLocal && (
          <LinkButton colour="white" label={t('samples.open')} onPress={() => setPicking(true)} />
        )}
        <Text variant="caption" centred colour="white" style={styles.audience}>
          {t('audience')}
        </Text>
      </View>
      {picking && <SamplePicker onClose={() => setPicking(false)} />}
    </Screen>
  );
}

/** The share of the window between the wordmark and the sea. */
const SKY_SHARE = 0.28;

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between' },
  pitch: { justifyContent: 'center', gap: SPACE.m },
  buttons: { gap: SPACE.m, marginBottom: SPACE.xs },
  audience: { marginVertical: SPACE.s },
});
