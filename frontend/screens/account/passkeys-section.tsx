import type { OwnPasskey } from '@bottle/protocol/sign-in';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmWindow } from '../../components/confirm-window';
import { IconButton } from '../../components/icon-button';
import { Row } from '../../components/row';
import { describeFailure } from '../../i18n/describe-failure';
import { passkeysAvailable } from '../../passkeys/available';
import { useAddPasskeyMutation, useRemovePasskeyMutation } from '../../store/account/passkeys';
import { useAppDispatch } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';
import { Section } from '../settings/section';
import { TaskRow } from '../settings/task-row';

interface PasskeysProps {
  passkeys: OwnPasskey[];
  /** Adding a passkey takes a recent sign-in. */
  onSignInNeeded: () => void;
}

/** A passkey doesn't say which device holds it, so its dates are what tells one from another. */
export function PasskeysSection({ passkeys, onSignInNeeded }: PasskeysProps): ReactElement {
  const { t } = useTranslation('account');
  const [removing, setRemoving] = useState<string | null>(null);

  return (
    <Section title={t('passkeys.title')}>
      {passkeys.length === 0 && <Row icon="key" label={t('passkeys.none')} />}
      {passkeys.map(({ id, createdAt, lastUsedAt }, index) => (
        <Row
          key={id}
          divided={index > 0}
          icon="key"
          label={t('passkeys.name', { number: index + 1 })}
          detail={[
            t('passkeys.added', { date: new Date(createdAt) }),
            lastUsedAt ? t('passkeys.used', { date: new Date(lastUsedAt) }) : t('passkeys.unused'),
          ].join('\n')}
          right={
            <IconButton
              icon="trash-2"
              colour="danger"
              label={t('passkeys.remove', { number: index + 1 })}
              onPress={() => setRemoving(id)}
            />
          }
        />
      ))}
      {passkeysAvailable() && <AddRow onSignInNeeded={onSignInNeeded} />}
      {removing && <RemoveWindow id={removing} onClose={() => setRemoving(null)} />}
    </Section>
  );
}

function AddRow({ onSignInNeeded }: Pick<PasskeysProps, 'onSignInNeeded'>): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);
  const dispatch = useAppDispatch();
  const [addPasskey, { isLoading }] = useAddPasskeyMutation();

  async function add(): Promise<void> {
    const { data: outcome, error } = await addPasskey();
    const failure = failureOf(error);
    if (failure?.code === 'sign_in_again') return onSignInNeeded();
    if (failure) dispatch(toastShown(describeFailure(failure)));
    if (outcome) dispatch(toastShown(t(`signIn:passkey.${outcome}`)));
  }

  return (
    <TaskRow
      divided
      icon="plus"
      label={t('passkeys.add')}
      detail={t('passkeys.addDetail')}
      busy={isLoading}
      onPress={() => void add()}
    />
  );
}

function RemoveWindow({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const [removePasskey, { isLoading, error }] = useRemovePasskeyMutation();

  async function remove(): Promise<void> {
    const failure = failureOf((await removePasskey(id)).error);
    // Another device may have removed it already.
    if (!failure || failure.code === 'not_found') onClose();
  }

  return (
    <ConfirmWindow
      danger
      title={t('passkeys.removeTitle')}
      message={t('passkeys.removeMessage')}
      confirmLabel={t('passkeys.confirm')}
      busy={isLoading}
      error={failureOf(error)}
      onConfirm={() => void remove()}
      onClose={onClose}
    />
  );
}
