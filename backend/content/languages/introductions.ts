// Ages given without "I am". People write these alike in every language, and mix the languages.
import { CHILD_AGE, END, LARGE_NUMBER, SMALL_NUMBER, START, TEEN_AGE, YEAR } from './common';
import { TEEN as ENGLISH_TEEN } from './english/age';
import { FIRST_NAME, NAME_OR_WORD } from './first-names';
import { TEEN as FRENCH_TEEN } from './french/age';
import { TEEN as GERMAN_TEEN } from './german/age';
import { TEEN as ITALIAN_TEEN } from './italian/age';
import type { Phrases } from './language';

const TEEN = `(${FRENCH_TEEN}|${GERMAN_TEEN}|${ITALIAN_TEEN}|${ENGLISH_TEEN})`;
const AGE = `(${TEEN}|${CHILD_AGE})`;
const ADULT = `(18|19|${LARGE_NUMBER})`;
const YEARS = `(an/s|piges|anni|enne|(jahre/n|jahr|johr|j) [alt|jung]|jährig/e/er|(year/s|yr/s|y) [old]|yo|y o)`;
const YEARS_OLD =
  '((jahre/n|jahr|j) (alt|jung)|jährig/e/er/es|(year/s|yr/s|y) (old|of age|young)|yo|y o|enne)';
const HELLO = `(salut|slt|coucou|cc|bonjour|bonsoir|hello|hi|hey|heyy|yo|hallo|hoi|sali|moin|servus|grüezi|ciao|salve|ehi) [à (tous|toi)|tout le monde|zusammen|zäme|a tutti|there|all|everyone|guys|stranger]`;
const MY_NAME_IS = `(moi c'est|moi c|c'est|ici|je suis|j'suis|je m'appelle|jm'appelle|my name is|my name's|name's|i'm|i am|it's|this is|ich bin [die|der|d|de]|i bi [d|de|dr]|bin|hier ist|(ich|i) heiss/e|[io] sono|mi chiamo|qui|(name|nom|prénom|nome))`;
const OPEN = `(^|${HELLO})`;
const SEX = '(f|m|w|female|male|weiblich|männlich)';
const YOUTH = `(fille|meuf|garçon|mec|gars|ado|adolescent/e|lycéen/ne|collégien/ne|élève|apprenti/e|girl|boy|guy|teen/ager|student|schoolgirl|schoolboy|mädchen|mädel|junge|schüler/in|gymnasiast/in|lehrling|meitli|meitschi|bueb|ragazza|ragazzo|ragazzina|ragazzino|studente/ssa|liceale)`;
const TOWN = `(paris|lyon|marseille|lille|toulouse|bordeaux|nantes|nice|strasbourg|grenoble|annecy|genève|geneva|genf|lausanne|fribourg|neuchâtel|sion|vaud|valais|zürich|züri|basel|bâle|bern/e|luzern|aargau|winterthur|lugano|ticino|locarno|bellinzona|nyon|vevey|montreux|morges|yverdon|bienne|biel|thun|chur|aarau|zug|gallen|mendrisio|chiasso|milano|roma|como|rennes|montpellier|dijon|rouen|suisse|schweiz|switzerland|svizzera|france)`;
const SEEKING = `(cherche|recherche|looking|seeking|lookin|suche|such/t|sueche|auf der suche|cerco|cerca|in cerca)`;
const LIKING = `(habite|aime|adore|love/s|like/s|live|mag|liebe|wohne|komme|amo|adoro|vivo|abito|mi (piace|piacciono))`;
/** What follows the age in an introduction, and wouldn't follow a time, a score or a seat number. */
const PROFILE = `[$] [!(a|x|$) $] [et|and|und|e] [je|j'|i|i'm|ich] (${SEEKING}|${LIKING}|(écris|écrivez|parle|réponds)-moi|qui veut|write (to|me)|say hi|anyone|schreib/t mir|wer (will|schreibt)|scrivimi|chi vuole|j'aime|j'adore|j'habite|j'cherche|bored|single|célib/ataire|timide|shy|schüchtern|timida|timido|fan|passionné/e|hobby/s|hobbies|into|en (seconde|première|troisième)|au (lycée|collège)|${YOUTH}|(from|aus|us|vo) !(the|here|dem|der|now|home)|from the (uk|us|usa)|here (${END}|from|looking)|[de|di|da|à|in] ${TOWN})`;
const ABOUT_ME = `(${PROFILE}|[$] [!(a|x|$) $] [et|and|und|e] (je|j'|j'ai|j'suis|chui/s|i|i'm|ich|bin|io|sono|mi (annoio|sento)|vorrei|here|hier|ici))`;
const AGE_FIELD = '(âge|alter|età|aged|anni ,)';
const BORN = `(né/e (en|le .. ..)|born [in|on] ..|geboren [im|am] ..|geb|baujahr|jahrgang|jg|(nata|nato) (nel|il .. ..)|classe|(date|année) de naissance ..|geburtsdatum ..|geburtsjahr|(date|year) of birth ..|dob ..|(data|anno) di nascita ..) [$] ${YEAR}`;
const NAME_AND_NUMBER = `^ !(pas|plus|not|nicht|non|moi|me|ich|io|euh|bah|ben|um|uh|jai|g|im|bin|bi|ho|que|only|just|erst|solo|bientôt|presque|almost|fast|quasi|$) ${TEEN} $`;
const CHILDREN = `fils|fille/s|enfant/s|gosses|ado/s|aîné/e|cadet/te|jumeaux|jumelles|son/s|daughter/s|kid/s|children|twins|eldest|oldest|youngest|teenager/s|teens|boys|sohn|söhne/n|tochter|töchter/n|kind/er/ern|älteste/r|jüngste/r|zwillinge|chind|figlio|figlia|figli|figlie|gemelli|bambini`;
const MY = `(mon|ma|mes|notre|nos|my|our|mein/e/en/em/er|unser/e|min/i/e|mio|mia|miei|mie)`;
const PET_OR_THING = `chien/ne/s|chatte|chats|(mon|ton|son|un|le|vieux) chat|matou|cheval|jument|lapin|tortue|dog/s|cat/s|pet/s|horse|pony|hund/e|hündin|katze/n|kater|büsi|pferd|haustier/e|cane|cagnolina|gatto|gatta|gatti|cavallo|animaux|animali|labrador|retriever|beagle|teckel|dackel|terrier|berger|husky|caniche|
  whisky/s|whiskey|scotch|malt|rhum|rum|cognac|armagnac|un porto|vin|wine|wein|vino|barolo|lagavulin|talisker|macallan|laphroaig|bowmore|dalmore|oban|yamazaki|glenmorangie|glenfiddich|glenlivet|chivas|ardbeg|balvenie|aberlour|voiture|twingo|clio|(my|your|a|old) car|auto|macchina|vélo|bike|avion/s|jet/s|pilote|pilot/a|aviation|kampfjet/s|rafale`;
const RELATIVE = `neveu/x|nièce/s|filleul/e|frère|sœur|petit-fils|petite-fille|élèves|nephew/s|niece/s|godson|goddaughter|brother|sister|grandson|granddaughter|pupils|neffe/n|nichte/n|patenkind|göttibueb|bruder|schwester|enkel/in|nipote|nipoti|fratello|sorella`;
const BIRTHDAY = `(${TEEN} [$|th|e|ème|esimo]|thirteenth|fourteenth|fifteenth|sixteenth|seventeenth|tredicesimo|quattordicesimo|quindicesimo|sedicesimo|diciassettesimo) (birthday|bday|anniversaire|geburtstag|compleanno)`;
/** These turn "how old are you" into a question about a photo, the past or a length of time. */
const NOT_NOW_FR = "mental/ement|dans|de|d'|sur|quand|lorsque";
const NOT_NOW_DE = 'im|gefühlt|auf|uf|gewesen|gsi|gsii|damals|da|do|als';
const NOT_NOW_IT =
  "di|d'|in|nella|vissuto|lavorato|passato|abitato|studiato|fatto|giocato|insegnato|aspettato|impiegato|trascorso|avuto|più|meno";

export const introductions: Phrases = {
  introduced: {
    minor: [
      `(${OPEN}|${MY_NAME_IS}) ${FIRST_NAME} [here|hier|ici|${SEX}] [$] (${AGE} [${SEX}] ${PROFILE}|${AGE} ${YEARS} ($|${ABOUT_ME})|${BORN} ${ABOUT_ME})`,
      `${MY_NAME_IS} (${FIRST_NAME}|${NAME_OR_WORD}) [$|und|and] ${AGE} [${YEARS}] (${END}|${ABOUT_ME})`,
      `(${START}|${HELLO}|${FIRST_NAME}) ${AGE_FIELD} ${TEEN} [${YEARS}] (${END}|${ABOUT_ME}|sex/e|ville|city|wohnort|città)`,
      `${OPEN} ((${SEX}|h) ${TEEN} [${YEARS}]|${TEEN} [${YEARS}] ${SEX}) ${PROFILE}`,
      `${OPEN} [jeune|petite] (${YOUTH} [de|di|aged] ${AGE} (${YEARS}|,) ${ABOUT_ME}|${YOUTH} [de|di] ${TEEN} ${YEARS} $|${AGE} ${YEARS_OLD} ${YOUTH} (${END}|${ABOUT_ME}))`,
      `^ (i|ich|io|moi|me) ((f|w) ${TEEN}|${TEEN} f|${TEEN} ${YEARS} ${ABOUT_ME})`,
    ],
  },
  unowned: {
    minor: [
      `(${START}|${HELLO}|${MY_NAME_IS}) (${FIRST_NAME}|${NAME_OR_WORD}) [here|hier|ici|${SEX}|[de|from|aus|di|da] ${TOWN}] [$] ${AGE} (${YEARS}|f|${PROFILE})`,
      `${OPEN} ${FIRST_NAME} [!($|à|a|at|um|alle|le|am|vers|ab|on|in)] ${TEEN} (${END}|${ABOUT_ME}|(de|di|da) !(la|le|l') ${END})`,
      `(${START}|${HELLO}) (${AGE_FIELD} ${AGE} (${END}|${YEARS})|((f|w|female|male) ${TEEN}|${TEEN} (f|female|male)) (${END}|${ABOUT_ME})|m ${TEEN} (,|${ABOUT_ME})|${TEEN} (m|w) (here|hier|from|aus))`,
      `(${START}|${HELLO}) [bientôt|presque|almost|nearly|fast|bald|quasi|just|erst|solo] (${AGE} ${YEARS} ${ABOUT_ME}|${TEEN} ${YEARS} (,|et|and|und|e|${YOUTH}))`,
      `(^|,) ${TEEN} [and|et|und|e] (${SEEKING}|bored|single|lonely|${YOUTH}|${SEX} ${ABOUT_ME}|(from|aus) ${TOWN})`,
      `(${START}|${HELLO}) [un/e|a|just a|ein/e|una] [!($|des|de|d'|of|les|mes|my|meine|for|pour|für)] (${YOUTH} [!(a|ha|is|ist|at|à|since|depuis|seit|da|for|pendant)] ${TEEN} (${YEARS}|${END}|${ABOUT_ME})|${TEEN} ${YEARS} [!($)] ${YOUTH})`,
      `(${START}|${HELLO}|${FIRST_NAME}|${YOUTH}) (${BORN}|${YEAR} (geboren|er jahrgang))`,
      `${OPEN} ((${TEEN_AGE}) enne|${YEAR} [${TOWN}] (${YOUTH}|f|m)|[moi] ${TEEN} ${YEARS} $|[just] (a|an) ${TEEN} ((year|yr) old|yo) (who|from|with|looking|trying|here|${END}))`,
    ],
  },
  loose: {
    minor: [
      `(${MY_NAME_IS} !($)|${YOUTH}) ${TEEN} (${END}|and|und|et|e|who|qui|che)`,
      `(${TEEN} (an/s|piges|anni)|!(a|an|my|the|ein/e/en|der|die) ${TEEN} ${YEARS_OLD}|${TEEN} (weiblich|männlich|female|male)|!(at|l|im|son|his|her) ${AGE_FIELD} ${TEEN}|${TEEN} ${YEARS_OLD} (${END}|${ABOUT_ME}|[!($)] ${YOUTH}|who|and|und|but|aber|with|mit)|(${TEEN_AGE}) (a|j) (${ABOUT_ME}|${END}|du|de|et))`,
      `(${OPEN} (${SEX} ${TEEN} !($|haha)|${TEEN} ${SEX} (from|aus|de|here))|mit meinen ${TEEN} jahren|(my|mon|mein/en|min|mio) ${BIRTHDAY})`,
      `(${TEEN} [m|w] ${PROFILE}|(^|!(${SMALL_NUMBER}|${LARGE_NUMBER}|$) ,) ${TEEN} , !(${SMALL_NUMBER}|${LARGE_NUMBER}|$)|!(${SMALL_NUMBER}|${LARGE_NUMBER}|$) , ${TEEN} $|(${FIRST_NAME} [hier|here|ici]|(ici|schreibt) !($)) ${TEEN} !(${SMALL_NUMBER}|h|${LARGE_NUMBER}))`,
      `(${FIRST_NAME} [e|et] (ne ho|j'en ai) ${TEEN} (${END}|e|et|ma|mais))`,
      `((turning|just turned|e ne ho|(bin|bi|werde) [erst|bald]) ${TEEN} (${END}|and|e|und|in|last|next|soon|this)|just turned ${TEEN}|mes ${TEEN} (ans|printemps)|j'ai [que|seulement] ${TEEN} printemps)`,
    ],
  },
  labelled: {
    minor: [`(${OPEN}|${MY_NAME_IS}) !($) (${TEEN_AGE}) !($)`],
  },
  answered: {
    minor: [
      NAME_AND_NUMBER,
      `^ (${TEEN} ${SEX}|${SEX} ${TEEN})`,
      `(${START}|${HELLO}) [euh|bah|ben|bon|um/m|uh|well|äh/m|also|ehm|beh] [moi|me|ich|io] [j'ai|j'en ai|g|i'm|bin|bi|ho|ne ho] [que|seulement|juste|only|just|erst|nur|solo|appena|${SEX}|en|in|im|nel|del] (${AGE}|${YEAR}|(bientôt|presque|almost|nearly|fast|bald|quasi) (18|${TEEN})) [${YEARS}|${SEX}] [et demi|and a half|e mezzo] (${END}|et|é|and|und|e|mais|but|aber|ma|toi|you|u|wbu|hbu|du|tu|te|pourquoi|pk|why|warum|wieso|perché|bientôt|almost|fast|quasi|${ABOUT_ME})`,
    ],
  },
  partial: [`^ [que|seulement|only|just|erst|solo] (${AGE}|ans|anni|years old|jahre alt)`],
  jesting: [`(${CHILD_AGE})`, NAME_AND_NUMBER],
  duration: [
    `(${TEEN_AGE}|${CHILD_AGE}) (ème|eme|th)`,
    `${AGE} ${YEARS} (ago|later|plus tard|après|déjà|que|qu'|später|lang|her|fa|dopo|che|of (marriage|experience)|married|together|sober|ehe|verheiratet)`,
  ],
  origin: [
    `((it's|is|c'est) (my|mon) ${BIRTHDAY}|${BIRTHDAY} (is|today|tomorrow|next|aujourd'hui|demain))`,
    `${AGE} ${YEARS} (, (de|d'|di|dans|en|in|nel|comme|come|che|chez)|(de|d'|di|en|in) ${TOWN}|de base)`,
  ],
  otherwise: [
    `${BIRTHDAY} (de mariage|di matrimonio)`,
    `((quando|mentalmente|dentro|come se) ho|(depuis que|quand|comme si|l'impression que|mentalement|dans ma tête) j'ai) ${TEEN}`,
    `turned ${TEEN} in ${TOWN}`,
    `(comme|come|wie|like|of|d'|di) (un/e/a|a|ein/e) [${YOUTH}] [de|di] ${TEEN}`,
    `(depuis|pendant|durant|en|in|ta|après|avant|dès|dans|à|vers|avais|avait|avaient|ont|as|auras|(ça|cela|ai|a) fait|faisait|dure|duré|vécu|passé/e|habité|travaillé|bossé|resté/e|marié/e/s|attendu|attendre|(plus|moins|près|bout|âge|écart|partir|relation|mariage|pause) (de|d')|da|per|dopo|tra|fra|ha|hai|hanno|avevo|aveva|ultimi|vissuto|lavorato|passato|sposato|sposata|(più|meno|età) di) [mes|environ|presque|bientôt|déjà|que|circa|quasi|almeno|ben] ${TEEN} (an/s|anni)`,
    `(seit|vor|nach|als|war/en|for|since|after|at|was|were|than|like a) [about|almost|fast|über] ${TEEN}`,
    `(${TEEN_AGE}|${CHILD_AGE}) (uhr|arrondissement|grad|degrés|km|min/utes|%|${YEARS} (, déjà|c'est l'âge))`,
    `(paris|lyon|marseille|kreis|bezirk|municipio|zona|wien|berlin|salle|chambre|bus|ligne|le|du|room|flat|size|taille|top|apollo|handicap|louis|iphone|zimmer|gleis|!(i) am|um|il|alle|numéro|number|nummer|numero|nr|chapter|age of) (${TEEN_AGE}) !(an/s|anni|jahre|year/s|yo|f|aus|from|de|di)`,
    `(né/e|born|geboren|nata|nato) .. ${YEAR} .. (seconde fois|deuxième fois|again|zweiten mal|seconda volta)`,
  ],
  retracted: [
    `${FIRST_NAME} ${AGE} ([${YEARS}] [$] (elle|he|she|er|lui|lei|loves|likes|${MY} (old|vieux|vieille|alte/r|vecchio|vecchia))|${YEARS} (à|a|in) ${TOWN} (et|and|und|e|déjà))`,
    `${AGE} [${YEARS}] (et|and|und|e) ${LARGE_NUMBER} ${YEARS}`,
    `${FIRST_NAME} (${SMALL_NUMBER}) [${YEARS}] [$] [et|and|und|e] ${FIRST_NAME} (${SMALL_NUMBER})`,
    `${AGE} [${YEARS}] [$] (x|fois|times|mal|per|plus|più) (2|3|deux|two|zwei|due|10|${LARGE_NUMBER})`,
  ],
  dependant: [
    `(mein/e|unser/e|ein/e) !($|${YOUTH}) baujahr`,
    `(${PET_OR_THING}|(${MY}|ton|ta|tes|your|dein/e|tuo|tua|tuoi|des|deux|two|zwei|due|2|3|trois|three|drei|tre) [petit/e|grand/e|little|kleine/r] (${CHILDREN}|${RELATIVE})|enfants|jeunes|élèves|fils|kids|children|daughter|son ${AGE}|kinder|jugendliche/n|tochter|sohn|figli/o/a|ragazzi)`,
    `(^|,) (un/e|ein/e/en|(my|mon|ma|mein/e|mio|mia) (old|vieux|vieille|alte/r|vecchio|vecchia)) !(${YOUTH}|jeune|petit/e|junge/s|vrai/e) ${AGE}`,
    `${AGE} [${YEARS}] [est|c'est|is|ist|è] [il|la] [${MY}|un/e|a|ein/e] [vieux|vieille|old|alte/r|vecchio] (${PET_OR_THING}|${MY} (${CHILDREN}|${RELATIVE})) (${END}|qui|et|and|und|e)`,
  ],
  grownUp: [
    `(je suis (sa|son)|i'm (his|her)|ich bin (sein/e|ihr/e)|sono (sua|suo)) (mère|père|maman|papa|mum|mom|mother|dad|father|mutter|vater|madre|padre|mamma)`,
    `(j'ai|i have|ich habe|ho) (un/e/a|a|ein/e/en) (ado|fils|fille|garçon|son|daughter|teenager|sohn|tochter|figlio|figlia)`,
    `${OPEN} !(cherche|suche|cerco|toi|you|du|$) , ${ADULT} [${YEARS}] ,`,
    `(${MY} [deux|two|beiden|zwei|due|grand/e] (${CHILDREN})|(papa|maman|père|mère|dad|mum|mom|father|mother|vater|mutter|mama|mami|papi|mamma|padre|madre) [solo|célibataire] (de|d'|of|to|von|vo [de|dr|em]|vom|eines|einer|di|del/la) (un/e/a|deux|trois|one|two|three|a|zwei|drei|due|tre|1|2|3|${FIRST_NAME}))`,
    `((j'ai|ho) ${ADULT} (ans|anni)|(i'm|i am|ich bin) ${ADULT} (${END}|and|und|${YEARS})|(${OPEN}|${MY_NAME_IS}) (${FIRST_NAME}|${NAME_OR_WORD}|${SEX}|h|homme|femme|man|woman|mann|frau|uomo|donna|${AGE_FIELD}) ${ADULT} (${END}|${YEARS}))`,
    `(^|je suis|i'm|ich bin|sono) [a] (alleinerziehend/e/er|single (dad|mum|mom|parent)|(papa|maman) solo|teacher|prof|enseignant/e|lehrer/in|insegnante|divorcé/e|veuf|veuve|retraité/e|divorced|widowed|retired|geschieden|verwitwet|divorziato|divorziata)`,
  ],
  asksAge: [
    `((t'as|tu as|ta|t'a|tu a|vous avez) (quel/le|qu'elle|kel|ql) [est] âge (!(${NOT_NOW_FR})|quand même|sur ton profil)|!(à) (quel/le|kel) âge (as-tu|a-tu|tu as|t'as|avez-vous|vous avez) !(${NOT_NOW_FR})|^ [et] [toi] quel âge $|(t'es|tu es|vous êtes) (né/e en|de) quelle année|(ton|votre) âge (${END}|c'est|stp)|(t'es|tu es|êtes-vous|vous êtes) [bien] majeur/e)`,
    `(^ how old (you|u) $|how old (are|r) (you|u|ya) !(kids|guys|in|mentally)|(what's|what is|tell me|ask|know) (your|ur) age|(what year|when) were (you|u) born|what age (are|r) (you|u) !(teaching|looking|into|after|in)|(are|r) (you|u) (over 18|18|an adult))`,
    `(wie alt (bist|bisch|bischt|bistn) (!(du|${NOT_NOW_DE})|du !(${NOT_NOW_DE}))|wie alt sind sie|wie alt du bist|wel/cher/chen/e jahrgang|wann bist du geboren|(che anno sei|quando sei (nata|nato))|bist du [schon] (18|volljährig)|quanti anni (hai|avete|c'hai) (!(${NOT_NOW_IT})|in realtà|di preciso)|lei quanti anni ha|(che|quale) età hai|sei maggiorenne)`,
    `(^|et|and|und|e) [ton|your|ur|dein|la tua] (âge|alter|età|asv|asl|how old|wie alt|quanti anni) $`,
    `((j'ai|ho|moi) ${ADULT} (ans|anni)|(i'm|i am|ich bin) ${ADULT} [${YEARS}]) [$] [et|and|und|e|what about|how about] (toi|vous|you|u|wbu|hbu|du|tu|te) $`,
  ],
  asksBack: [
    `${ADULT} [${YEARS}] [$] [et|and|und|e|what about|how about] (toi|vous|you|u|wbu|hbu|du|tu|te) $`,
  ],
  asksNumber: [
    `(combien (de|d'|tu|ça)|depuis (quand|longtemps)|à quel âge|quel âge (tu avais|avais-tu|t'avais)|how old (were|is|s)|wie alt (ist|isch)|(il|elle|ils|elles) (a|ont) quel âge|quanti anni hanno|quanti anni ha $|wie alt warst|anni avevi|da quanti|quelle heure|quel (jour|étage|numéro|arrondissement)|how (many|much|long)|what time|when (did|do|are|will|is)|quand $|wie (viel/e|lange|spät)|wieviel/e|wann !(bist)|da quando|^ quando !(sei)|quanto|quante|quanti !(anni)|che ora|mental/ement|mentally)`,
  ],
};
