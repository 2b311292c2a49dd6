import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { selectStage } from '../../store/session/stage';
import { offline, refusal } from '../../testing/fake-server';
import { keychain } from '../../testing/keychain';
import { renderScreen } from '../../testing/render';
import { aMember, settle, startApp } from '../../testing/test-app';
import { AgeGateScreen } from './age-gate-screen';
import { isPossibleBirthDate, looksUnderage } from './birth-date';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

const SAVE = 'PUT /me/birth-date';

const open = (answer?) =>
  renderScreen(AgeGateScreen, { me: { onboarding: 'birth_date' }, routes: { [SAVE]: answer } });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
}

async function wheels() {
  if (Platform.OS === 'android') await press('Pick your date of birth');
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

async function pick(instant) {
  const { onValueChange } = await wheels();
  act(() => onValueChange({}, new Date(instant)));
  await press('Continue');
}

test('the wheels ignore the phone’s time zone and reach back past 1970', async () => {
  await open();
  const { timeZoneName, minimumDate } = await wheels();

  expect(timeZoneName).toBe('UTC');
  expect(minimumDate.getTime()).toBeLessThan(Date.parse('1962-05-04'));
});

test.each([
  ['2000-03-01T00:30:00Z', '2000-03-01', 'March 1, 2000'],
  ['2000-03-01T23:30:00Z', '2000-03-01', 'March 1, 2000'],
  ['1962-05-04T12:00:00Z', '1962-05-04', 'May 4, 1962'],
])('%s is sent as %s, once confirmed', async (instant, birthDate, spelled) => {
  const { server } = await open();
  await pick(instant);
  expect(screen.getByText(`Born on ${spelled}?`)).toBeOnTheScreen();
  expect(server.callsTo(SAVE)).toEqual([]);

  await press('Yes, that’s right');
  expect(server.callsTo(SAVE)).toMatchObject([{ body: { birthDate } }]);
});

test('the date that the wheels start on is not an answer', async () => {
  await open();
  await press('Continue');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByText(/Born on/)).toBeNull();
});

test('under 18 ends the session with the explanation', async () => {
  const { sessions } = await open(refusal('underage'));
  await pick('2015-06-01T12:00:00Z');
  await press('Yes, that’s right');

  expect(selectStage(sessions.current().store.getState())).toBe('underage');
  expect(keychain.size).toBe(0);
});

describe('when the answer is lost', () => {
  const CHILD = `${new Date().getFullYear() - 15}-06-01T12:00:00Z`;
  const ADULT = '1990-06-01T12:00:00Z';
  const stageOf = ({ sessions }) => selectStage(sessions.current().store.getState());

  async function give(birthDate, me) {
    const app = await open(offline);
    app.server.routes['GET /me'] = me;
    await pick(birthDate);
    await press('Yes, that’s right');
    return app;
  }

  test.each([
    ['a minor reads why', CHILD, refusal('unauthenticated'), 'underage'],
    ['an adult goes on', ADULT, aMember({ onboarding: 'verification' }), 'verification'],
    ['an adult is never called a minor', ADULT, refusal('unauthenticated'), 'signed_out'],
  ])('%s', async (_, birthDate, me, stage) => {
    expect(stageOf(await give(birthDate, me))).toBe(stage);
  });

  test('a minor reads why after a restart too', async () => {
    const { sessions } = await give(CHILD, offline);
    expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
    sessions.stop();

    const restarted = await startApp({ routes: { 'GET /me': refusal('unauthenticated') } });
    await waitFor(() => expect(stageOf(restarted)).toBe('underage'), { timeout: 20_000 });
  });
});

test.each([
  ['2009-01-06', '2027-01-06', false],
  ['2009-01-07', '2027-01-06', true],
  ['2008-02-29', '2026-02-28', true],
  ['2008-02-29', '2026-03-01', false],
])('whether someone born on %s looks under 18 on %s: %s', (birthDate, today, underage) => {
  expect(looksUnderage(birthDate, today)).toBe(underage);
});

test.each([
  ['2000-02-29', true],
  ['2001-02-29', false],
  ['2000-04-31', false],
  ['2000-13-01', false],
  ['0199-05-04', false],
  ['2027-01-07', false],
])('whether someone can be born on %s: %s', (day, possible) => {
  expect(isPossibleBirthDate(day, '2027-01-06')).toBe(possible);
});
