import type { Language } from '@bottle/protocol/languages';
import { putPreferences } from '../../api/settings';
import { i18n } from '../../i18n/i18n';
import { pushFor } from '../../push/push';
import { isServerEvent, sessionStarted } from '../events';
import { selectConfig } from '../session/me';
import type { Services } from '../services';
import type { Listen } from '../store';
import { toastShown } from '../toast';

const SENT_LANGUAGE = 'sent-language';

/** Mail and pushes follow the app's language, so the server hears of each change. */
async function sendLanguage({ http, storage }: Services): Promise<void> {
  const language = i18n.language as Language;
  try {
    if ((await storage.get(SENT_LANGUAGE)) === language) return;
    // Should the answer be lost, the server may hold either language.
    await storage.remove(SENT_LANGUAGE);
    await putPreferences(http, { language });
    await storage.set(SENT_LANGUAGE, language);
  } catch {
    // The next connection tries again.
  }
}

export function settingsListeners(listen: Listen): void {
  // In turn, so that each finds what the one before has sent.
  let latest = Promise.resolve();
  const inTurn = (services: Services) => (latest = latest.then(() => sendLanguage(services)));

  listen({
    actionCreator: sessionStarted,
    effect(_, { extra }) {
      const share = (): void => void inTurn(extra);
      i18n.on('languageChanged', share);
      extra.lifetime.addEventListener('abort', () => i18n.off('languageChanged', share));
      share();
    },
  });

  listen({
    matcher: isServerEvent('ready'),
    effect: (_, { extra }) => inTurn(extra),
  });

  listen({
    actionCreator: sessionStarted,
    async effect(_, { condition, dispatch, getState, extra }) {
      if (!selectConfig(getState())) await condition((_, state) => selectConfig(state) !== null);
      const push = pushFor(selectConfig(getState())?.mode);
      const stop = push?.onMessage(({ body }) => dispatch(toastShown(body)));
      if (stop) extra.lifetime.addEventListener('abort', stop);
    },
  });
}
