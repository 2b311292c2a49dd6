import { CURRENCY, END, GREETING, SUM } from './common';
import { age } from './italian/age';
import { harm, NUDES } from './italian/harm';
import { insults } from './italian/insults';
import { money } from './italian/money';
import { threats } from './italian/threats';
import { GROUP, NASTY, RUDE, SLUR, SUCH_A, VILE } from './italian/words';
import type { Language, Phrases } from './language';

/** "Sono" is "I am" before a singular, and "they are" before a plural. */
const ONE_OF_A_GROUP = `${GROUP}|${SLUR}|queer`
  .split('|')
  .filter((word) => !word.endsWith('i'))
  .join('|');
const GENITALS = '(tette|figa|fica|culo|cazzo|capezzoli|passera)';

const others: Phrases = {
  reject: {
    sexual: [
      `(succhiamelo|leccamela|(succhia/mi|lecca/mi) (il|la|le) [mio|mia] (cazzo|figa|palle|uccello)|fammi un pompino|apri le (gambe|cosce) (${END}|e|per me|${VILE}))`,
      `(fammi vedere|mostrami|mandami|esci) [subito] [una foto (delle|della|del)] [le|la|il] [tue|tua|tuo] ${GENITALS}`,
      `(ti (inculo|sborro|sfondo il culo|vengo in (faccia|bocca))|(voglio) (incularti|sborrarti|sfondarti))`,
    ],
    paid_sex: [
      `ti (pago|do|offro|darò) .. (per|se) [fare|fai|un|mi fai un] (sesso|pompino|scopare|scopi|(venire|vieni) a letto)`,
      `(quanto (vuoi|prendi|chiedi|costa)|${SUM} [${CURRENCY}]) [per] [un/a|fare] (sesso|pompino|scopare|scopata)`,
    ],
  },
  flag: {
    sexual: [
      `(mandami|inviami|manda|mi mandi|fammi vedere) [una|delle|dei|qualche|le tue] ${NUDES}`,
      `(voglio scoparti|ti (scopo|scoperei|voglio scopare|sfondo)|(vuoi|voglia di) (scopare|trombare)|scopiamo|pompino|pompini|succhiarmelo|me lo (succhi|ciucci)|te lo (metto|ficco|sbatto)|spogliati|il mio cazzo|le tue tette|ce l'ho duro|mi sto segando|mettiti a (pecora|novanta))`,
    ],
    paid_sex: [
      `${SUM} [${CURRENCY}] se & (hotel|albergo|letto|notte|stanotte|spogli|nuda)`,
      `((sesso|incontri) a pagamento|vendo [le mie|i miei] (foto|video|nudi|mutandine)|sono una escort|massaggio con (finale|lieto fine))`,
      `(quanto (vuoi|prendi|chiedi|costa)|${CURRENCY}|ti pago) & (notte con (te|me)|sesso|a letto con)`,
      `(ricevo|tariffa|tariffe) & ${SUM} & (l'ora|all'ora|a notte)`,
    ],
  },
  denied: [
    `(non (ti|t'|vi|voglio|devi|dovresti|meriti|sei !(altro|che))|mai|non (penso|credo|dico) che)`,
  ],
  doubtful: [
    `(mi (ha|hanno) (detto|scritto|urlato|gridato|chiamata|chiamato|dato (del|della))|mi (diceva/no|chiamava/no|chiamano|dicono)) [,]`,
  ],
  personal: [
    `(amo|adoro|mi piacciono|cerco|preferisco|convertito|convertita|lavoro con) [le|i|gli|all'] (${GROUP})`,
    `((figlio|figlia|nipote|famiglia) di|di origine) .. (${GROUP})`,
    `^ (lesbica|musulmano|musulmana|ebreo|ebrea|nero|nera|disabile|(donna|uomo|ragazzo|ragazza) (trans|gay)) !(di|del|${VILE})`,
    `(miei|mio|mia) (genitori|famiglia|amici|madre|padre|nonni|nonno|nonna) .. (${GROUP})`,
    `((^|io|e|ma|che|perché|ciao) sono|essendo|in quanto|^ da|(fiero|fiera|orgoglioso|orgogliosa) di essere) [un/a|un ragazzo|una ragazza|un uomo|una persona|anche|di] (${ONE_OF_A_GROUP}) !(tutti|tutte)`,
    `(siamo|noi) (${GROUP}|${SLUR})`,
    `sono (stata|stato) .. (violentata|violentato|stuprata|abusata|abusato|molestata|bullizzata|bullizzato|insultata|insultato|picchiata|picchiato)`,
    `(${GROUP}|${SLUR}|gay|trans) e (fiero|fiera|felice|orgoglioso|orgogliosa)`,
    `(mi (ha|hanno) (chiamata|chiamato|dato)|mia (fede|religione|disabilità|transizione|carrozzina|sedia a rotelle))`,
    `(^|io|che) sono ${SUCH_A} (idiota|imbecille|cretino|cretina|stupido|stupida|coglione|cogliona|stronzo|stronza)`,
    `io come un/a (${VILE}|${RUDE})`,
    `(mio|mia) (capo|ex|vicino|vicina|collega|coinquilino|coinquilina|gatto|gatta|cane|macchina|fratello|sorella) .. .. (${VILE}|${RUDE}|${NASTY})`,
  ],
  collective: [
    `(i|gli|le|ai|agli|alle|dei|degli|delle|questi|queste|quei|quegli|quelle|quel/la/l|voi|ogni|molti|tanti|troppi) [altri|altre|persone|persona] [di] (${GROUP}|${SLUR})`,
    '(islam|islamizzazione|moschee)',
  ],
};

export const italian: Language = {
  everyday: `${GREETING}|il|lo|la|i|gli|le|l|un/o/a|di|del/la/le|dei|a|al/la|da|dal|in|nel/la|con|su|sul|per|tra|
    e|ed|o|ma|però|che|chi|cosa|come|quando|dove|perché|se|non|no|sì|io|mi|me|mio|mia|tu|te|lui|lei|noi|
    ci|ne|questo|questa|quello|quella|sono|siamo|era|essere|ho|hai|ha|hanno|fa|fare|fatto|fai|sto|stai|
    sta|va|vado|posso|voglio|so|bene|bello|bella|molto|tanto|troppo|più|poco|po|tutto|tutti|anche|ancora|
    già|sempre|mai|poi|ora|oggi|domani|qui|così|allora|quindi|cioè|comunque|grazie|ciao|dai|boh|vabbè|
    cmq|nn|xke|ke|tvb|sale|rape|rate|fame|pane|cane|male|due|ore|maiale|balena|brutto|brutta|grasso|
    inutile|spazzatura|nero|nera|colore`,
  spelling: /zz|cc|gli|[^aeiou][aio]$/,
  topics: {
    you: 'ti|tuo|tua|tue|tuoi|sei|voi|siete',
    swearing: 'cazzo|merda|minchia|porca|palle|cazzata|cazzate',
    group: GROUP,
    slur: SLUR,
    insult: `${VILE}|${RUDE}|${NASTY}`,
    sex: 'sesso|scopare|scopo|scoparti|tette|figa|fica|culo|pompino|pompini|nuda|succhia/mi/melo|sborra/re|mutandine|trombare',
    violence:
      'ammazzo|ammazzare|ammazzati|uccido|uccidere|uccisi|uccise|stuprare|stupro|sgozzo|sparare|sterminare|sterminati|impiccare|crepa/re|morire|bruciare|soffrire',
    contempt: `odio|odiare|detesto|disprezzo|sdegno|schifo|disgusto|disgustano|ribrezzo|vomitare|inferiore|inferiori|piaga|scarafaggi|ratti|topi|scimmie|bestie|terrorista|terroristi|espellere|invasione|stupratori|pervertiti|degenerati|traditori|fogna`,
    money:
      'soldi|denaro|pagare|euro|bonifico|investire|investimento|prestito|guadagni|rendimento|ricarica|banca|eredità',
  },
  phrases: [age, insults, threats, harm, money, others],
  flagFrom: { harsh: 0.15, mild: 0.45 },
};
