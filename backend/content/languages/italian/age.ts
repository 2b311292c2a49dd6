import { CHILD_AGE, END, LAUGHTER, SMALL_NUMBER, SUM, TEEN_AGE, YEAR } from '../common';
import type { Phrases } from '../language';

export const TEEN = `(${TEEN_AGE}|tredici|quattordici|quindici|sedici|diciassette)`;
const CHILD = `(${CHILD_AGE}|undici|dodici)`;
const AGE = `(${TEEN}|${CHILD})`;
const ADULT = "((18|diciotto) anni|diciott'anni)";
const TEENAGER = 'tredicenne|quattordicenne|quindicenne|sedicenne|diciassettenne';
const ONLY = '[in realtà] [solo|soltanto|appena|quasi|ancora|solamente]';
/** What follows an age, and not a length of time. */
const THEN = `(${END}|e|ed|ma|però|tu|te|ti|io|sono|cerco|vivo|abito|vengo|vado|faccio|frequento|mi|se|non|quindi|comunque|
  spero|scusa|va|ok|oggi|domani|adesso|ora|compiuti|appena|anch'io|anche|i miei|ho|vorrei|voglio|in realtà|da (poco|ieri|un mese)|
  (tra|fra) .. (giorni|settimana|settimane|mese|mesi|anno|anni)|l'anno prossimo|il (mese prossimo|prossimo)|
  (a|ad) (gennaio|febbraio|marzo|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre))`;

export const age: Phrases = {
  stated: {
    minor: [
      `sono (nata|nato) [a !($)] (nel|il .. ..|a !($) [del]) ${YEAR}`,
      `sono [un/a] (${TEEN_AGE}) enne`,
      `(ho ${ONLY}|ho appena (compiuto|fatto)|la mia [vera] età è) ${AGE} anni ${THEN}`,
      `ho compiuto ${TEEN} anni (ieri|oggi|da poco|il mese scorso|la settimana scorsa)`,
      `mi chiamo !(da|così) ${TEEN} anni ${THEN}`,
      `(compio|compirò|farò|avrò|devo [ancora] compiere) [i] (${TEEN} anni|${ADULT}) ${THEN}`,
      `(sono [ancora|un/a] minorenne|non sono [ancora] maggiorenne !(da))`,
      `(non ho (ancora|neanche|nemmeno) [compiuto]|ho meno di|ho quasi) ${ADULT} ${THEN}`,
      `sono (un/a/o) (ragazza|ragazzo|ragazzina|ragazzino|studente/ssa) di ${AGE} anni`,
      `sono [un/a] (${TEENAGER}) (${THEN}|di|che)`,
      `(18|quanti) anni [hai] [$] .. ne ho ${ONLY} ${TEEN} ($|e tu|in realtà)`,
    ],
  },
  hinted: {
    minor: [
      `((^|io|ciao|e|,) sono (del|classe|un/a) ${YEAR}|(^|ciao) (${TEENAGER}) !(nel|dentro)|(^|io|ciao) ho ${ONLY} ${TEEN} ($|haha|e tu))`,
      `((con|dall'alto dei) [i] miei ${TEEN} anni|(vado|sono) [ancora] (al liceo|alle superiori|alle medie) ${THEN}|ho mentito sull'età)`,
      `(ho ${ONLY}|faccio) ${AGE} anni`,
      `(in realtà ne ho ${ONLY} ${TEEN} $|ne ho ${ONLY} ${TEEN} (e tu|in realtà))`,
      `(non ho|faccio) ${ADULT}`,
      `(sarò|divento|diventerò|sono quasi) [finalmente] maggiorenne`,
      `((faccio|frequento|sono in) [la] (prima|seconda|terza) (media|superiore|liceo)|(vado|sono) ancora alle medie)`,
    ],
  },
  duration: [
    `anni [e (mezzo|passa|più)] (di|d'|in (più|meno|azienda|banca|questo|questa)|più|meno|alle spalle|davanti|come|nel/la|da (recuperare|scontare|pagare))`,
  ],
  otherwise: [
    `(non|mica) (ho ${ONLY} ${AGE}|sono [un/a] (minorenne|ragazzina|ragazzino|ragazza|ragazzo|${TEENAGER}))`,
    `anni (dentro|mentali|mentalmente|nel/la (cuore|testa))`,
    `(da quando|quando|mentalmente|dentro|come se|nella testa|nel cuore|di nuovo) ho`,
  ],
  retold: [
    `(lui|lei|qualcuno|figlio|figlia|nipote|sorella|fratello|alunno|alunna|mi|tutti) .. (dice/va|dicono|detto|scritto|risposto|risponde|urla/to|ripete)`,
    `((pensi|pensa/no|credi|crede|credono|sembra) che|(chiesto|chiede|chiedono) se|immagina|sogno|sognato|diario|ricordo|personaggio|romanzo|in (questa|quella) foto|nella foto|all'improvviso|a volte|certi giorni|ogni volta|con te)`,
    `((nel|estate|inverno|è il) ${SUM} [$]|^ ${SUM} [$])`,
  ],
  retracted: [
    `${AGE} anni (e (${SMALL_NUMBER})|.. (cioè|volevo dire|scusa|ops) ${SUM})`,
    `(scherzo $|scherzavo|sto scherzando|${CHILD} anni [$] (${LAUGHTER}|lo so|scusa))`,
    `(dice|detto|urla/to|ripete) (mio figlio|mia figlia|mio nipote|mia nipote)`,
  ],
};
