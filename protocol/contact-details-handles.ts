const NETWORK =
  '(?:insta(?:gram)?|ig|snap(?:chat)?|tik ?tok|telegram|whats?app|discord|facebook|fb|messenger|' +
  'twitter|threema|kik|skype|wechat|viber|onlyfans|linkedin|reddit|twitch|bereal|pseudo|' +
  'username|benutzername)';
const MY = '(?:my|mon|mein|meine|min|mis|mi|mio)';
const IS = "(?:is|c'? ?est|c|ist|isch|lautet|heisst|e'?)";
const LINKING_WORD =
  `(?:${IS}|est|it'?s|i'?m|i am|je suis|ich bin|ich heisse|bin ich|heisse ich|sono|me|moi|mich|` +
  'as|at|under|sous|unter|als|come|name|nom|nome|id|handle|account|compte|profil[eo]?)';
const ADD_ME =
  '(?:(?:add|follow|find|dm) me|(?:ajoute|suis|cherche|add)[ -]moi|(?:adde?|folge?|such) mi(?:ch|r)|' +
  'aggiungimi|seguimi|cercami)';

/** Has an underscore, an inner dot or closing digits, as no ordinary word does. */
const MARKED_NAME =
  '(?:[a-z0-9.]{0,30}_[\\w.]{0,30}[a-z0-9]_?|[a-z]{2,30}_|[a-z]{2,30}\\.?\\d{1,6}[a-z]{0,20})\\b';
const DOTTED_NAME = '[a-z]{2,30}\\.[a-z][a-z0-9.]{0,30}';
const SENTENCE_END = "(?= ?(?:$|[^\\w\\s'-]))";

const AT_NAME =
  /(?:^|[^\w@])@(?!(?:home|work|night|noon|toute?|tte|plus|bientot|demain)\b)[a-z_][\w.]{2}/;
const TAGGED_NAME = /[a-z]#\d{4}\b/;
const MAY_NAME_ACCOUNT = new RegExp(`\\b(?:${NETWORK}|${ADD_ME})\\b`);
const NAME_BESIDE_NETWORK = new RegExp(
  [
    `\\b(?:${NETWORK}|${ADD_ME})\\b(?:[^\\w]{1,5}${LINKING_WORD}\\b){0,3}[^\\w]{1,5}${MARKED_NAME}`,
    `\\b${NETWORK}(?: ${LINKING_WORD}){0,3}(?: ?[:=>-]{1,2} ?| ${IS} )${DOTTED_NAME}`,
    `\\b${NETWORK}(?: ${LINKING_WORD}){0,3},? ${DOTTED_NAME}${SENTENCE_END}`,
    `\\b${NETWORK}(?: ${LINKING_WORD}){0,3}:? @ [a-z]`,
    `\\b(?:${MARKED_NAME}|${DOTTED_NAME}) (?:on|sur|auf|uf|bei|su) ${NETWORK}\\b`,
    '\\bthreema\\b.{1,10}\\b(?=[a-z]{0,7}\\d)[a-z0-9]{8}\\b',
  ].join('|'),
);
const PLAIN_NAME = new RegExp(
  `\\b(?:${MY} ${NETWORK}(?: (?:name|id|handle))? ${IS}:? |${NETWORK} ?[:=] ?)` +
    `([a-z]{3,30})(?:${SENTENCE_END}| (?:add|ajoute|si|if|falls|wenn|se)\\b)`,
  'g',
);
/** What people say about an account, where a name could stand. */
const REMARK = new RegExp(
  '^(?:priv\\w+|secret\\w?|segreto|geheim|publi\\w+|pubblico|offentlich|empty|vide|leer|vuoto|' +
    'dead|mort|tot|morto|nul|bof|fini|rien|old|new|alt|neu|weg|off|down|gone|bad|sad|lame|fun|' +
    'cool|nice|great|fine|good|gut|mine|chiant|pareil|perso|pro|boulot|chiuso|kaputt|trash|' +
    'yes|nope|never|oui|non|jamais|nein|nie|mai|\\w{3,}(?:ing|ed|ig|lich|iert|ive|less|oso|ato))$',
);

/** Whether lower-case text without accents names an account on a social network. */
export function hasHandle(plain: string): boolean {
  if (AT_NAME.test(plain) || TAGGED_NAME.test(plain)) return true;
  if (!MAY_NAME_ACCOUNT.test(plain)) return false;

  const text = plain.replace(/\s+/g, ' ');
  return (
    NAME_BESIDE_NETWORK.test(text) ||
    Array.from(text.matchAll(PLAIN_NAME)).some(([, name = '']) => !REMARK.test(name))
  );
}
