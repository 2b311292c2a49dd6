import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';
import { StopJoiningLink } from '../../components/stop-joining-link';
import { TopBar } from '../../components/top-bar';

interface PageProps {
  children: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
}

/** What every state of the face check shares, apart from the camera itself. */
export function Page({ children, actions, onBack }: PageProps): ReactElement {
  const { t } = useTranslation('verification');
  return (
    <Screen
      header={<TopBar title={t('title')} onBack={onBack} />}
      footer={
        <>
          {actions}
          <StopJoiningLink />
        </>
      }
    >
      {children}
    </Screen>
  );
}
