import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState, LoadingState } from '../../components/states';
import { Page } from './page';
import { SettingsButton } from './settings-button';

interface CameraAccessProps {
  children: ReactElement;
  onBack: () => void;
}

/** Shows its children once the camera may be used. There is no way past a refusal. */
export function CameraAccess({ children, onBack }: CameraAccessProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const [permission, request, recheck] = useCameraPermissions();
  const granted = permission?.granted;

  // Coming back from the system's settings raises no event of its own.
  useEffect(() => {
    if (granted) return;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recheck();
    });
    return () => watch.remove();
  }, [granted, recheck]);

  if (granted) return children;
  if (!permission) {
    return (
      <Page onBack={onBack}>
        <LoadingState />
      </Page>
    );
  }
  if (permission.status === 'undetermined') {
    return (
      <Page
        onBack={onBack}
        actions={<Button label={t('camera.open')} onPress={() => void request()} />}
      >
        <EmptyState icon="camera" title={t('camera.title')} message={t('camera.message')} />
      </Page>
    );
  }
  return (
    <Page
      onBack={onBack}
      actions={
        <>
          <SettingsButton />
          {permission.canAskAgain && (
            <Button variant="outline" label={t('common:retry')} onPress={() => void request()} />
          )}
        </>
      }
    >
      <EmptyState icon="camera-off" title={t('denied.title')} message={t('denied.message')} />
    </Page>
  );
}
