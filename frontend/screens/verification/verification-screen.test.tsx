import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Linking } from 'react-native';
import { cachedFiles, watchUploads, writeToCache } from '../../pictures/testing/device';
import { offline, refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aMember, settle } from '../../testing/test-app';
import { VerificationScreen } from './verification-screen';

const UPRIGHT = { width: 3000, height: 4000 };
const CAMERA = {
  before: 'granted',
  answer: 'granted',
  shots: 0,
  size: UPRIGHT,
  inUse: false,
  exposure: Promise.resolve(),
};
const mockCamera = { ...CAMERA, writeToCache };
const mockCheck = async () => {};

jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../../pictures/testing/device').imageManipulator,
);
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle, useState } = jest.requireActual('react');
  return {
    useCameraPermissions() {
      const [status, setStatus] = useState(mockCamera.before);
      return [
        { status, granted: status === 'granted' },
        () => setStatus(mockCamera.answer),
        mockCheck,
      ];
    },
    CameraView({ ref, ...events }: { ref: unknown; onCameraReady(): void; onMountError(): void }) {
      // As in the library: the device is opened once, and the web says "ready" even after a failure.
      const [{ inUse, onCameraReady, onMountError }] = useState({ ...events, ...mockCamera });
      useEffect(() => {
        if (inUse) onMountError();
        onCameraReady();
      }, [inUse, onCameraReady, onMountError]);
      useImperativeHandle(ref, () => ({
        async takePictureAsync() {
          if (inUse) throw new Error('ERR_CAMERA_NOT_READY');
          await mockCamera.exposure;
          return {
            uri: mockCamera.writeToCache('Camera', `shot${++mockCamera.shots}`),
            ...mockCamera.size,
          };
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
  expect(screen.getByText(/A moderator may look .* if you seem under 23/)).toBeVisible();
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

beforeEach(() => void Object.assign(mockCamera, CAMERA));

test('sends one small frame a step, waits for the result and leaves no picture behind', async () => {
  mockCamera.before = 'undetermined';
  const { server } = await consent({ 'PUT /me/verification': undefined });
  const uploaded = watchUploads();
  await press('Open the camera');
  server.routes['GET /me'] = aMember({ ...JOINING, verification: 'pending' });
  await followPrompts();

  expect(uploaded()).toEqual([1, 2, 3, 4].map((shot) => `shot${shot}.height640.jpeg`));
  expect(screen.getByText('Checking your pictures')).toBeVisible();
  expect(cachedFiles()).toEqual([]);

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
  expect(cachedFiles()).toEqual([]);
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

test('frames whose answer is lost are not asked for again', async () => {
  const { server } = await consent({ 'PUT /me/verification': offline });
  server.routes['GET /me'] = aMember({ ...JOINING, verification: 'pending' });
  await followPrompts();

  expect(screen.getByText('Checking your pictures')).toBeVisible();
  expect(screen.queryByText('No connection')).toBeNull();
});

test('a camera that was in use is opened afresh by Try again', async () => {
  mockCamera.inUse = true;
  await consent();
  await press('Try again');
  expect(screen.getByText(/Close any other app/)).toBeVisible();

  mockCamera.inUse = false;
  await press('Try again');
  await press('Take the picture');
  expect(screen.getByText('Look straight ahead')).toBeVisible();
});

test('a shot that the camera turned sideways is taken again, and never sent', async () => {
  await consent({ 'PUT /me/verification': undefined });
  const uploaded = watchUploads();
  mockCamera.size = { width: 4000, height: 3000 };
  await press('Take the picture');
  expect(screen.getByText(/Hold it upright/)).toBeVisible();

  mockCamera.size = UPRIGHT;
  await followPrompts();
  expect(uploaded()).toEqual([2, 3, 4, 5].map((shot) => `shot${shot}.height640.jpeg`));
});

test('a shot that lands after the member went back is not left in the cache', async () => {
  await consent();
  let expose = () => {};
  mockCamera.exposure = new Promise((resolve) => (expose = resolve));
  await press('Take the picture');
  await press('Back');
  expose();
  await act(settle);

  expect(mockCamera.shots).toBe(1);
  expect(cachedFiles()).toEqual([]);
});

test('each prompt is spoken, and so is what follows', async () => {
  const { server } = await consent({ 'PUT /me/verification': undefined });
  server.routes['GET /me'] = aMember({ ...JOINING, verification: 'pending' });
  await followPrompts();

  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
  expect(spoken.slice(-5)).toEqual([...PROMPTS, 'Checking your pictures']);
});

test.each(['granted', 'denied'])(
  'Android’s Back leaves a %s camera, not the app',
  async (before) => {
    mockCamera.before = before;
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await consent();

    act(() => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.getByText('Show us it’s really you')).toBeVisible();
  },
);
