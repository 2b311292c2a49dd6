import { i18n } from '../i18n/i18n';
import { isServerEvent, sessionStarted } from './events';
import { selectConfig } from './me';
import { selectPush, shareLanguage } from './settings';
import type { Listen } from './store';
import { toastShown } from './toast';

export function settingsListeners(listen: Listen): void {
  listen({
    actionCreator: sessionStarted,
    effect(_, { dispatch, extra }) {
      const share = (): void => void dispatch(shareLanguage());
      i18n.on('languageChanged', share);
      extra.lifetime.addEventListener('abort', () => i18n.off('languageChanged', share));
      share();
    },
  });

  // Catches up on a change of language that was made without a connection.
  listen({
    matcher: isServerEvent('ready'),
    effect: (_, { dispatch }) => void dispatch(shareLanguage()),
  });

  listen({
    actionCreator: sessionStarted,
    async effect(_, { condition, dispatch, getState, extra }) {
      if (!selectConfig(getState())) await condition((_, state) => selectConfig(state) !== null);
      const stop = selectPush(getState())?.onMessage(({ body }) => dispatch(toastShown(body)));
      if (stop) extra.lifetime.addEventListener('abort', stop);
    },
  });
}
