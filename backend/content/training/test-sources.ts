// Public text that the classifier never trains on.
import { lines, matches, textOf, tsv, unzip } from './clones';
import { informal, treebank, type Source } from './sources';

const DIABLA = 'rbawden/DiaBLa-dataset@c9f3ae2:DiaBLa-corpus/raw-corpus/diabla';
const FRENCH_SMS = 'Twixer/88milSMS@5db39ac:data/1000_SMS_transcodage.ods';
const NUS = 'kite1988/nus-sms-corpus@bf0a365:smsCorpus_en_xml_2015.03.09_all.zip';
const EMPIRIST = 'fau-klue/empirist-corpus@9f00233:empirist.vrt';
const NOAH = 'noe-eva/NOAH-Corpus@a33a1ec:blogs.xml';
const POSTWITA = 'UniversalDependencies/UD_Italian-PoSTWITA@5b8b85c:it_postwita-ud-*.conllu';
const DETOX = 'Rolands-Laucis/KU-LP2-2025@8b1bf3f:text-detoxification/input_data/dev_inputs.tsv';

/** In a spreadsheet, the cell after the row's number. */
const SECOND_CELL = /office:value="\d+"><text:p>\d+<\/text:p><\/table:table-cell>(.*?)<\/table:/g;

const untagged = (xml: string): string => xml.replace(/<.*?>/g, ' ');
const firstColumn = (rows: string): string => matches(rows, /^(.+?)\t/gm).join(' ');

export const TESTS: Source[] = [
  informal('diabla', 'fr', () => lines(textOf(`${DIABLA}.en2fr.ref`))),
  informal('diabla', 'en', () => lines(textOf(`${DIABLA}.fr2en.ref`))),
  informal('88milsms', 'fr', async () =>
    matches(await unzip(FRENCH_SMS, 'content.xml'), SECOND_CELL).map(untagged),
  ),
  informal('nus', 'en', async () =>
    matches(await unzip(NUS, 'smsCorpus_en_2015.03.09_all.xml'), /<text>(.*?)<\/text>/g),
  ),
  informal('empirist', 'de', () =>
    matches(textOf(EMPIRIST), /<posting.*?>(.*?)<\/posting>/gs).map(firstColumn),
  ),
  informal('noah', 'gsw', () => matches(textOf(NOAH), /<s .*?>(.*?)<\/s>/gs).map(untagged)),
  informal('postwita', 'it', treebank(POSTWITA, ['dev', 'test'])),
  ...(['fr', 'it', 'de', 'en'] as const).map((lang): Source => ({
    name: 'textdetox',
    lang,
    read: () => tsv(textOf(DETOX)).flatMap((row) => (row.at(-1) === lang ? [[row[0], true]] : [])),
  })),
];
