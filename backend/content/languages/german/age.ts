import { CHILD_AGE, END, LAUGHTER, SMALL_NUMBER, SUM, TEEN_AGE, YEAR } from '../common';
import type { Phrases } from '../language';

const I = '(ich|i|ig|ech)';
const I_AM = `(${I} (bin|bi|be|ben)|(bin|bi) ${I}|bini|(^|hi|hey|hallo|hoi|sali|und|aber) bin)`;
export const TEEN = `((${TEEN_AGE}) [i|ni]|dreizehn|vierzehn|fünfzehn|sechzehn|siebzehn|drizä/h/hni/ni|dryzäh/ni|drizeh/ni|vierzä/h/hni/ni|
  vierzeh/ni|füfzä/h/hni/ni|füfzeh/ni|föfzäh/ni|sächzä/h/hni/ni|sechzeh/ni|sechzäh/ni|sibzä/h/hni/ni|sibezäh/ni|siebzäh/ni|sibzeh/ni)`;
const CHILD = `(${CHILD_AGE}|elf|zwölf/i)`;
const AGE = `(${TEEN}|${CHILD})`;
const ADULT = '(18 [i|ni]|achtzehn|achzäh/ni)';
const ONLY = `[aber|eigentlich|eigetlich|übrigens|leider|ehrlich gesagt|in (wirklichkeit|wahrheit|echt)|imfall|im fall|doch|ja|auch|au|jetzt]
  [erst|erscht|ersch|nur|nume|noch|no|gerade [erst]|grad [erst]|fast|bald]`;
const YEARS_OLD = '((jahre|jahr|johr|j) (alt|jung)|jährig)';
/** What follows an age, and not a time or a distance. */
const THEN = `(${END}|einhalb|und|u|aber|ist|isch|du|geworden|worde|übrigens|hoffe|ich|i|falls|also|jetzt|wie|was|wenn|sorry|gehe|gang|
  wohne|komme|chume|suche|suech/e|tho|btw|aus|us|stört|macht|darf|meine|mini|bist|bisch|ok/ay|gäll|imfall|im fall)`;
const SOON = `(bald|gli/i|morgen|morn|(nächste/s/n|nächscht/e/i/s) (woche|wuche|monat|jahr)|
  im (januar|februar|märz|april|mai|juni|juli|august|september|oktober|november|dezember|sommer|herbst)|in .. (monaten|jahr/en|wochen))`;

export const age: Phrases = {
  stated: {
    minor: [
      `(${I_AM}|ich wurde) [im [jahr|!($)]|am .. ..] [$] [!(seit|bis|nicht)] ${YEAR} [in !($)] (geboren|gebore|uf d welt cho|zur welt gekommen)`,
      `(${I_AM}|${I} (habe|hab|ha|han)) (jahrgang|jg|geboren [im|am ..]) [$] ${YEAR}`,
      `${I_AM} [gerade|grad|gestern|letzte woche|vor kurzem] [erst] ${TEEN} (geworden|worde)`,
      `(${I_AM} ${ONLY}|mein [echtes|richtiges] alter ist) (${AGE} (${YEARS_OLD}|(jahre|jahr|johr) ($|und))|${TEEN} ${THEN})`,
      `(${I} (werde|werd|wird|wirde|wirdä)|^ werde) [erst] ${SOON} [erst] (${TEEN}|${ADULT}) (${THEN}|${YEARS_OLD})`,
      `^ bi [erscht|ersch] (${TEEN_AGE}) (i|ni) ${THEN}`,
      `${SOON} (werde|werd|wird) ${I} [erst] (${TEEN}|${ADULT}) (${THEN}|${YEARS_OLD})`,
      `(${I} (heisse|heiss)|mein name ist|ich bin [die|der]) !(nicht|keine|kein|wie|gefühlt|innerlich|über|mit|seit|nie|mental|geistig) [und] [bin] ${TEEN} ${YEARS_OLD}`,
      `${I} (heisse|heiss) .. bin ${TEEN} ${THEN}`,
      `${I_AM} ${ONLY} (minderjährig|(nicht|nöd|nonig|nid|noni) volljährig|unter ${ADULT} (${THEN}|${YEARS_OLD}))`,
      `${I_AM} [aber|leider|eigentlich] ((noch|no) [gar] (nicht|nöd|nid|keine)|nonig|noni|nonid|fast|bald) ${ADULT} (${THEN}|${YEARS_OLD})`,
      `${I_AM} (ein/e|e|en|es) ${AGE} (jährige/r/s|jährigs|jährigi) (mädchen|junge|schüler/in|meitli|meitschi|bueb|aus|und|$)`,
    ],
  },
  hinted: {
    minor: [
      `${I_AM} ${ONLY} ${TEEN} (mag|liebe|hab/e|ha|han|spiele|neu|single|weiblich|männlich|w|m|jahre ,|j)`,
      `(mit meinen [erst] ${TEEN} jahren (bin|habe|hab|weiss|suche|darf)|${I_AM} (ein/e|en) ${YEAR} er|${I} (gehe|geh|gang|gah|bin|bi) [noch|no] (in die|in der|i di|i d|i de|id) [(1|2|3) [$]] (sek|oberstufe|realschule)|${I} (gehe|geh|gang) (noch|no) (zur|in die|i d) (schule|schuel)|beim alter (gelogen|geschummelt))`,
      `${I_AM} ${ONLY} ${AGE} ${THEN}`,
      `(${I} (werde|werd|wird|wirde)|werde ich) [erst] (${TEEN}|${ADULT}) ($|und|aber|jahre alt)`,
      `ich heisse .. ${TEEN} $`,
      `(${SOON} (bin|bi|werde|werd) ${I}|${I} (werde|werd|bin) ${SOON}) [endlich|erst] (volljährig|${ADULT} ${END})`,
      `${I_AM} (nicht|nöd|nid|keine) ${ADULT} ${THEN}`,
      `(${I} (gehe|geh|gang|gah|bin|bi)|^ gehe) [noch|no] (in die|in der|i di|i de|id) (7|8|9|10|siebte/n|achte/n|neunte/n|zehnte/n) [$] (klasse|klass)`,
    ],
  },
  otherwise: [
    `alt (ist|wird|war) (mein/e|unser/e|er|sie|der|die)`,
    `(^|,|oder) (bin|bi) ich`,
    `(als (wäre|ob)|gefühlt|im (kopf|herzen|chopf|härz)|innerlich|geistig|mental|seit|sit) ${I_AM}`,
    `${AGE} [${YEARS_OLD}] (im (kopf|herzen|chopf|härz)|gewesen|gsi|gsii|gsy)`,
    `(${TEEN_AGE}|${CHILD_AGE}) $ (geworden|worde|stock|von|auf der|in der (schlange|reihe|rangliste)|im rennen|januar|februar|märz|april|mai|juni|juli|august|september|oktober|november|dezember)`,
    `im ${AGE} $ (stock/werk|jahrhundert|jh|arrondissement|bezirk|semester|monat|lebensjahr|jahr|og|kreis|himmel)`,
  ],
  retold: [
    `(er|sie|jemand|sohn|tochter|nichte|neffe|schwester|bruder|schüler/in|kind|alle|leute) .. (sagt/e/en|sagen|seit|gesagt|gseit|meint/e|schrieb|schreibt|schreit|ruft|rief)`,
    `((sagt/e|meint/e|schreit|ruft) (er|sie|mein/e (sohn|tochter))|denkt|denken|denkst|glaubt|glauben|glaubst|stell dir vor|traum|geträumt|tagebuch|erinnere|figur|roman|auf (dem|diesem) (foto|bild)|plötzlich|manchmal|jedes mal|immer wenn|warteliste|rangliste|rennen)`,
    `((sommer|winter|jahr|es ist) ${SUM} [$]|^ ${SUM} [$])`,
  ],
  retracted: [
    `${AGE} [jahre] (und (${SMALL_NUMBER})|.. (äh|ich meine|sorry|ups|tippfehler) ${SUM})`,
    `${TEEN} .. (minuten|minute|min|km|kilometer|uhr|grad)`,
    `((^|nur|kleiner|nur ein) (spass|scherz|witz) $|${CHILD} [${YEARS_OLD}] [$] (${LAUGHTER}|ich weiss|sorry))`,
    `(sagt/e|meint/e|schreit|ruft|rief) (er|mein/e (sohn|tochter|nichte|neffe))`,
  ],
};
