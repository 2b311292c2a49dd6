import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { cache } from '../../pictures/testing/device';
import { offline, refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aMember, settle } from '../../testing/test-app';
import { VerificationScreen } from './verification-screen';

const mockCamera = { before: 'granted', answer: 'granted', shots: 0, cache };

jest.mock('expo-file-system', () => jest.requireActual('../../pictures/testing/device').fileSystem);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../../pictures/testing/device').imageManipulator,
);
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle, useState } = jest.requireActual('react');
  return {
    useCameraPermissions() {
      const [status, setStatus] = useState(mockCamera.before);
      return [{ status, granted: status === 'granted' }, () => setStatus(mockCamera.answer)];
    },
    CameraView({ ref, onCameraReady }: { ref: unknown; onCameraReady(): void }) {
      useEffect(() => void onCameraReady(), [onCameraReady]);
      useImperativeHandle(ref, () => ({
        async takePictureAsync() {
          const uri = `shot${++mockCamera.shots}`;
          mockCamera.cache.add(uri);
          return { uri, width: 3000, height: 4000 };
        },
      }));
      return null;
    },
  };
});

const JOINING = { onboarding: 'verification', verification: 'none' } as const;
const PROMPTS = [
  'Turn to your left',
  'Look straight ahead',
  'Turn to your right',
  'Look straight ahead',
];

async function press(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

async function consent(routes = {}) {
  const app = await renderScreen(VerificationScreen, {
    me: JOINING,
    routes: { 'POST /me/verification': { steps: ['left', 'front', 'right', 'front'] }, ...routes },
  });
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await press('I agree to this use of my biometric data', 'checkbox');
  await press('Continue');
  return app;
}

async function followPrompts() {
  for (const prompt of PROMPTS) {
    expect(screen.getByText(prompt)).toBeVisible();
    await press('Take the picture');
  }
}

beforeEach(() => {
  Object.assign(mockCamera, { before: 'granted', answer: 'granted', shots: 0 });
  cache.clear();
});

test('sends one small frame a step, waits for the result and leaves no picture behind', async () => {
  mockCamera.before = 'undetermined';
  const { server } = await consent({ 'PUT /me/verification': undefined });
  await press('Open the camera');
  server.routes['GET /me'] = aMember({ ...JOINING, verification: 'pending' });
  await followPrompts();

  expect((server.callsTo('PUT /me/verification')[0]?.body as FormData).getAll('frames')).toEqual(
    [1, 2, 3, 4].map((shot) => `shot${shot}.height640.jpeg`),
  );
  expect(screen.getByText('Checking your pictures')).toBeVisible();
  expect(cache.size).toBe(0);

  server.routes['GET /me'] = aMember({ ...JOINING, retake: 'too_dark' });
  expect(await screen.findByText('It was too dark', {}, { timeout: 20_000 })).toBeVisible();
});

test('a member under review can sign out, or delete their account', async () => {
  const { sessions, server } = await renderScreen(VerificationScreen, {
    me: { ...JOINING, verification: 'review' },
    routes: { 'DELETE /me': offline },
  });
  const { id } = sessions.current();

  await press('Stop signing up');
  await press('Delete account');
  await press('Delete for good');
  expect(server.callsTo('DELETE /me')).toHaveLength(1);
  expect(screen.getByText('No connection')).toBeVisible();

  await press('Cancel');
  await press('Stop signing up');
  fireEvent.press(screen.getByText('Sign out'));
  await act(settle);
  expect(sessions.current().id).not.toBe(id);
});

test('a refused camera leads to the settings and no further', async () => {
  Object.assign(mockCamera, { before: 'undetermined', answer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await consent();
  await press('Open the camera');

  expect(screen.queryByRole('button', { name: 'Take the picture' })).toBeNull();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('frames that met no connection can be sent again, and refused ones are retaken', async () => {
  const { server } = await consent({ 'PUT /me/verification': offline });
  await followPrompts();
  expect(screen.getByText('No connection')).toBeVisible();

  server.routes['PUT /me/verification'] = refusal('invalid', { cause: 'no_steps' });
  await press('Send again');
  expect(mockCamera.shots).toBe(4);
  await press('Start again');
  expect(cache.size).toBe(0);
});

test.each([
  ['failed', 2, /2 tries left/, true],
  ['failed', 0, /was declined/, false],
  ['review', 0, /A moderator will take a look/, false],
] as const)('%s with %i left', async (verification, attemptsLeft, text, mayRetry) => {
  await renderScreen(VerificationScreen, {
    me: { ...JOINING, verification },
    routes: { 'GET /me/verification': { attemptsLeft } },
  });
  expect(screen.getByText(text)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' }) !== null).toBe(mayRetry);
});
