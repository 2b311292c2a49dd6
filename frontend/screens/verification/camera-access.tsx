import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState, LoadingState } from '../../components/states';
import { Text } from '../../components/text';
import { Page } from './page';
import { SettingsButton } from './settings-button';

interface CameraAccessProps {
  children: ReactElement;
  onBack: () => void;
}

/** Shows its children once the camera may be used. There is no way past a refusal. */
export function CameraAccess({ children, onBack }: CameraAccessProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const [permission, request, check] = useCameraPermissions({ get: false });
  // A browser without `navigator.permissions` can't say. It can still be asked for the camera.
  const [checkFailed, setCheckFailed] = useState(false);
  const granted = permission?.granted;

  useEffect(() => {
    if (granted) return;
    const tryCheck = (): void => void check().catch(() => setCheckFailed(true));
    tryCheck();
    // Coming back from the system's settings raises no event of its own.
    const watch = AppState.addEventListener('change', (state) => state === 'active' && tryCheck());
    return () => watch.remove();
  }, [granted, check]);

  // Some browsers inside other apps have no camera API.
  if (Platform.OS === 'web' && !navigator.mediaDevices?.getUserMedia) {
    return (
      <Page onBack={onBack}>
        <EmptyState icon="camera-off" title={t('noCamera.title')} message={t('noCamera.message')}>
          <Text selectable bold centred>
            {location.origin}
          </Text>
        </EmptyState>
      </Page>
    );
  }
  if (granted) return children;
  if (!permission && !checkFailed) {
    return (
      <Page onBack={onBack}>
        <LoadingState />
      </Page>
    );
  }
  if (!permission || permission.status === 'undetermined') {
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
