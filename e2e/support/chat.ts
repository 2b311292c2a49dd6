import type { Page, WebSocketRoute } from '@playwright/test';
import { connect } from '../../backend/realtime/testing/socket';
import { expect } from './fixtures';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

export const input = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export const bubbles = (page: Page) => page.getByRole('log').getByRole('group');

export const exactly = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** From the Ocean, through its banner. */
export async function enterConversation(page: Page) {
  await button(page, /You’re talking with/).click();
  await expect(input(page)).toBeVisible();
  return page;
}

export async function say(page: Page, text: string) {
  await input(page).fill(text);
  await input(page).press('Enter');
  await expect(input(page)).toHaveValue('');
}

export async function askToReveal(page: Page) {
  await button(page, 'Ask to reveal').click();
  await dialogButton(page, 'Ask').click();
  await expect(button(page, /Waiting for them/)).toBeVisible();
}

/** A conversation in which the author, still connected as `partner`, has written many lines. */
export async function longConversation(app, { unread = 0, length = 130 } = {}) {
  const { author, finder, conversationId } = await app.pair();
  const partner = await connect(author);
  const lines = Array.from({ length }, (_, index) => `Line ${index + 1}`);
  await Promise.all(lines.map((line) => partner.say(conversationId, line)));
  await finder.read(conversationId, lines.length - unread);
  return { finder, partner, conversationId, lines };
}

/** Stands between a page and its socket, because going offline leaves an open socket up. */
export function faultyLink() {
  let page: Page;
  let current: { route: WebSocketRoute; silent: boolean; ready: boolean } | undefined;
  let down = false;
  let toLose: string | null = null;
  const sent: { type: string; clientId?: string }[] = [];

  async function cut() {
    down = true;
    await current?.route.close();
  }

  return {
    sent: (type: string) => sent.filter((frame) => frame.type === type),
    ready: () => expect.poll(() => current?.ready).toBe(true),
    loseNext: (type: string) => void (toLose = type),
    /** The present socket stays open, but nothing crosses it any more. */
    silence: () => void (current && (current.silent = true)),
    cut,
    restore: () => void (down = false),
    async airplaneMode(on: boolean) {
      down = on;
      await page.context().setOffline(on);
      if (on) await cut();
    },
    prepare(opened: Page) {
      page = opened;
      return page.routeWebSocket('**/ws', (route) => {
        if (down) return route.close();
        const link = (current = { route, silent: false, ready: false });
        const server = route.connectToServer();
        route.onMessage((frame) => {
          if (link.silent) return;
          sent.push(JSON.parse(String(frame)));
          server.send(frame);
        });
        server.onMessage((frame) => {
          if (JSON.parse(String(frame)).type === toLose) toLose = null;
          else if (!link.silent) route.send(frame);
          link.ready = true;
        });
      });
    },
  };
}
