import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import { signOut } from '../store/session';
import { LinkButton } from './link-button';

/** The way out of a screen that has no tabs and no way back. */
export function SignOutLink(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return <LinkButton label={t('signOut')} onPress={() => void dispatch(signOut())} />;
}
