import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { createTimer } from '../chat/timer';
import type { Tools } from './services';
import type { RootState } from './store';

/** Runs `effect` after each matching action, until the session ends or the result is called. */
export function onAction<Matched extends UnknownAction>(
  { dispatch }: Tools,
  matches: (action: UnknownAction) => action is Matched,
  effect: (action: Matched) => unknown,
): () => void {
  const listener = addListener({
    predicate: matches,
    effect: async (action) => void (await effect(action as Matched)),
  });
  return dispatch(listener) as unknown as () => void;
}

const anyAction = (_action: UnknownAction): _action is UnknownAction => true;

/** Runs `effect` whenever the selected value changes. */
export function onChange<Value>(
  tools: Tools,
  select: (state: RootState) => Value,
  effect: (value: Value, before: Value) => unknown,
): () => void {
  let value = select(tools.getState());
  return onAction(tools, anyAction, () => {
    const before = value;
    value = select(tools.getState());
    return value !== before && effect(value, before);
  });
}

/** Resolves as soon as the state meets the condition, or else after `timeoutMs`. */
export async function until(
  tools: Tools,
  isMet: (state: RootState) => boolean,
  timeoutMs?: number,
): Promise<void> {
  if (isMet(tools.getState())) return;
  const timer = createTimer(tools.lifetime);
  await new Promise<void>((resolve) => {
    const stop = onChange(tools, isMet, finish);
    if (timeoutMs) timer.set(timeoutMs, finish);
    function finish(): void {
      stop();
      timer.clear();
      resolve();
    }
  });
}
