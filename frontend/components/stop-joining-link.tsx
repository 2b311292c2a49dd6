import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import { signOut } from '../store/session/slice';
import { DeleteAccountWindow } from './delete-account-window';
import { LinkButton } from './link-button';
import { MenuWindow } from './menu-window';

/** Offers to sign out or to delete the account during onboarding, which has no Settings. */
export function StopJoiningLink(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'menu' | 'delete' | null>(null);
  const close = (): void => setOpen(null);

  return (
    <>
      <LinkButton label={t('stopJoining.label')} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <MenuWindow
          title={t('stopJoining.label')}
          onClose={close}
          items={[
            {
              icon: 'log-out',
              label: t('common:signOut'),
              detail: t('stopJoining.later'),
              onPress: () => void dispatch(signOut()),
            },
            {
              icon: 'trash-2',
              label: t('deletion.label'),
              danger: true,
              onPress: () => setOpen('delete'),
            },
          ]}
        />
      )}
      {open === 'delete' && <DeleteAccountWindow joining onClose={close} />}
    </>
  );
}
