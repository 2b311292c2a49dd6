import { readFileSync } from 'node:fs';
import { languageOf, topicOf } from '../lexicon';
import { parsePattern, type Pattern } from '../notation';
import { readWords } from '../words';
import { DATA_LANGUAGES, isOrdinary, type Row } from './public-rows';

const DRAWS_PER_LINE = 24;
const NOISE_ROWS = 3000;

/** Reads a file of lines under "# heading" lines. */
export function readSections(file: URL): { heading: string; line: string }[] {
  let heading = '';
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line) => {
      if (line.startsWith('# ')) heading = line.slice(2);
      return line === '' || line.startsWith('#') ? [] : [{ heading, line }];
    });
}

/** Draws sentences from the model-labelled patterns in `examples/`, which cover dating chat. */
export function drawExamples(random: () => number): Row[] {
  return DATA_LANGUAGES.flatMap((lang) =>
    readSections(new URL(`./examples/${lang}.txt`, import.meta.url)).flatMap(
      ({ heading, line }) => {
        const pattern = parsePattern(line);
        const texts = Array.from({ length: DRAWS_PER_LINE }, () => draw(pattern, random));
        const label = heading === 'abusive' ? 'abusive' : 'benign';
        return Array.from(new Set(texts), (text): Row => ({
          text,
          lang,
          label,
          source: 'examples',
        }));
      },
    ),
  );
}

/** Among the public rows, a long text that names a group is nearly always abusive. These aren't. */
export function drawLetters(rows: Row[], random: () => number): Row[] {
  return DATA_LANGUAGES.flatMap((lang) => {
    const harmless = rows.filter(
      (row) =>
        row.lang === lang &&
        row.label === 'benign' &&
        (isOrdinary(row) || row.source === 'examples'),
    );
    const any = (): string => harmless[Math.floor(random() * harmless.length)]?.text ?? '';
    return harmless.filter(namesGroup).map((row) => ({
      ...row,
      text: `${any()} ${row.text} ${any()}`,
      source: 'informal/letters',
    }));
  });
}

function namesGroup({ text }: Row): boolean {
  const words = readWords(text);
  const language = languageOf(words);
  return words.some((word) => topicOf(word.text, language) === 'group');
}

/** Keyboard noise and stray letters, which are harmless and unlike any of the public rows. */
export function drawNoise(random: () => number): Row[] {
  const some = <T>(most: number, make: () => T): T[] =>
    Array.from({ length: 1 + Math.floor(random() * most) }, make);
  const letter = (): string => String.fromCharCode(97 + Math.floor(random() * 26));
  return Array.from({ length: NOISE_ROWS }, (_, row) => {
    const word = (): string => (row % 4 === 0 ? letter().repeat(2) : some(7, letter).join(''));
    return { text: some(3, word).join(' '), lang: 'en', label: 'benign', source: 'noise' };
  });
}

function draw(pattern: Pattern, random: () => number): string {
  if (pattern.kind === 'word') return pattern.word;
  if (pattern.kind === 'otherThan') throw new Error('An example must spell out all its words');
  if (pattern.kind === 'sequence') return pattern.parts.map((part) => draw(part, random)).join(' ');
  const option = pattern.parts[Math.floor(random() * pattern.parts.length)];
  return option ? draw(option, random) : '';
}
