import { act, fireEvent, screen } from '@testing-library/react-native';
import { offline, refusal } from '../testing/fake-server';
import { renderScreen } from '../testing/render';
import { settle } from '../testing/test-app';
import { ReportWindow } from './report-window';

async function open(answer: object = { id: 'report' }, preview: object = offline) {
  const handlers = { onClose: jest.fn(), onReported: jest.fn() };
  const app = await renderScreen(
    () => <ReportWindow target={{ conversationId: 'talk' }} {...handlers} />,
    { routes: { 'POST /reports': answer, 'GET /reports/preview': preview } },
  );
  return { ...app, ...handlers };
}

const details = () => screen.getByLabelText('What happened? (optional)');

async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

test('a report needs a reason, and carries the text and the block', async () => {
  const { server, onReported } = await open();

  await press('button', 'Send report');
  expect(screen.getByText('Choose a reason first.')).toBeTruthy();
  await press('radio', 'Scam');
  fireEvent.changeText(details(), ' Asked for money. ');
  await press('checkbox', 'Also block this person');
  await press('button', 'Send report');

  expect(server.callsTo('POST /reports').map(({ body }) => body)).toEqual([
    { conversationId: 'talk', reason: 'scam', text: 'Asked for money.', block: true },
  ]);
  expect(onReported).toHaveBeenCalledTimes(1);
});

test.each([
  [offline, 'No connection'],
  [refusal('not_found', { cause: 'too_late' }), /only be reported for 30 days/],
])('a failed report says why and keeps its text', async (answer, message) => {
  const { onReported } = await open(answer);

  await press('radio', 'Harassment');
  fireEvent.changeText(details(), 'Kept insisting.');
  await press('button', 'Send report');

  expect(screen.getByText(message)).toBeTruthy();
  expect(details().props.value).toBe('Kept insisting.');
  expect(onReported).not.toHaveBeenCalled();
});

test('1,001 characters are too many', async () => {
  await open();
  fireEvent.changeText(details(), '😀'.repeat(1001));

  expect(screen.getByText('A report holds 1000 characters at most.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('typed text is not dropped without a question', async () => {
  const { onClose } = await open();
  fireEvent.changeText(details(), 'Half a thought');

  await press('button', 'Cancel');
  await press('button', 'Keep writing');
  expect(details().props.value).toBe('Half a thought');
  expect(onClose).not.toHaveBeenCalled();

  await press('button', 'Cancel');
  await press('button', 'Discard');
  expect(onClose).toHaveBeenCalled();
});

test.each([
  [{ minorSuspends: true, decidedReasons: [] }, true],
  [{ minorSuspends: false, decidedReasons: [] }, false],
  [offline, false],
])('a suspension is promised only when the server has said so: %j', async (preview, promised) => {
  await open(undefined, preview);
  await press('radio', 'Seems under 18');

  expect(screen.queryByText(/suspended at once/) !== null).toBe(promised);
  expect(screen.queryByText(/top of the moderators’ queue/) !== null).toBe(!promised);
});

test('a reason that was decided can be reported again, with what is new', async () => {
  const { server } = await open(undefined, { minorSuspends: true, decidedReasons: ['harassment'] });
  await press('radio', 'Harassment');
  await press('button', 'Send report');
  expect(screen.getByText('Say what is new first.')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('What is new?'), 'He came to my workplace today.');
  await press('button', 'Send report');
  expect(server.callsTo('POST /reports')).toMatchObject([
    { body: { text: 'He came to my workplace today.' } },
  ]);
});
