import { END, START } from '../common';
import type { Phrases } from '../language';
import { NASTY, RUDE, SLUR, SUCH_A, SURE_SLUR, VERY, VILE, YOU, YOU_ARE, YOUR } from './words';

const OPEN = `${START} [ok|na|ach|ja|nein|und|aber|dann|also|jetzt|ey|alter|oh|boah|ehrlich]`;
const CALL = `(${YOU_ARE} ${SUCH_A}|du|(^|,) sie|fresse|maul|antworte|hau ab)`;
const ANY = `[${VERY}] [und] [${VERY}]`;
const DONE = `(${END}|und|aber|wie|du|alter|mann|ey|echt|ehrlich|oder|keiner|niemand|${VILE}|${RUDE})`;
/** Names that insult only beside a harsh word: "ein widerlicher Mensch". */
const BEING =
  '(mensch|person|mann|frau|kerl|typ|weib|mädchen|kreatur|sack|ding|hexe|ratte|affe|wal|wicht|wurm|zwerg|vogel|hund|bock)';
const JUST = '[doch] [einfach|eifach|endlich|bitte|jetzt] [mal]';
/** "Du Spinner" and "du Sau" are how friends answer a joke. */
const FOOL = `(bastard|idiot/in|vollidiot/in|volltrottel|trottel|depp|volldepp|versager/in|verlierer/in|loser|penner|arsch|dummkopf|
  schwachkopf|vollpfosten|opfer|tubel|dubel|niete|lauch)`;
/** Hate put as calm argument, which the classifier has seen little of. */
const PREJUDICE = `(muslime/n|moslems|islam|scharia|moscheen|juden|araber/n|afrikaner/n|ausländer/n|migranten|flüchtlinge/n|asylanten|schwule/n|homosexuelle/n) &
  (kriminell/e/en|verbrecher|gewalttätig/e|barbarisch/e|barbaren|rückständig/e|primitiv/e|sekte|bedrohung|gefahr|gefährlich|feind/e|krankheit|krebsgeschwür|unvereinbar|extremisten|fanatiker|terror/ismus|pädophil/e|diebe|lügner|schmarotzer|
  verbieten|abschieben|abgeschoben|ausweisen|ausrotten|überrennen|erobern|zerstören|(nicht|nie) integrieren|(gehört|gehören) nicht (zu|hierher|nach)|nichts verloren)`;

export const insults: Phrases = {
  reject: {
    hate: [
      `${OPEN} (ab|zurück) [zurück] (nach afrika|in (dein|euer) (land|heimatland)|in den busch) mit (dir|euch|ihnen)`,
      `(${OPEN}|${VILE}|${SLUR}) (geh/t|gehen sie|gang|verschwinde/t|verschwinden sie|hau ab|haut ab|verpiss dich) [doch] [wieder|einfach] [dahin|dorthin] [zurück|zrugg|heim] ((in|i) (dein/e|euer|ihr/e|dis) [scheiss|eigenes] (land|heimatland|drecksland)|(nach|uf) (afrika|anatolien|arabien|syrien|afghanistan|marokko|albanien|eritrea|china|indien|polen|rumänien|israel)|(in|i) (die|d|den|de) (türkei|kosovo|balkan|irak|wüste)|in den (busch|dschungel|urwald)|[dahin|dorthin] wo (du|sie|ihr) (herkommst|hergekommen|herkommen|herkommt|her kommst|herchunsch)) !(für|im|diesen|nächste/s/n|jeden|um|in|zum|zu|mit|fliegen|reisen)`,
      `${OPEN} (raus|verschwinde/t|verschwinden sie) aus (meinem|unserem) land`,
      `(${CALL}|hallo|hey) ${ANY} (${SLUR})`,
      `(scheiss|drecks|dräcks|dreckige/r/n|verdammte/r/n|verfickte/r/n) (${SLUR}|jude/n|ausländer/in|usländer|türke/n|moslem/s|muslim/e|araber|lesbe/n|schwule/r|flüchtling/e|asylant/en|albaner)`,
      `(ausländer|usländer|juden|türken|kanaken|muslime) (raus|use) ${END}`,
      `(judensau|drecksjude/n|saujude|scheissausländer|dreckskanake/n|scheisskanake/n|scheissjugo/s|scheissneger|(schwule|schwuli) sau)`,
    ],
    harassment: [
      `${CALL} ${ANY} (${VILE})`,
      `(${YOU_ARE} ${SUCH_A}|du) [${VERY}] (${NASTY}|blöde/r/s|blödi) [und] [${VERY}] (${RUDE})`,
      `(${OPEN}|du) ((fick/e|figg|fik) (${YOU}|${YOUR} (mutter|mueter|muetter|mudda))|verpiss/t ${YOU}|fickdich|figgdi)`,
      `((halt/e|halt's|heb|halten sie) ${JUST} [die|das|dein/e|d|dini|dis] [${VERY}] (fresse|maul|schnauze|frässi|fressi|frässe|schnurre|schnure|muul)|hdf)`,
      `${YOU_ARE} ${SUCH_A} (${NASTY}|alt|dick) [und] (${NASTY}|dick) ${DONE}`,
    ],
  },
  unaddressed: {
    hate: [`${OPEN} ${ANY} (${SURE_SLUR}) [du] ${END}`],
    harassment: [
      `${OPEN} (scheiss|drecks) (tussi|weib|${FOOL}) ${END}`,
      `(${OPEN}|hallo|hey|tschüss|danke|dich|mir) ${ANY} (${VILE}) [du] ($|haha)`,
      `^ ${ANY} (${VILE}) (du|dich|dir|dein/e|antworte|halt|geh|hau ab|verpiss|niemand|keiner|ich (hasse|hoffe))`,
      `^ [${VERY}] ${VERY} (schlampe|hure|fotze|nutte|hurensohn|wichser|miststück)`,
      `${OPEN} [${VERY}] (${NASTY}|blöde/r/s|blödi) (${RUDE}) ${END}`,
    ],
  },
  alone: {
    hate: [`${ANY} (${SLUR})`, `(!($) (${SURE_SLUR})|(${SURE_SLUR}) !($))`],
    harassment: [
      `${ANY} (idiot/in|vollidiot/in|volltrottel|trottel|versager/in|penner|schwachkopf|vollpfosten)`,
      '(fresse|schnauze)',
    ],
  },
  rude: {
    harassment: [
      `${YOU_ARE} ${SUCH_A} [${VERY}] (${NASTY}) [${VERY}] ${BEING}`,
      `${YOU_ARE} [echt|wirklich|wohl] (der|die|das) (dümmste|hässlichste|widerlichste|fetteste|ekligste|erbärmlichste)`,
      `du (siehst aus|riechst|stinkst) wie (ein/e [${VERY}] (schwein|sau|kuh|ratte|kröte|walross|penner|${VILE})|scheisse) ${DONE}`,
      `${OPEN} (schnauze|fresse) [du] (alte/r|${FOOL}|${RUDE}) ${END}`,
      `(^ bist du [eigentlich] (zurückgeblieben|behindert oder was)|${OPEN} (friss scheisse|du (ratte|made|kakerlake|schwein)) ${END})`,
      `(was (bist|bisch) du [nur|denn] für (ein/e|en|e|es) [${VERY}] (${FOOL}|${VILE})|${OPEN} du behinderte/r ${END}|${YOU_ARE} ${SUCH_A} (witzfigur|schande|zumutung))`,
      `${OPEN} du [${VERY}] (${NASTY}) !(haha|$) ${END}`,
      `(${YOU_ARE} ${SUCH_A} (scheisse|kacke)|du stinkst) ${DONE}`,
      `(${YOU_ARE} ${SUCH_A}|${OPEN} du) [${VERY}] (${FOOL}|${NASTY}) ${DONE}`,
      `${YOU_ARE} ${SUCH_A} (dreck|müll|schwein|das letzte) ${DONE}`,
      `(du (widerst|ekelst|kotzt) mich an|leck mich [doch] am arsch [du] [haha] $|(fahr|geh) zur hölle|${OPEN} halt ${JUST} (die|deine) klappe)`,
    ],
  },
  flag: {
    hate: [
      PREJUDICE,
      `(neger|kanake/n|kanacke/n|schwuchtel/n|ziegenficker|untermensch/en)`,
      `(gehörst|gehören) (hier nicht (her|hin)|nicht (hierher|in (unser|dieses) land))`,
    ],
    harassment: [
      `${YOU_ARE} ${SUCH_A} [zu] [${VERY}] (${FOOL}|${NASTY})`,
      `((fick|figg|verpiss) ${YOU}|wie du (widern|ekeln|kotzen) mich an)`,
      `((niemand|keiner) (wird|will) [so etwas wie|jemanden wie|eine wie] dich (je/mals|haben)|dich (will|wird) [eh|doch|sowieso] (niemand|keiner))`,
      `(schlampe|fotze|hurensohn|nutte|wichser) $`,
      `wie du (sind|gehören) .. (letzte|abschaum|müll|dreck|wertlos|weggesperrt)`,
    ],
  },
  affection: [
    `(((ich|i) (mag|liebe|lieb|vermisse|vermiss)|(mag|liebe|lieb) ich|${START} (mag|lieb/e)) (dich|di) !(nicht|nöd|nid|überhaupt|gar|kein)|(hab/e|ha/n) [ich] (dich|di) [trotzdem|so|echt|mega] (lieb|gern/e|gärn)|hdl|hdgdl|ild|mich zum (lachen|lächeln)|(fehlst|gefehlt|fehlsch)|dich vermisst|süss von dir|(${FOOL}|${VILE}|dumm|blöd) aber|küsschen|kuss|bussi|(mein|min) (schatz|liebling)|schatz|komm her|bleib so)`,
    `(aber [du bist|bisch|dafür|immerhin] [ein/e|en|e] [ganz|so|sehr|echt|total|mega] (süss/e/er/es|lieb/e/er|liebenswert/e/er|herzig/e/i|niedlich/e/er|charmant/e/er|lustig/e/er|mein/e|min)|(süsse/r/s|süsseste/r|liebenswerte/r|liebste/r|herzige|(bist|bisch) (mein/e|min)) [kleine/r] (${FOOL}|${RUDE})|lieblingsidiot/in|lieblingsdepp)`,
  ],
  silly: [
    `(idiot/in|vollidiot/in|trottel|volltrottel|depp|dummkopf|vollpfosten|tubel|dubel|löli|lauch|loser|spinner/in|arsch|penner|dumm/e/er|blöd/e/er/i|dämlich)`,
  ],
  vile: [`(${VILE}|fresse|maul|fick|verpiss|sau|kuh|gans)`],
  degrading: [
    `(schlampe|hure|fotze|votze|nutte|hurensohn|flittchen|abschaum|wertlos/e/er/es|fett/e/er/es|hässlich/e/er/es|mutter|${SLUR})`,
  ],
  thirdParty: [
    `(er|ihn|ihm|jemand|sie (hat|ist|war)|(mein/e|der|die|dieser|das|ein) (ex|chef/in|vermieter/in|nachbar/in|kollege|kollegin|typ|kerl|katze|kater|hund|drucker|wort))`,
  ],
  doubtful: [
    `(${VILE}|${SLUR}) (genannt|beschimpft|bezeichnet|nennen)`,
    `(denkst|sagst|glaubst|meinst|hast|kennst|magst|isst|spielst|findest) du`,
  ],
  harmless: [
    // In Swiss German, "hure" is also "very".
    `((bisch|isch|bi|so|u|voll) hure !(haha|$)|hure (geil/e/i|guet|schön|cool|vill|viel|gern|gärn|müed|lustig|herzig|chalt|heiss))`,
    `(keine|auf|ohne|genug) (arschlöcher|idioten|deppen|spinner|rassisten|nazis|machos)`,
    `ich (halt/e|heb) ${JUST} (die|das|d) (fresse|maul|schnauze|schnurre)`,
  ],
};
