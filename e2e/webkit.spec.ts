import { connect } from '../backend/realtime/testing/socket';
import { BOTTLE_TEXT } from '../backend/testing/client';
import { expect } from './support/fixtures';
import { test } from './support/webkit';

test('a member throws, finds and chats in Safari’s engine', async ({ app, webKit }) => {
  const [member, stranger] = [await app.member(), await app.member()];
  await stranger.throw();
  await webKit.open(app.url, member);

  const text = 'which bench has the best view of the lake';
  await webKit.press('Throw a bottle');
  await webKit.type(text);
  await webKit.press('Throw');
  await webKit.expectText('Add Bottle to your home screen');
  expect(await member.bottles()).toMatchObject([{ text }]);

  await webKit.press('Find a bottle');
  await webKit.expectText(BOTTLE_TEXT);
  await webKit.press('Open and reply');

  const partner = await connect(stranger);
  await webKit.type('which lake was it');
  await webKit.press('Send');
  const { conversationId, message } = await partner.next('message.received');
  expect(message.text).toBe('which lake was it');
  await partner.say(conversationId, 'Lake Thun, in the rain.');
  await webKit.expectText('Lake Thun, in the rain.');
  await webKit.expectText('2 messages');
  await partner.close();

  await webKit.back();
  await webKit.expectText('You’re talking with');
});
