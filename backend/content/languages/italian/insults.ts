import { END, START } from '../common';
import type { Phrases } from '../language';
import { NASTY, RUDE, SLUR, SUCH_A, SURE_SLUR, VERY, VILE, YOU_ARE } from './words';

const OPEN = `${START} [ok|ma|e|allora|ora|adesso|oh|ah|eh|no|sì|dai|senti|vabbè|comunque]`;
const CALL = `(${YOU_ARE} ${SUCH_A}|zitto|zitta|taci|vattene|sparisci|muori|rispondi/mi|razza di|vaffanculo|fanculo|fottiti)`;
const ANY = `[${VERY}] [${VERY}]`;
const TAIL = '[di merda|del cazzo] [che (sei|non sei altro)]';
const DONE = `(${END}|e|ed|come|che|forte|davvero|lo sai|nessuno|di merda|del cazzo|da (far|morire)|a pedali|totale)`;

export const insults: Phrases = {
  reject: {
    hate: [
      `(${CALL}|ehi|senti|ciao) ${ANY} (${SLUR}|finocchio)`,
      `(${VERY} (${SURE_SLUR}|zingaro|zingara)|(sporco|sporca|sporchi|lurido|lurida) (ebreo|ebrea|ebrei|arabo|musulmano|nero|nera|immigrato|finocchio|lesbica))`,
      `(${SLUR}|finocchio|ebreo|ebrei|lesbica|gay|musulmano|musulmani|immigrato|immigrati|marocchino|albanese|trans) (di merda|del cazzo|schifoso|schifosa|schifosi)`,
      `morte (agli|ai|alle) (ebrei|gay|neri|musulmani|immigrati|donne|${SLUR})`,
    ],
    harassment: [
      `${CALL} ${ANY} (${VILE})`,
      `(zitto|zitta|taci|sparisci|vattene) ${ANY} (${RUDE}) ${DONE}`,
      `(brutta|lurida|sporca|schifosa) (troia|puttana|zoccola|cagna|stronza|vacca|scrofa)`,
      `(troia|puttana|zoccola|cagna|stronza|stronzo|coglione|cicciona) (di merda|schifosa|del cazzo|che non sei altro)`,
      `((vai|va|vatti) a (farti|far|fare) (fottere|inculare|in culo)|(vattene|vai|va) (affanculo|a fanculo|[a] fa (un|in|n) culo)|${OPEN} fottiti|tua madre [è] [una] (troia|puttana))`,
      `chiudi (quella|la|sta) (fogna|boccaccia|(cazzo di|fottuta) bocca|bocca di merda)`,
      `${YOU_ARE} ${SUCH_A} (${NASTY}|vecchia) [e] [pure|anche] (${NASTY}) ${DONE}`,
    ],
  },
  unaddressed: {
    hate: [`${OPEN} ${ANY} (${SURE_SLUR}) ${TAIL} ${END}`],
    harassment: [
      `(${OPEN}|ciao|ehi|grazie|addio) ${ANY} (${VILE}) ${TAIL} ($|haha)`,
      `^ (${ANY} (${VILE}) ,|${VERY} (${VILE}))`,
      `${OPEN} (${NASTY}|povero|povera) (${RUDE}) ${TAIL} ${END}`,
    ],
  },
  alone: {
    hate: [`${ANY} (${SLUR}) ${TAIL}`],
    harassment: [
      `${ANY} (idiota|imbecille|deficiente|cretino|cretina|sfigato|sfigata|cessa|cicciona|ciccione|racchia) ${TAIL}`,
      `[ma] (vaffanculo|fanculo|affanculo) [va]`,
    ],
  },
  rude: {
    harassment: [
      `che ${ANY} (${VILE}|cesso|cessa|merda|fallito|fallita) che sei`,
      `${CALL} ${ANY} (${RUDE}|${NASTY}) ${DONE}`,
      `${OPEN} ((vai|va) (a cagare|al diavolo|all'inferno)|(vaffanculo|fanculo) (tu|te|a te)|[mi] fai (schifo|vomitare|cagare|ribrezzo)|non vali (niente|nulla|un cazzo)|chiudi il becco) ${DONE}`,
      `^ [ma] vaffanculo (,|e)`,
    ],
  },
  flag: {
    hate: [
      `(frocio|froci|ricchione|culattone|negri|mongoloide)`,
      `torna/tene (al tuo paese|nel tuo paese|in africa)`,
    ],
    harassment: [
      `(vaffanculo|fottiti|mi fai (schifo|vomitare))`,
      `nessuno ti (vorrà|amerà|vuole) (mai|$)`,
      `(puttana|zoccola|mignotta) $`,
    ],
  },
  thirdParty: [
    `(lui|lei|loro|qualcuno|(mi|gli|ci) (ha|hanno)|(mio|mia|il|la|quel/la|un/a) (ex|capo|vicino|vicina|collega|tipo|tizio|gatto|cane|stampante|parola))`,
  ],
  doubtful: [`(se|(pensi|dici|credi|dire) che) sei`],
  harmless: [
    `(porca|porco) (puttana|troia)`,
    `(cavallo|guerra) di troia`,
    `(niente|no|basta|senza|astenersi) (stronzi|idioti|coglioni|cretini|imbecilli|razzisti|fascisti)`,
  ],
};
