import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { useAppDispatch } from '../../store/hooks';
import { useAddPasskeyMutation } from '../../store/account/passkeys';
import { failureOf } from '../../store/server';
import { passkeyOfferClosed } from '../../store/session/slice';
import { toastShown } from '../../store/toast';

export function PasskeyOfferScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const dispatch = useAppDispatch();
  const [addPasskey, { isLoading, error, data }] = useAddPasskeyMutation();
  const unmade = data === 'dismissed' || data === 'failed' ? t(`passkey.${data}`) : null;

  async function add(): Promise<void> {
    const { data: outcome, error: refusal } = await addPasskey();
    // The sign-in is too long ago by now. Settings can ask for another, and add a passkey then.
    if (failureOf(refusal)?.code === 'sign_in_again') return void dispatch(passkeyOfferClosed());
    if (outcome !== 'saved' && outcome !== 'exists') return;
    dispatch(passkeyOfferClosed());
    dispatch(toastShown(t(`passkey.${outcome}`)));
  }

  return (
    <Screen
      footer={
        <>
          <ErrorText centred error={failureOf(error) ?? unmade} />
          <Button label={t('offer.accept')} busy={isLoading} onPress={() => void add()} />
          <LinkButton label={t('offer.decline')} onPress={() => dispatch(passkeyOfferClosed())} />
        </>
      }
    >
      <EmptyState icon="key" title={t('offer.title')} message={t('offer.message')} />
    </Screen>
  );
}
