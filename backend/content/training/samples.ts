import { featuresOf, type WordFeatures } from '../features';
import { languageOf } from '../lexicon';
import { readWords } from '../words';
import { isOrdinary, type Row } from './public-rows';

const EPOCHS = 5;
/** The share of words hidden at each step, so that no one word carries a sentence. */
const DROPOUT = 0.25;
const SHORTEST_TO_DROP_FROM = 5;

export interface Sample {
  words: WordFeatures[];
  target: number;
  importance: number;
}

const known = new Map<string, WordFeatures>();

/** Harmless rows from abuse corpora are often rude, or mislabelled, by a dating app's standard. */
function importanceOf(row: Row): number {
  if (row.source === 'examples') return row.label === 'benign' ? 3 : 2.2;
  if (row.source === 'words' || row.source === 'informal/goemotions') return 0.7;
  if (isOrdinary(row) || row.source === 'noise') return 1.5;
  if (row.label === 'abusive') return row.source.startsWith('hatecheck') ? 0.6 : 1;
  return /^(?:mlma|gahd)/.test(row.source) ? 0.2 : 0.5;
}

export function toSample(row: Row, weight = 1): Sample {
  const read = readWords(row.text).filter(({ isPause }) => !isPause);
  const language = languageOf(read);
  const words = read.slice(1).map(({ text }) => {
    const features = known.get(`${language}${text}`) ?? featuresOf(text, language);
    known.set(`${language}${text}`, features);
    return features;
  });
  return { words, target: row.label === 'abusive' ? 1 : 0, importance: weight * importanceOf(row) };
}

/** Every sample once an epoch, in a new order and with other words hidden. */
export function* lessons(samples: Sample[], random: () => number): Generator<Sample> {
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const shuffled = samples.map((sample) => ({ sample, order: random() }));
    for (const { sample } of shuffled.sort((a, b) => a.order - b.order)) {
      const short = sample.words.length < SHORTEST_TO_DROP_FROM;
      yield {
        ...sample,
        words: sample.words.filter(({ topic }) => short || topic || random() > DROPOUT),
      };
    }
  }
}
