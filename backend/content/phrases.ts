import { parsePattern, type Pattern } from './notation';
import { PAUSE } from './spelling';

export interface Found<Meaning> {
  meaning: Meaning;
  /** Positions among the words; the end is exclusive. */
  start: number;
  end: number;
}

export interface PhraseFinder<Meaning> {
  /** A number for each word that a phrase names. Every other word is 0. */
  ids: ReadonlyMap<string, number>;
  find(words: readonly { id: number }[]): Found<Meaning>[];
}

/** A place in a pattern: it takes one word and leads on, or it completes the phrase. */
type Step<Meaning> = { key: number } & (
  { ids: Set<number>; negated: boolean; next: Step<Meaning>[] } | { meaning: Meaning }
);

/** All the places that a run of words has reached. Its moves are worked out once, on first use. */
interface State<Meaning> {
  steps: Step<Meaning>[];
  meanings: Meaning[];
  moves: Map<number, State<Meaning> | null>;
}

const PAUSE_ID = 1;
const MOST_MOVES_KEPT = 500_000;

/**
 * Compiles all phrases into one automaton over words, so the cost of a text doesn't grow with the
 * number of rules. No pattern repeats, so each start is followed for a bounded number of words.
 */
export function createPhraseFinder<Meaning>(
  phrases: readonly { pattern: string; meaning: Meaning }[],
): PhraseFinder<Meaning> {
  const ids = new Map([[PAUSE, PAUSE_ID]]);
  const states = new Map<string, State<Meaning>>();
  let keys = 0;
  let moves = 0;

  function stepOver(words: string[], negated: boolean, next: Step<Meaning>[]): Step<Meaning> {
    for (const word of words) if (!ids.has(word)) ids.set(word, ids.size + 1);
    return { key: keys++, ids: new Set(words.map((word) => ids.get(word) ?? 0)), negated, next };
  }

  function compile(pattern: Pattern, next: Step<Meaning>[]): Step<Meaning>[] {
    if (pattern.kind === 'word') return [stepOver([pattern.word], false, next)];
    if (pattern.kind === 'otherThan') return [stepOver(pattern.words, true, next)];
    if (pattern.kind === 'sequence') {
      return pattern.parts.reduceRight((rest, part) => compile(part, rest), next);
    }
    const words = pattern.parts.flatMap((part) => (part.kind === 'word' ? [part.word] : []));
    const longer = pattern.parts.filter((part) => part.kind !== 'word');
    return [stepOver(words, false, next), ...longer.flatMap((part) => compile(part, next))];
  }

  function stateOf(reached: Step<Meaning>[]): State<Meaning> {
    const steps = [...new Set(reached)].sort((a, b) => a.key - b.key);
    const name = steps.map(({ key }) => key).join();
    const state = states.get(name) ?? {
      steps,
      meanings: steps.flatMap((step) => ('meaning' in step ? [step.meaning] : [])),
      moves: new Map(),
    };
    states.set(name, state);
    return state;
  }

  function move(state: State<Meaning>, id: number): State<Meaning> | null {
    const known = state.moves.get(id);
    if (known !== undefined) return known;
    const reached: Step<Meaning>[] = [];
    for (const step of state.steps) {
      if (!('ids' in step)) continue;
      if (step.negated ? id !== PAUSE_ID && !step.ids.has(id) : step.ids.has(id))
        reached.push(...step.next);
      if (id === PAUSE_ID && state !== root) reached.push(step);
    }
    const next = reached.length > 0 ? stateOf(reached) : null;
    if (++moves <= MOST_MOVES_KEPT) state.moves.set(id, next);
    return next;
  }

  const root: State<Meaning> = stateOf(
    phrases.flatMap(({ pattern, meaning }) =>
      compile(parsePattern(pattern), [{ key: keys++, meaning }]),
    ),
  );
  // Every word is tried as a start, so the root's moves are also kept in an array, which is quicker.
  const openings = new Array<State<Meaning> | null | undefined>(ids.size + 1).fill(undefined);

  function find(words: readonly { id: number }[]): Found<Meaning>[] {
    const found: Found<Meaning>[] = [];
    for (let start = 0; start < words.length; start++) {
      const id = words[start]?.id ?? 0;
      if (openings[id] === undefined) openings[id] = move(root, id);
      let state: State<Meaning> | null | undefined = openings[id];
      for (let end = start + 1; state; end++) {
        for (const meaning of state.meanings) found.push({ meaning, start, end });
        const word = words[end];
        state = word && move(state, word.id);
      }
    }
    return found;
  }

  return { ids, find };
}
