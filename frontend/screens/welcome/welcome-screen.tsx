import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { SPACE, TOUCH_TARGET } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { SampleBottle, Steps } from './pitch';
import { SamplePicker } from './sample-picker';
import { useAwaitedCode } from './use-awaited-code';

/** `scripts/welcome/` draws this screen as plain HTML too. A browser test keeps the two aligned. */
export function WelcomeScreen({ navigation, route }: ScreenProps<'Welcome'>): ReactElement | null {
  const { t } = useTranslation('welcome');
  const { colours } = useTheme();
  const focused = useIsFocused();
  const isLocal = useAppSelector(selectIsLocal);
  const [picking, setPicking] = useState(false);
  useAwaitedCode(navigation);

  // A screen that opened on top of this one shouldn't wait for it to be drawn.
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  if (!seen) return null;

  const waiting = route.params?.waiting ?? false;
  const intents = waiting ? (['return', 'create'] as const) : (['create', 'return'] as const);

  return (
    <Screen
      backdrop={<Sea variant="welcome" resting={!focused} />}
      header={
        <TopBar>
          <Wordmark color={colours.white} />
        </TopBar>
      }
      footer={
        <>
          {intents.map((intent, index) => (
            <Button
              key={intent}
              variant={index === 0 ? 'white' : 'black'}
              label={t(intent === 'create' ? 'createAccount' : 'signIn')}
              onPress={() => navigation.navigate('SignIn', { intent })}
            />
          ))}
          <Text variant="caption" centred colour="white" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
            {t('audience')}
          </Text>
        </>
      }
      style={styles.content}
    >
      {focused && <StatusBar style="light" />}
      <View style={styles.heading}>
        <Text role="heading" variant="headline" centred colour="white">
          {t(waiting ? 'waiting.headline' : 'headline')}
        </Text>
        <Text centred colour="white">
          {t(waiting ? 'waiting.tagline' : 'tagline')}
        </Text>
      </View>
      <Steps />
      <Text variant="small" centred colour="white">
        {t('joining')}
      </Text>
      <View>
        <SampleBottle />
        {/* Its room is kept, so that nothing moves when the server says which mode it is in. */}
        <View style={styles.samples}>
          {isLocal && (
            <LinkButton colour="white" label={t('samples.open')} onPress={() => setPicking(true)} />
          )}
        </View>
      </View>
      {picking && <SamplePicker onClose={() => setPicking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-around', paddingVertical: 0 },
  heading: { gap: SPACE.s },
  samples: { minHeight: TOUCH_TARGET },
});
