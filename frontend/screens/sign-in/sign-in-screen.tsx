import { readEmail } from '@bottle/protocol/credentials';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { LinkButton } from '../../components/link-button';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import { passkeysAvailable } from '../../passkeys/available';
import type { ScreenProps } from '../../routes/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectConfig } from '../../store/session/me';
import { failureOf } from '../../store/server';
import { useInCountryQuery, useRequestCodeMutation } from '../../store/account/sign-in';
import { readCodeToken } from '../../store/account/sign-in-code';
import { toastShown } from '../../store/toast';
import { EmailField } from './email-field';
import { LegalLinks } from './legal-links';
import { PasskeyButton } from './passkey-button';
import { WaitingList } from './waiting-list';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['signIn', 'welcome']);
  const { intent } = route.params;
  const dispatch = useAppDispatch();
  const config = useAppSelector(selectConfig);
  const { data: inCountry } = useInCountryQuery(undefined, { skip: !config });
  const [requestCode, sending] = useRequestCodeMutation();
  const [typed, setTyped] = useState('');
  const [malformed, setMalformed] = useState(false);
  const passkeyFirst = intent === 'return' && passkeysAvailable();

  const failure = failureOf(sending.error);
  const unsent = failure?.code === 'invalid' ? t('email.refused') : failure;

  async function send(): Promise<void> {
    const email = readEmail(typed);
    setMalformed(email === null);
    if (email === null || sending.isLoading) return;
    const { data: sent, error } = await requestCode({ email, intent });
    // When no more codes may be sent, those that already have been are still good.
    const earlier = error?.code === 'rate_limited' && (await dispatch(readCodeToken(email)));
    const codeToken = sent?.token ?? earlier;
    if (!codeToken) return;

    sending.reset();
    navigation.navigate('SignInCode', { email, intent, codeToken });
    if (sent?.delayed) dispatch(toastShown(t('code.delayed')));
    if (earlier) dispatch(toastShown(t('code.tooMany')));
  }

  const header = <TopBar onBack={navigation.goBack} />;

  // A member signs in from anywhere.
  if (intent === 'create' && (inCountry === false || failure?.code === 'country_unavailable')) {
    const signIn = (): void => {
      sending.reset();
      navigation.setParams({ intent: 'return' });
    };
    return (
      <Screen
        header={header}
        footer={<LinkButton label={t('waitingList.member')} onPress={signIn} />}
      >
        <WaitingList />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('email.send')}
          variant={passkeyFirst && typed === '' ? 'outline' : 'brand'}
          busy={sending.isLoading}
          onPress={() => void send()}
        />
      }
    >
      <Question title={t(`${intent}.title`)} message={t(`${intent}.message`)} />
      {passkeyFirst && (
        <>
          <PasskeyButton />
          <Text variant="small" centred colour="hint">
            {t('passkey.or')}
          </Text>
        </>
      )}
      <EmailField
        label={t('email.label')}
        value={typed}
        error={malformed ? t('email.malformed') : unsent}
        autoFocus={!passkeyFirst}
        onChangeText={(text) => {
          setTyped(text);
          setMalformed(false);
          if (failure) sending.reset();
        }}
        onSubmitEditing={() => void send()}
      />
      {intent === 'create' && (
        <Text variant="small" colour="hint">
          {t('welcome:joining')}
        </Text>
      )}
      {/* Signing in can lead to a new account too. */}
      <LegalLinks />
    </Screen>
  );
}
