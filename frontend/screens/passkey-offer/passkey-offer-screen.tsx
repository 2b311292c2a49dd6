import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { useAppDispatch, useRequest } from '../../store/hooks';
import { passkeyOfferClosed } from '../../store/session';
import { addPasskey } from '../../store/sign-in';

export function PasskeyOfferScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const dispatch = useAppDispatch();
  const { run, busy, failure, value: added } = useRequest(addPasskey);

  return (
    <Screen
      footer={
        <>
          <ErrorText
            centred
            error={failure ?? (added === false && !busy ? t('offer.unmade') : null)}
          />
          <Button label={t('offer.accept')} busy={busy} onPress={() => void run()} />
          <LinkButton label={t('offer.decline')} onPress={() => dispatch(passkeyOfferClosed())} />
        </>
      }
    >
      <EmptyState icon="key" title={t('offer.title')} message={t('offer.message')} />
    </Screen>
  );
}
