import type { Tx } from './transaction';

/**
 * How a lower floor triggers work in a higher one. The lower topic adds the hook to this interface and
 * runs it, and upper topics register for it in their `topic.ts`.
 */
export interface Hooks {
  /** At start-up: `SECRET_KEY` was lost, and what it hashed or encrypted is of no more use. */
  keyReplaced: null;
}

export type HookHandlers = {
  [Name in keyof Hooks]?: (tx: Tx, event: Hooks[Name]) => Promise<void>;
};

/** Runs each topic's handler in the caller's transaction, and so under its locks. */
export async function runHook<Name extends keyof Hooks>(
  tx: Tx,
  name: Name,
  event: Hooks[Name],
): Promise<void> {
  for (const handlers of tx.context.hooks) await handlers[name]?.(tx, event);
}
