import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmWindow } from '../../components/confirm-window';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useAddressQuery, useSignOutOthersMutation } from '../../store/account/address';
import { usePasskeysQuery } from '../../store/account/passkeys';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';
import { Section } from '../settings/section';
import { PasskeysSection } from './passkeys-section';
import { SignInAgain } from './sign-in-again';

/** Another device may have changed either since the screen was last open. */
const FRESH = { refetchOnMountOrArgChange: true };

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const address = useAddressQuery(undefined, FRESH);
  const passkeys = usePasskeysQuery(undefined, FRESH);
  const [signingOut, setSigningOut] = useState(false);
  const [signingIn, setSigningIn] = useState(false);
  const header = <TopBar title={t('title')} onBack={navigation.goBack} />;

  const current = address.data;
  if (!current || !passkeys.data) {
    const failure = failureOf(address.error ?? passkeys.error);
    const retry = (): void => [address, passkeys].forEach((query) => void query.refetch());
    return (
      <Screen header={header}>
        {failure ? <ErrorState failure={failure} onRetry={retry} /> : <LoadingState />}
      </Screen>
    );
  }

  if (signingIn) {
    const close = (): void => setSigningIn(false);
    return <SignInAgain email={current} onDone={async () => close()} onBack={close} />;
  }

  return (
    <Screen header={header}>
      <Section title={t('address.title')}>
        <Row icon="mail" label={current} />
        <Row
          divided
          icon="edit-2"
          label={t('address.change')}
          onPress={() => navigation.navigate('ChangeAddress', { current })}
        />
      </Section>

      <PasskeysSection passkeys={passkeys.data} onSignInNeeded={() => setSigningIn(true)} />

      <Section
        title={t('devices.title')}
        below={
          <Text variant="small" colour="hint">
            {t('devices.lost')}
          </Text>
        }
      >
        <Row
          icon="log-out"
          label={t('devices.signOut')}
          right={null}
          onPress={() => setSigningOut(true)}
        />
      </Section>
      {signingOut && <SignOutOthersWindow onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}

function SignOutOthersWindow({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [signOutOthers, { isLoading, error }] = useSignOutOthersMutation();

  async function signOut(): Promise<void> {
    if ((await signOutOthers()).error) return;
    onClose();
    dispatch(toastShown(t('devices.done')));
  }

  return (
    <ConfirmWindow
      title={t('devices.question')}
      message={t('devices.message')}
      confirmLabel={t('devices.confirm')}
      busy={isLoading}
      error={failureOf(error)}
      onConfirm={() => void signOut()}
      onClose={onClose}
    />
  );
}
