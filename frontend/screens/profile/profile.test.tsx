import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  cachedFiles,
  watchUploads,
  writeToCache as mockWriteToCache,
} from '../../pictures/testing/device';
import { offline, refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { EditProfileScreen } from './edit-profile-screen';
import { ProfileSetupScreen } from './profile-setup-screen';

jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../../pictures/testing/device').imageManipulator,
);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: mockWriteToCache('ImagePicker', 'heic.jpg'), width: 4032, height: 3024 }],
  }),
}));

const EMPTY = { firstName: '', bio: '', socialLinks: [], photoUrl: null, photoInReview: false };
const LEA = { ...EMPTY, firstName: 'Léa', bio: 'Night trains.' };

const wait = (ms: number) => act(() => settle().then(() => jest.advanceTimersByTimeAsync(ms)));

async function open(Screen: typeof EditProfileScreen, profile: object) {
  const app = await renderScreen(Screen, {
    routes: {
      'GET /me/profile': profile,
      'PUT /me/profile': undefined,
      'PUT /me/photo': undefined,
    },
  });
  // Set-up reads the device first, and then the profile.
  await wait(50);
  await wait(50);
  return app;
}

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function press(name: string, pauseMs = 1000) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(0);
  await wait(pauseMs);
}

test('set-up asks one question at a time and saves each answer', async () => {
  const { server } = await open(ProfileSetupScreen, EMPTY);
  expect(screen.getByText('You’re verified')).toBeVisible();
  await press('Continue');
  await press('Continue');
  expect(screen.getByText('Enter your first name.')).toBeVisible();
  type('First name', ' Léa ');
  await press('Continue');

  type('Link 1', 'javascript:alert(1)');
  type('Link 3', 'instagram.com/lea');
  await press('Continue');
  expect(screen.getByText(/Only web links/)).toBeVisible();
  type('Link 1', ' ');
  await press('Continue');
  await press('Continue');

  expect(screen.getByText('Add your photo')).toBeVisible();
  expect(server.callsTo('PUT /me/profile').map(({ body }) => body)).toEqual([
    { firstName: 'Léa', bio: '', socialLinks: [] },
    ...Array(2).fill({ firstName: 'Léa', bio: '', socialLinks: ['https://instagram.com/lea'] }),
  ]);
});

test('set-up resumes at the photo, which is sent as a small JPEG and may be refused', async () => {
  const { server, links } = await open(ProfileSetupScreen, LEA);
  server.routes['PUT /me/photo'] = refusal('photo_mismatch', { cause: 'two_faces' });
  const uploaded = watchUploads();
  await press('Choose a photo');
  expect(uploaded()).toEqual(['heic.jpg.width1080.jpeg']);
  expect(screen.getByText(/more than one face/)).toBeVisible();

  server.routes['PUT /me/photo'] = refusal('photo_mismatch', { cause: 'in_review' });
  server.routes['GET /me/profile'] = { ...LEA, photoInReview: true };
  await press('Choose a photo');
  expect(screen.getByText(/a moderator will look at it/)).toBeVisible();

  server.routes['GET /me/profile'] = LEA;
  act(() => links.latest().emit({ type: 'ready' }));
  await wait(50);
  expect(screen.queryByText(/a moderator will look at it/)).toBeNull();
});

test('a failed edit keeps what was typed, and a saved one goes back', async () => {
  const { server, currentRoute } = await open(EditProfileScreen, LEA);
  type('Bio', 'Something rude');
  server.routes['PUT /me/profile'] = offline;
  await press('Save');
  expect(screen.getByText('No connection')).toBeVisible();

  server.routes['PUT /me/profile'] = refusal('content_rejected', { field: 'bio', rule: 'threat' });
  await press('Save');
  expect(screen.getByText('Threats aren’t allowed.')).toBeVisible();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Something rude');

  server.routes['PUT /me/profile'] = undefined;
  await press('Save');
  expect(currentRoute()?.name).toBe('Tabs');
});

test('leaving with unsaved changes asks first', async () => {
  const { currentRoute } = await open(EditProfileScreen, LEA);
  type('First name', 'Léa-Marie');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Léa-Marie');

  await press('Back');
  await press('Discard');
  expect(currentRoute()?.name).toBe('Tabs');
});

test('a restart remembers the questions that were skipped', async () => {
  const named = { ...EMPTY, firstName: 'Léa' };
  const { sessions } = await open(ProfileSetupScreen, named);
  await press('Continue');
  await press('Continue');
  screen.unmount();
  sessions.stop();

  await open(ProfileSetupScreen, named);
  expect(screen.getByText('Add your photo')).toBeVisible();
});

test('discarding an edit discards its photo too', async () => {
  const { server, currentRoute } = await open(EditProfileScreen, LEA);
  await press('Choose a photo');
  expect(screen.getByLabelText('Your new photo, not saved yet')).toBeVisible();
  await press('Back');
  await press('Discard');

  expect(currentRoute()?.name).toBe('Tabs');
  expect(server.callsTo('PUT /me/photo')).toEqual([]);
  expect(cachedFiles()).toEqual([]);
});

test('a refused photo saves nothing, and one that met no connection waits for the next Save', async () => {
  const { server, currentRoute } = await open(EditProfileScreen, LEA);
  type('Bio', 'Lakes.');
  server.routes['PUT /me/photo'] = refusal('photo_mismatch', { cause: 'two_faces' });
  await press('Choose a photo');
  await press('Save');
  expect(screen.getByText(/more than one face/)).toBeVisible();

  server.routes['PUT /me/photo'] = offline;
  await press('Choose a photo');
  await press('Save');
  expect(server.callsTo('PUT /me/profile')).toEqual([]);

  server.routes['PUT /me/photo'] = undefined;
  await press('Save');
  expect(server.callsTo('PUT /me/photo')).toHaveLength(3);
  expect(server.callsTo('PUT /me/profile')).toMatchObject([{ body: { bio: 'Lakes.' } }]);
  expect(currentRoute()?.name).toBe('Tabs');
});

test('when Save stored only the photo, discarding says that it stays', async () => {
  const { server } = await open(EditProfileScreen, LEA);
  server.routes['PUT /me/profile'] = refusal('content_rejected', { field: 'bio', rule: 'threat' });
  type('Bio', 'Something rude');
  await press('Choose a photo');
  await press('Save');
  await press('Back');
  expect(screen.getByText(/new photo has already been sent/)).toBeVisible();
});

test('a handle is not saved as a link', async () => {
  const { server } = await open(EditProfileScreen, LEA);
  type('Link 1', 'lea.martin');
  await press('Save');
  expect(screen.getByText(/A handle isn’t enough/)).toBeVisible();
  expect(server.callsTo('PUT /me/profile')).toEqual([]);
});

test('a save whose answer is lost counts once the server shows it', async () => {
  const { server, currentRoute } = await open(EditProfileScreen, LEA);
  server.routes['PUT /me/profile'] = offline;
  server.routes['GET /me/profile'] = { ...LEA, bio: 'Lakes.' };
  type('Bio', 'Lakes.');
  await press('Save');
  expect(currentRoute()?.name).toBe('Tabs');
});

test('Android’s Back goes to the question before, and keeps what was typed', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open(ProfileSetupScreen, { ...EMPTY, firstName: 'Léa' });
  type('Link 1', 'instagram.com/lea');

  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Léa');
  await press('Continue');
  expect(screen.getByLabelText('Link 1')).toHaveDisplayValue('instagram.com/lea');
});

test('a double tap on Continue skips no question', async () => {
  await open(ProfileSetupScreen, EMPTY);
  await press('Continue');
  type('First name', 'Léa');
  await press('Continue', 200);
  await press('Continue');

  expect(screen.getByText('Where can they find you?')).toBeVisible();
});

test('a restart at the bio keeps its text', async () => {
  const named = { ...EMPTY, firstName: 'Léa' };
  const { sessions } = await open(ProfileSetupScreen, named);
  await press('Continue');
  type('Bio', 'Half a thought');
  await act(settle);
  screen.unmount();
  sessions.stop();

  await open(ProfileSetupScreen, named);
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Half a thought');
});

test('after a refused photo, the screen and the next Save say which photo stands', async () => {
  const { server, store } = await open(EditProfileScreen, { ...LEA, photoUrl: '/me/photo?v=1' });
  server.routes['PUT /me/photo'] = refusal('photo_mismatch', { cause: 'other_face' });
  await press('Change photo');
  await press('Save');
  expect(screen.getByText('The photo above is your earlier one, and it stays.')).toBeVisible();
  expect(screen.getByText(/Choose another, or save without it/)).toBeVisible();

  await press('Save');
  expect(store.getState().toast.message).toBe(
    'Saved without the new photo. Your earlier one stays.',
  );
});

describe('a bio that speaks of ending one’s life', () => {
  const bio = 'I want to end my life.';
  const savesWithHelp = (server) => {
    server.routes['PUT /me/profile'] = ({ body }) => {
      server.routes['GET /me/profile'] = { ...EMPTY, ...body, help: body.bio === bio };
    };
  };

  test('is saved, and the editor stays open on where to get help', async () => {
    const { server, currentRoute } = await open(EditProfileScreen, LEA);
    savesWithHelp(server);
    type('Bio', bio);
    await press('Save');
    expect(screen.getByText(/3114/)).toBeVisible();
    expect(currentRoute()?.name).toBe('Subject');

    await press('Close');
    await press('Back');
    expect(currentRoute()?.name).toBe('Tabs');
  });

  test('shows help during set-up', async () => {
    const { server } = await open(ProfileSetupScreen, { ...EMPTY, firstName: 'Léa' });
    savesWithHelp(server);
    await press('Continue');
    type('Bio', bio);
    await press('Continue');
    expect(screen.getByText(/3114/)).toBeVisible();
  });

  test('shows help when it is refused for something else', async () => {
    const { server } = await open(EditProfileScreen, LEA);
    server.routes['PUT /me/profile'] = refusal('contact_details', { field: 'bio', help: true });
    type('Bio', bio);
    await press('Save');
    expect(screen.getByText(/3114/)).toBeVisible();
  });
});
