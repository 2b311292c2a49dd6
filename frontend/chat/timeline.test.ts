import { i18n } from '../i18n/i18n';
import { describeDay } from './describe-day';
import type { Outgoing } from './outbox';
import { buildTimeline } from './timeline';

const at = (day: number, hour: number) => new Date(2027, 2, day, hour).toISOString();

const stored = (seq: number, createdAt: string, clientId?: string) => ({
  id: `id-${seq}`,
  seq,
  mine: Boolean(clientId),
  clientId,
  text: `${seq}`,
  createdAt,
});

const queued = (clientId: string, writtenAt: string): Outgoing => ({
  conversationId: 'any',
  clientId,
  text: clientId,
  writtenAt,
  state: 'sending',
});

const outline = (...parts: Parameters<typeof buildTimeline>) =>
  buildTimeline(...parts).map((row) => (row.kind === 'day' ? '-' : row.text));

test('each day on the phone’s calendar gets one divider', () => {
  const messages = [stored(1, at(1, 0)), stored(2, at(1, 23)), stored(3, at(2, 0))];
  expect(outline(messages, [queued('late', at(1, 22))])).toEqual(['-', '1', '2', '-', '3', 'late']);
});

test('a message that is both stored and still in the outbox shows once', () => {
  expect(outline([stored(1, at(1, 9), 'a')], [queued('a', at(1, 9))])).toEqual(['-', '1']);
});

test('days are named in the member’s language, with the year only when it differs', async () => {
  const now = Date.parse(at(10, 0));
  expect(
    [at(10, 0), at(9, 23), at(8, 12), at(-80, 12)].map((day) => describeDay(day, now)),
  ).toEqual(['Today', 'Yesterday', 'Mar 8', 'Dec 10, 2026']);

  await i18n.changeLanguage('fr');
  expect(describeDay(at(8, 12), now)).toBe('8 mars');
});
