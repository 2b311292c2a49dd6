import type { Language } from '@bottle/protocol/languages';
import { putPreferences } from '../../api/settings';
import { i18n } from '../../i18n/i18n';
import { pushFor } from '../../push/push';
import { followQuery } from '../follow-query';
import { selectConfig, selectHasJoined } from '../session/me';
import type { Tools } from '../services';
import { toastShown } from '../toast';
import { until } from '../watch';
import { settingsApi } from './settings';

const SENT_LANGUAGE = 'sent-language';

/** Mail and pushes follow the app's language, so the server hears of each change. */
async function sendLanguage({ http, storage }: Tools): Promise<void> {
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

export function followAccount(tools: Tools): void {
  const { dispatch, getState, lifetime, socket } = tools;
  void followQuery(tools, settingsApi.endpoints.preferences, {
    saveAs: 'preferences',
    from: selectHasJoined,
  });

  // One call at a time, so that each sees which language the previous one sent.
  let sent = sendLanguage(tools);
  const sendInTurn = (): void => void (sent = sent.then(() => sendLanguage(tools)));
  socket.onEvent(({ type }) => type === 'ready' && sendInTurn());
  i18n.on('languageChanged', sendInTurn);
  lifetime.addEventListener('abort', () => i18n.off('languageChanged', sendInTurn));

  void until(tools, (state) => selectConfig(state) !== null).then(() => {
    const push = pushFor(selectConfig(getState())?.mode);
    const stop = push?.onMessage(({ body }) => dispatch(toastShown(body)));
    if (stop) lifetime.addEventListener('abort', stop);
  });
}
