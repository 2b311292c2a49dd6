import { readEmail } from '@bottle/protocol/credentials';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Field } from '../../components/field';
import { Question } from '../../components/question';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import { passkeysAvailable } from '../../passkeys/available';
import type { ScreenProps } from '../../routes/routes';
import { useRequest } from '../../store/hooks';
import { checkCountry, requestCode } from '../../store/sign-in';
import { LegalLinks } from './legal-links';
import { PasskeyButton } from './passkey-button';
import { WaitingList } from './waiting-list';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('signIn');
  const { intent } = route.params;
  const { run: check, value: inCountry } = useRequest(checkCountry);
  const sending = useRequest(requestCode);
  const [typed, setTyped] = useState('');
  const [malformed, setMalformed] = useState(false);
  const passkeyFirst = intent === 'return' && passkeysAvailable();

  useEffect(() => void check(), [check]);

  async function send(): Promise<void> {
    const email = readEmail(typed);
    setMalformed(email === null);
    if (email === null || sending.busy) return;
    const sent = await sending.run(email);
    if (sent.ok) navigation.navigate('SignInCode', { email, codeToken: sent.value });
  }

  const header = <TopBar onBack={navigation.goBack} />;

  if (inCountry === false || sending.failure?.code === 'country_unavailable') {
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
          busy={sending.busy}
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
        error={
          malformed || sending.failure?.code === 'invalid' ? t('email.malformed') : sending.failure
        }
        autoFocus={!passkeyFirst}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          setTyped(text);
          setMalformed(false);
          sending.clearFailure();
        }}
        onSubmitEditing={() => void send()}
      />
      {intent === 'create' && <LegalLinks />}
    </Screen>
  );
}
