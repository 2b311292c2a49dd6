import { fold, STOP } from './spelling';

/**
 * The notation of the rules in `languages/`:
 *
 *   (a|b c)     either                 [a|b c]   either, or nothing
 *   con/ne/s    con, conne or cons     ..        up to three words of the same sentence
 *   !(a|b)      any other one word     ^ and $   a sentence's start and end
 *   ,           a comma, which is otherwise passed over
 *
 * Words are written properly. They also match without accents, "ä" as "ae", "i'm" as "im"
 * and "non" as "nn".
 */
export type Pattern =
  | { kind: 'word'; word: string }
  | { kind: 'otherThan'; words: string[] }
  | { kind: 'sequence' | 'choice'; parts: Pattern[] };

const NOTHING: Pattern = { kind: 'sequence', parts: [] };
const ANY_WORD: Pattern = { kind: 'otherThan', words: [STOP] };
const GAP: Pattern = { kind: 'sequence', parts: Array(3).fill(choice([ANY_WORD, NOTHING])) };
const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '!(': ')' };
const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };
const SHORT_FORMS = new Map([
  ['non', 'nn'],
  ['quanti', 'qnt'],
]);
/** The same word lists stand in many rules, and spelling them out again would slow the start. */
const parsedWords = new Map<string, Pattern>();

export function parsePattern(source: string): Pattern {
  const tokens = (source.match(/!\(|[()[\]|]|[^\s()[\]|]+/g) ?? []).reverse();

  function parseUntil(closer: string | undefined): Pattern {
    const options: Pattern[] = [];
    let parts: Pattern[] = [];
    for (let token = tokens.pop(); token !== closer; token = tokens.pop()) {
      if (token === undefined || token === ')' || token === ']') {
        throw new Error(`Unbalanced brackets in the pattern "${source}"`);
      }
      if (token === '|') {
        options.push(sequence(parts));
        parts = [];
      } else {
        parts.push(parseToken(token));
      }
    }
    return choice([...options, sequence(parts)]);
  }

  function parseToken(token: string): Pattern {
    if (token === '..') return GAP;
    if (token === '^' || token === '$') return { kind: 'word', word: STOP };
    if (!Object.hasOwn(CLOSERS, token)) {
      const word = parsedWords.get(token) ?? parseWord(token);
      parsedWords.set(token, word);
      return word;
    }

    const inner = parseUntil(CLOSERS[token]);
    if (token === '!(') return { kind: 'otherThan', words: singleWordsOf(inner) };
    return token === '[' ? choice([inner, NOTHING]) : inner;
  }

  return parseUntil(undefined);
}

function parseWord(token: string): Pattern {
  const [stem = '', ...endings] = token.split('/');
  const spellings = ['', ...endings]
    .map((ending) => stem + ending)
    .flatMap((word) => [word, SHORT_FORMS.get(word) ?? word])
    .flatMap((word) => [word, word.replace(/[äöü]/g, (umlaut) => UMLAUTS[umlaut] ?? umlaut)])
    .flatMap((word) => [word, word.replace(/(?<=.)['-](?=.)/g, '')])
    .map((word) => fold(word).replace(/['-]/g, ' ').trim());
  return choice(
    Array.from(new Set(spellings), (spelling) =>
      sequence(spelling.split(' ').map((word) => ({ kind: 'word', word }))),
    ),
  );
}

function sequence(parts: Pattern[]): Pattern {
  return parts.length === 1 && parts[0] ? parts[0] : { kind: 'sequence', parts };
}

function choice(options: Pattern[]): Pattern {
  const parts = options.flatMap((option) => (option.kind === 'choice' ? option.parts : [option]));
  return parts.length === 1 && parts[0] ? parts[0] : { kind: 'choice', parts };
}

/** The options of a pattern that are one word long. */
export function singleWordsOf(pattern: Pattern): string[] {
  if (pattern.kind === 'word') return [pattern.word];
  return pattern.kind === 'choice' ? pattern.parts.flatMap(singleWordsOf) : [];
}
