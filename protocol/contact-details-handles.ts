import { isWord } from './contact-details-words';
import type { ContactDetail } from './content';

const NETWORK =
  '(?:insta(?:gram)?|ig|snap(?:chat)?|tik ?tok|telegram|whats?app|discord|facebook|fb|messenger|' +
  'twitter|threema|kik|skype|wechat|viber|onlyfans|linkedin|reddit|twitch|bereal|pseudo|' +
  'username|benutzername)';
const MY = '(?:my|mon|mein|meine|min|mis|mi|mio)';
const IS = "(?:is|c'? ?est|est|c|ist|isch|lautet|heisst|e'?)";
const ON = '(?:on|sur|auf|uf|bei|su)';
const I_AM =
  "(?:it'?s|i'?m|i am|je suis|je m'appelle|ich bin|ich heisse|bin ich|heisse? ich|sono|mi chiamo)";
const AS = '(?:as|at|under|sous|unter|als|come)';
const ACCOUNT = '(?:name|nom|nome|id|handle|account|compte|profil[eo]?)';
const LINKING_WORD = `(?:${IS}|${I_AM}|${AS}|${ACCOUNT}|me|moi|mich)`;
const ADD_ME =
  '(?:(?:add|follow|find|dm|message|text) me|(?:hit|look) me up|hmu|' +
  '(?:r?ajoute|suis|cherche|add|(?:re)?trouve|rejoins|ecris|contacte)[ -]moi|me (?:re)?trouver?a?s?|' +
  '(?:adde?|folge?|suche?|schreibe?|findest(?: du)?|findsch) mi(?:ch|r)?|' +
  'aggiungimi|seguimi|cercami|scrivimi|mi trovi)';

/** Has an underscore or closing digits, as no ordinary word does. */
const MARKED_NAME =
  '((?:[a-z0-9.]{0,30}_[\\w.]{0,30}[a-z0-9]_?|[a-z]{2,30}_|[a-z]{2,30}\\.?\\d{1,6}[a-z]{0,20})\\b)';
const DOTTED_NAME = '([a-z]{2,30}\\.[a-z](?:\\.?[a-z0-9]){0,30})';
const PLAIN_NAME = `"? ?(?!${NETWORK}\\b)([a-z]{3,30})(?![\\w'-])`;
const SENTENCE_END = "(?= ?(?:$|[^\\w\\s'-]))";
const CLAUSE_END = `(?:${SENTENCE_END}|(?= (?:add|ajoute|si|if|falls|wenn|se|et|and|und|e|so|on|btw|lol|mdr|stp|pls|please)\\b))`;

const every = (sources: string[]): RegExp[] => sources.map((source) => new RegExp(source, 'g'));

const MAY_NAME_ACCOUNT = new RegExp(`\\b(?:${NETWORK}|${ADD_ME})\\b`);
const NAMES_NETWORK = new RegExp(`\\b(?:${NETWORK}|(?:add|follow) me)\\b`);
/** A name whose shape gives it away. In these patterns and the next, the name is the one group. */
const SHAPED_NAMES = every([
  `\\b(?:${NETWORK}|${ADD_ME})\\b(?:\\W{1,5}${LINKING_WORD}\\b){0,3}\\W{1,5}${MARKED_NAME}`,
  `\\b${NETWORK}(?: ${LINKING_WORD}){0,3}(?: ?[:=>-]{1,2} ?| ${IS} )${DOTTED_NAME}`,
  `\\b${NETWORK}(?: ${LINKING_WORD}){0,3},? ${DOTTED_NAME}${CLAUSE_END}`,
  `\\b${NETWORK}(?: ${LINKING_WORD}){0,3}:? (@ [a-z][\\w.]{0,30})`,
  `(?<![\\w.])${MARKED_NAME} ${ON} ${NETWORK}\\b`,
  `(?<![\\w.])${DOTTED_NAME} ${ON} ${NETWORK}\\b`,
  '\\bthreema\\b.{1,10}\\b(?=[a-z]{0,7}\\d)([a-z0-9]{8})\\b',
]);
/** Places where either a name or a remark can stand: "my snap is leadupont", "my snap is broken". */
const NAMES_OR_REMARKS = every([
  `\\b${MY} ${NETWORK}(?:[ -](?:${ACCOUNT}|${NETWORK}))?,?(?: ${IS})?:? ${PLAIN_NAME}${CLAUSE_END}`,
  `\\b${NETWORK} ?(?:[:=]|->|- ) ?${PLAIN_NAME}${CLAUSE_END}`,
  `\\b${ADD_ME} ${ON} ${NETWORK}(?:\\W{1,4}${LINKING_WORD}\\b){0,3}[^\\w.!?]{1,4}${PLAIN_NAME}`,
  `\\b${ON} ${NETWORK},? (?:${AS}|${I_AM}|c'? ?est|is|ist|isch) ${PLAIN_NAME}${CLAUSE_END}`,
  `\\b(?:${I_AM}|c'? ?est|go by|add|search|look up|ajoute|cherche|suche?|cerca) ${PLAIN_NAME}"? ${ON} ${NETWORK}\\b`,
  `^(?!ig )${NETWORK} (?:me:? |${IS} )?${PLAIN_NAME}${CLAUSE_END}`,
  `\\b${PLAIN_NAME},? ${IS} (?:il )?${MY} ${NETWORK}\\b`,
]);

const AT_NAME = /(?<![\w@])@(?!tte\b)([a-z_](?:\.?\w){2,30})/g;
const CAPITALISED_AFTER_AT = /@\p{Lu}\p{Ll}+(?!\p{L})/u;
const LEADS_TO_PLACE =
  /\b(?:meet|see you|lunch|dinner|coffee|drinks?|work\w*|rdv|rendez-vous|se (?:voit|retrouve)|cafe|verre|bosse|treffe\w*|kaffee|vediamo|aperitivo)\b[^.!?:]*$/;
/** Discord's older names. "Wave#4821" is the alias that this app gives. */
const TAGGED_NAME = /\b(?!wave#)\w{0,30}[a-z]#\d{4}\b/;

/** Finds the name of an account on a social network in plain text. */
export function findHandle(plain: string, typed: string): ContactDetail | null {
  const tagged = plain.includes('#') && TAGGED_NAME.exec(plain);
  if (tagged) return handleIn(tagged, tagged[0]);
  const afterAt = plain.includes('@') && findAtName(plain, typed);
  if (afterAt) return afterAt;
  if (!MAY_NAME_ACCOUNT.test(plain)) return null;
  return (
    findName(SHAPED_NAMES, plain, () => true) ??
    findName(NAMES_OR_REMARKS, plain, (name) => !isWord(name))
  );
}

/** "@" also reads "at", as in "@home" and "meet me @Starbucks". */
function findAtName(plain: string, typed: string): ContactDetail | null {
  const namesNetwork = NAMES_NETWORK.test(plain);
  const capitalised = CAPITALISED_AFTER_AT.test(typed);
  for (const match of plain.matchAll(AT_NAME)) {
    const { 0: handle, 1: name = '', index } = match;
    if (/[^a-z]/.test(name)) return handleIn(match, handle);
    const before = plain.slice(Math.max(0, index - 24), index);
    if ((namesNetwork || !(capitalised || isWord(name))) && !LEADS_TO_PLACE.test(before))
      return handleIn(match, handle);
  }
  return null;
}

function findName(
  patterns: RegExp[],
  plain: string,
  isName: (name: string) => boolean,
): ContactDetail | null {
  for (const pattern of patterns) {
    for (const match of plain.matchAll(pattern)) {
      if (match[1] && isName(match[1])) return handleIn(match, match[1]);
    }
  }
  return null;
}

function handleIn(match: RegExpExecArray, name: string): ContactDetail {
  const start = match.index + match[0].lastIndexOf(name);
  return { kind: 'handle', start, end: start + name.length };
}
