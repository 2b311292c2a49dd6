import { isServerEvent } from './events';
import { loadWarnings } from './moderation';
import type { Listen } from './store';

export function moderationListeners(listen: Listen): void {
  let latest: { abort(): void } | undefined;

  listen({
    matcher: isServerEvent('ready', 'me.changed'),
    effect(_, { dispatch }) {
      // A slow earlier answer would hide a warning that has only just come.
      latest?.abort();
      latest = dispatch(loadWarnings());
    },
  });
}
