import { act, fireEvent, screen } from '@testing-library/react-native';
import { offline, refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { EditProfileScreen } from './edit-profile-screen';
import { ProfileSetupScreen } from './profile-setup-screen';

jest.mock('expo-file-system', () => jest.requireActual('../../pictures/testing/device').fileSystem);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../../pictures/testing/device').imageManipulator,
);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'heic.jpg', width: 4032, height: 3024 }],
  }),
}));

const EMPTY = { firstName: '', bio: '', socialLinks: [], photoUrl: null, photoInReview: false };
const LEA = { ...EMPTY, firstName: 'Léa', bio: 'Night trains.' };

const open = (Screen: typeof EditProfileScreen, profile: object) =>
  renderScreen(Screen, { routes: { 'GET /me/profile': profile, 'PUT /me/profile': undefined } });
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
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
  await press('Choose a photo');
  expect((server.callsTo('PUT /me/photo')[0]?.body as FormData).getAll('photo')).toEqual([
    'heic.jpg.width1080.jpeg',
  ]);
  expect(screen.getByText(/more than one face/)).toBeVisible();

  server.routes['PUT /me/photo'] = refusal('photo_mismatch', { cause: 'in_review' });
  server.routes['GET /me/profile'] = { ...LEA, photoInReview: true };
  await press('Choose a photo');
  expect(screen.getByText(/a moderator will look at it/)).toBeVisible();

  server.routes['GET /me/profile'] = LEA;
  act(() => links.latest().emit({ type: 'ready' }));
  await act(settle);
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
