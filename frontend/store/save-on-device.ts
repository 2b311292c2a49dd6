import type { Tools } from './services';
import type { RootState } from './store';
import { onChange } from './watch';

interface Saving<Value> {
  select: (state: RootState) => Value;
  /** Gets what was saved, or null. The state may have moved on while storage was being read. */
  restore: (saved: Value | null) => void;
  /** Gets what another browser window of the same session saves. */
  adopt?: (saved: Value) => void;
}

/** Restores a part of the state, and from then on saves each change to it. Resolves once restored. */
export async function saveOnDevice<Value>(
  tools: Tools,
  key: string,
  { select, restore, adopt }: Saving<Value>,
): Promise<void> {
  const { storage, getState, lifetime } = tools;
  const save = (value: Value) => storage.set(key, value).catch(console.error);

  const initial = select(getState());
  const saved = await storage.get<Value>(key).catch(() => null);
  if (lifetime.aborted) return;
  const changedMeanwhile = select(getState()) !== initial;
  restore(saved);
  if (changedMeanwhile) void save(select(getState()));

  // Saving what has just been adopted could overwrite the other window's next change.
  let adopting = false;
  onChange(tools, select, (value) => adopting || save(value));
  if (!adopt) return;
  storage.follow<Value>(key, lifetime, (value) => {
    adopting = true;
    adopt(value);
    adopting = false;
  });
}
