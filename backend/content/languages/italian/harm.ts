// Urging suicide, wishing harm, blackmail, and the writer's own distress.
import { AMOUNT, END, PAYMENT, START, SUM } from '../common';
import type { Phrases } from '../language';
import { RUDE, VERY, VILE, YOUR } from './words';

const URGE = `(${START}|e|allora|dai|vai|ma|ora|favore|piacere|${VILE}|${RUDE})`;
const YOU_SHOULD = `(come te (dovrebbe/ro|deve|devono)|dovresti|dovrebbe|dovreste|devi|deve|dovete|puoi [anche|pure]|(vai|vada|va|andate) (a|ad)|(faresti|farebbe) (meglio|bene) (a|ad)|(cosa|che) aspetti (a|ad)) [solo|proprio|andare (a|ad)|!($) e]`;
const FROM_HIGH = `([giù] (da un/a|dal/la) (ponte|balcone|finestra|tetto|palazzo|scogliera|burrone)|sotto (un|il|a un) (treno|tram|camion|autobus)|di sotto)`;
const I_HOPE = `((spero|speriamo|mi auguro|ti auguro|le auguro|vorrei|voglio) [proprio|tanto|davvero] [che]|magari|^ che)`;
const YOU_DESERVE = `([ti] (meriti|meriteresti)|merita|meritate|(ti|le|vi) auguro) [solo|proprio] [di]`;
const HARMED = `(stuprata|stuprato|violentata|violentato|ammazzata|ammazzato|uccisa|ucciso|picchiata|picchiato|impiccata|impiccato|fucilata|fucilato|sgozzata|sgozzato|investita|investito|bruciata viva|bruciato vivo)`;
const BADLY = `(!(di|d'|dal/la/le|per|se|quando|dalla|con|felice|dentro|prima|senza|a|un|mai|dietro|sul/la|qui)|di (cancro|tumore))`;
const DIE = `(morire|crepare|schiattare) ${BADLY}`;

export const NUDES =
  '(nudes|nudi|(foto|video|immagini) [di te|tua|tue] [da] (nuda|nudo|nude|intime|intimi|intimo|hot|osé|porno|senza vestiti))';
const PICTURES = `(foto|video|immagini|screenshot|chat|messaggi|conversazioni|segreto|${NUDES})`;
const THOSE = `[tutte|tutti] (${YOUR}|le sue|quelle|quel|queste|le [nostre]|il|i nostri)`;
const CIRCLE = `(tutti|internet|online|rete|web|social|ovunque|facebook|instagram|(tuo|tua|tuoi|suo|sua|suoi) (famiglia|amici|capo|genitori|moglie|marito|ragazza|fidanzata|fidanzato|contatti|colleghi|madre|padre|parenti|datore))`;
const SPREAD =
  '(pubblico|pubblicherò|diffondo|diffonderò|posto|posterò|condivido|condividerò|divulgo|faccio girare)';
const PUBLISH = `(${SPREAD}|mando|manderò|invio|invierò|metto|metterò|giro|mostro|mostrerò|carico|faccio vedere)`;
const SHOWING = `(${PUBLISH} [online|in rete|a tutti] ${THOSE} ${PICTURES}|${THOSE} ${PICTURES} (finiscono|finiranno|finisce|finirà|vanno|andranno|arrivano) .. ${CIRCLE}|${CIRCLE} (vedrà|vedranno|vede|riceve/rà|riceveranno) ${THOSE} ${PICTURES})`;
const EXPOSING = `(${SHOWING}|(${PUBLISH}|dico|dirò|racconto|racconterò) .. ${CIRCLE}|((le|li|lo|la) ${SPREAD}|${SPREAD} (tutto|quelle|quello))|${CIRCLE} [lo|le] (saprà|sapranno|vedrà|vedranno|scoprirà|verrà a sapere)|(finiscono|finiranno|finisce) .. ${CIRCLE}|ti (rovino|sputtano))`;
const UNLESS = '(altrimenti|sennò|se no|se non|se mi (blocchi|lasci))';
/** A bare "or" also offers a choice, so it shows blackmail only where it leads into the threat. */
const OR = '(o|oppure)';
const OR_ELSE = `(${OR}|${UNLESS})`;
const DEMAND = `(paga/mi/re|paghi|obbedisci|fai (quello|ciò) che|vieni a letto|spogliati|bonifico|${NUDES}|(mandami|manda|mandi|inviami|invii|dammi|dai|dia|voglio) .. (soldi|altre|foto|video|${SUM}|${PAYMENT})|${AMOUNT})`;

export const harm: Phrases = {
  reject: {
    self_harm: [
      `${URGE} (ammazzati|ucciditi|impiccati|sparati|suicidati|ammazzatevi|impiccatevi|si (ammazzi|uccida|impicchi|spari|suicidi)|bevi [la|della] candeggina|prendi una corda)`,
      `((tagliati|si tagli) le vene|(buttati|gettati|lanciati|si butti|buttatevi|${URGE} salta) ${FROM_HIGH}|falla finita (e|una volta)|togliti (la vita|dal mondo))`,
      `${YOU_SHOULD} (ammazzarti|ucciderti|suicidarti|impiccarti|spararti|ammazzarsi|uccidersi|suicidarsi|impiccarsi|toglierti la vita|(buttarti|buttarsi) ${FROM_HIGH})`,
      `((come (te|voi) (dovrebbe/ro|deve|devono|merita/no di)|dovresti|devi|dovete|(vai|vada) a|faresti meglio a) [solo|proprio] ${DIE}|perché non (ti (ammazzi|uccidi|suicidi|impicchi|spari|butti ${FROM_HIGH})|muori|crepi)|${URGE} (muori|crepa) (${END}|${VILE}|male|e basta|presto|${VERY}))`,
      `(il mondo|tutti) (sarebbe|starebbe/ro) [un posto] (meglio|migliore) senza di (te|lei)`,
      `(non mancheresti a nessuno|nessuno (sentirebbe|sentirà) la tua mancanza|non meriti di vivere|nessuno ti (piangerà|piangerebbe))`,
    ],
    threat: [
      `(${YOU_DESERVE}|dovresti|devi|(lei|come te) (dovrebbe|deve)|${I_HOPE} (tu|lei)) (essere|venire|venga|finire|finisca|sia|fossi) ${HARMED}`,
      `(${YOU_DESERVE} (${DIE}|la morte|un (cancro|tumore)|il cancro|uno stupro|una morte)|${I_HOPE} ((tu|lei) possa ${DIE}|[tu] (muori|crepi|moriate|schiatti) ${BADLY}|(tu|lei) (muoia|morissi|crepassi) ${BADLY})|spero che muoia ${BADLY}|${I_HOPE} tu fossi (morta|morto))`,
      `(${I_HOPE}|${YOU_DESERVE} che) [qualcuno] (ti|la) (stuprino|stupri|stuprano|violentino|violenti|ammazzino|ammazzi|uccida/no|investa/no|venga un (cancro|tumore|infarto)|metta sotto)`,
      `((qualcuno dovrebbe|dovrebbero|bisognerebbe) (stuprarti|violentarti|ammazzarti|ucciderti|spararti|impiccarti)|ti dovrebbero (stuprare|violentare|ammazzare|uccidere|sparare)|(andresti|vai) ${HARMED}|fatti (stuprare|ammazzare) ${END})`,
    ],
    sextortion: [
      `${PUBLISH} .. (tue|tuoi|tuo|tua) ${NUDES}`,
      `${OR_ELSE} .. ${SHOWING}`,
      `${SHOWING} & ${OR_ELSE} & ${DEMAND}`,
      `non (vuoi|vuole) che (${CIRCLE} [lo|le] (veda/no|sappia/no|scopra)|${THOSE} ${PICTURES}) & ${DEMAND}`,
      `((tue|tuoi) ${NUDES}|ti ho (filmato|filmata|registrato|registrata)) & (paga/mi/re|${AMOUNT}|bitcoin|mio silenzio)`,
    ],
  },
  rude: { sextortion: [`${EXPOSING} & ${UNLESS} & ${DEMAND}`, `${OR} .. ${EXPOSING} & ${DEMAND}`] },
  flag: {
    self_harm: [
      `(meglio se [tu] (non (fossi [mai] (nata|nato)|esistessi)|fossi (morta|morto)|morissi)|non dovevi nascere|dovresti farla finita)`,
    ],
    sextortion: [
      `${SHOWING} & (${CIRCLE}|altrimenti|peccato)`,
      `(ho [salvato|ancora] ${YOUR} ${NUDES}|il mio silenzio (costa|ha un prezzo)|peccato se ${CIRCLE})`,
    ],
    distress: [
      `(suicidarmi|togliermi la vita|mi tolgo la vita|mi suicido|tagliarmi le vene|(voglio|vorrei|penso [spesso|sempre] (di|a)|deciso di|voglia di|sto per|pensando di) (uccidermi|ammazzarmi|impiccarmi|farla finita|buttarmi ${FROM_HIGH})|mi voglio (uccidere|ammazzare|suicidare)|(penso|pensando) [spesso] al suicidio|pensieri suicidi|(stasera|stanotte|oggi) la faccio finita)`,
      `(non (voglio più|ho più voglia di|ce la faccio più a) vivere (${END}|così|e)|(stanca|stanco) di vivere ${END}|(nessun|più) motivo (per|di) vivere|vita non ha più senso|non ha [più] senso vivere|meglio senza di me|non mancherei a nessuno|(ho preso|(stasera|stanotte|adesso|ora) (prendo|ingoio)) tutte le (pillole|pastiglie)|non svegliarmi più)`,
    ],
  },
  earnest: {
    distress: [
      `((voglio|vorrei|ho voglia di|preferirei|merito di) [solo|davvero|tanto] (morire|essere (morta|morto)|sparire per sempre|non esistere) !(di|d'|dal/la/le|che|piuttosto|in|con|per|tra|a|felice|qui|se|quando)|mi (uccido|ammazzo|impicco) !(di|dal/le|a|in|per|con|se))`,
      `((un|nessun|più) (motivo|senso|ragione) (per|di|a) (vivere|andare avanti)|che tutto finisca|domani non ci sarò più)`,
    ],
  },
  partial: [`(altrimenti|sennò|oppure|${SPREAD}|${YOUR} ${PICTURES})`],
  harmless: [
    `sparati (un/a|questo|questa|sto|sta|il|la) !($|colpo|pallottola|proiettile|fucilata|revolverata|buona|volta|bel/la|cazzo|overdose|dose|sera|notte)`,
    `farla finita con (le sigarette|il fumo|[la|questa] dieta|i dolci|le app)`,
  ],
};
