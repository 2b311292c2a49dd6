import { readEmail } from '@bottle/protocol/credentials';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Field } from '../../components/field';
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
import { toastShown } from '../../store/toast';
import { LegalLinks } from './legal-links';
import { PasskeyButton } from './passkey-button';
import { WaitingList } from './waiting-list';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { intent } = route.params;
  const dispatch = useAppDispatch();
  const config = useAppSelector(selectConfig);
  const { data: inCountry } = useInCountryQuery(config ?? skipToken);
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
    const { data: sent } = await requestCode({ email, config });
    if (!sent) return;
    navigation.navigate('SignInCode', { email, codeToken: sent.token });
    if (sent.delayed) dispatch(toastShown(t('code.delayed')));
  }

  const header = <TopBar onBack={navigation.goBack} />;

  if (inCountry === false || failure?.code === 'country_unavailable') {
    return (
      <Screen header={header} footer={passkeyFirst && <PasskeyButton />}>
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
      <Field
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        value={typed}
        error={malformed ? t('email.malformed') : unsent}
        autoFocus={!passkeyFirst}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          setTyped(text);
          setMalformed(false);
          if (failure) sending.reset();
        }}
        onSubmitEditing={() => void send()}
      />
      {/* Either way in makes an account for a new address, and nothing may tell which are new. */}
      <LegalLinks />
    </Screen>
  );
}
