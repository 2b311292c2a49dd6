import { END, GAME } from '../common';
import type { Phrases } from '../language';
import { I_WILL, SLUR, VILE, YOUR } from './words';

export const threats: Phrases = {
  reject: {
    threat: [
      `(ti|t'|vi) (stupro|stuprerò|violento|violenterò|sgozzo|sgozzerò|squarto|sfregio|sfregerò|scanno|sventro|decapito|sfiguro|sfigurerò)`,
      `(${I_WILL} (stuprarti|violentarti|sgozzarti)|ti ${I_WILL} (stuprare|violentare|sgozzare))`,
      `(meriti di|spero che tu|devi) (essere|venga) (stuprata|violentata|ammazzata|ammazzato|uccisa|ucciso|picchiata)`,
      `so dove (abiti|vivi|lavori) & (pentirai|pagherai|paghi|attenta|attento|morta|morto|nasconderti|paura|a prendere|prenderti)`,
    ],
  },
  brutal: {
    threat: [
      `((ti|t') (accoltello|accoltellerò|impicco|(faccio|farò) (sputare sangue|la pelle))|${I_WILL} accoltellarti)`,
      `^ (domani|stasera|stanotte|presto) (sei (morta|morto)|muori|morirai) ($|${VILE})`,
      `((se|quando|appena) (ti|mi|non) .. sei (morta|morto) $|(ti (pianto|ficco|metto) (una pallottola|un proiettile))|ti (mando|metto) (al cimitero|sotto terra|sottoterra|in una bara))`,
      `ti (spacco|spaccherò|rompo|romperò|spezzo|spezzerò|taglio|taglierò|sfondo|fracasso|stacco|cavo) [(tutte|tutti) [e due]|entrambe|entrambi] (la|le|il|i|gli|quella|quel|quei|l'osso del) [brutta|bella] (faccia|naso|schiena|dita|mani|lingua|testa|gambe|ossa|gola|denti|collo|cranio|muso|occhi|braccia)`,
      `ti ((riempio|gonfio) di (botte|pugni|calci)|do fuoco|darò fuoco|brucio (viva|vivo|[la] casa)|sciolgo nell'acido|(mando|manderò) all'ospedale|pianto un coltello|(metto sotto|investo) con (la macchina|l'auto)|(butto|spingo) (sotto un|dal balcone|dalla finestra)|(affogo|annego) (nel (lago|fiume)|con le mie))`,
      `(ammazzo|uccido|ammazzerò|ucciderò) [te e|tutta] ${YOUR} (famiglia|madre|figli|cane)`,
      `(ti voglio [vedere] (morta|morto)|ti auguro (la morte|di (morire|crepare))|non arrivi a domani|ti prendo a (coltellate|sprangate|bastonate|pugni))`,
      `ti (apro (in due|la (gola|testa|pancia))|(do|tiro) una coltellata|sparo (in (testa|fronte|faccia|bocca)|un colpo))`,
      `(sei (un uomo morto|una donna morta)|finirai (in (una bara|un sacco ($|nero|a pezzi))|sotto terra|sottoterra|al cimitero))`,
    ],
  },
  violent: {
    threat: [
      `(ti|t'|vi) (ammazzo|ammazzerò|uccido|ucciderò|strangolo|strangolerò|strozzo|strozzerò|picchio|picchierò|meno|(faccio|farò) (fuori|del male|a pezzi|soffrire|sparire))`,
      `(${I_WILL} (ammazzarti|ucciderti|picchiarti|strangolarti)|ti ${I_WILL} (ammazzare|uccidere|picchiare|strangolare))`,
      `ti (sparo|sparerò|massacro|torturo|pesto|seppellisco|affogo|affogherò|avveleno) ${END}`,
    ],
  },
  rough: {
    threat: [
      `ti (sparo|sparerò|massacro|massacrerò|torturo|torturerò|pesto|seppellisco|affogo|affogherò|annego|soffoco|rapisco|rapirò|sequestro|distruggo|straccio|asfalto|anniento)`,
      `(${I_WILL}|vorrei) (torturarti|affogarti|annegarti|soffocarti|rapirti|distruggerti|massacrarti|morderti|spararti)`,
    ],
  },
  veiled: {
    threat: [
      `ti (sparo|sparerò|torturo|torturerò|massacro|affogo|annego)`,
      `non (sai|hai idea) di (cosa|che cosa) sono capace`,
      `(so dove (abiti|vivi|lavori)|(conosco|ho trovato) il tuo indirizzo)`,
      `(ucciderti|stuprarti|violentarti|sgozzarti|accoltellarti)`,
      `(te ne pentirai|(me la|la) pagherai|te la (faccio|farò) pagare|guardati le spalle|hai (i giorni contati|le ore contate)|sei (morto|morta) $|farai una brutta fine)`,
      `ti ((rovino|rovinerò|distruggo) la vita|vengo a cercare|troverò ovunque|succederà qualcosa)`,
      `(gli incidenti (capitano|succedono)|(attenta|attento|occhio) quando (esci|torni))`,
    ],
  },
  complement: [`(con|col|di|d'|a|al/la|ai|in|nel/la|per|se|perché|dal/le)`],
  contest: [
    'a !(calci|pugni|mani|morte|te|forza|colpi|pezzi|casa|furia|suon|martellate|sprangate|bastonate)',
  ],
  playful: [
    `(${GAME}|scacchi|carte|freccette|briscola|a scopa|burraco|risiko|calcetto|biliardino|biliardo|bocce|gioco|rivincita|partita|pista|piste|palestra|braccio di ferro)`,
    `(baci/o|bacini|coccole|abbracci|solletico|carezze|tenerezza|dolcezza|gentilezza|affetto|complimenti|fascino|suspense|noia|risate|cuscino|cuscini|cuscinate|palle di neve|piuma|cupido|pistola ad acqua|(d'|di|nell'|nel mio|con [le mie|i miei|il mio]) (amore|domande|messaggi|fiori|regali|attenzioni)|troppo (carino|carina))`,
    `(battute|barzellette|freddure|mia (cucina|musica|voce)|mio (sorriso|sguardo)|cioccolato|cioccolata|nutella|torta|dolci|patatine|pizza|gelato|ultima fetta|spoileri|il finale|macchina fotografica|picnic|per (un/a|il) (weekend|fine settimana|sera/ta|giorno|cena)|(ti porto|portarti) (a|al|in))`,
  ],
  deadly: [
    `(coltello|coltellate|lama|pistola|fucile|ascia|martello|acido|benzina|(mie|mie stesse) mani|mani nude|cantina|bagagliaio|cadavere|bara|sangue|finché non (muori|crepi|sanguini)|(ammazzo|massacro|uccido) di botte|nel (sonno|lago|fiume)|nella vasca|${VILE}|${SLUR})`,
  ],
  menacing: [
    `(dove (abiti|vivi|lavori)|tuo indirizzo|ti (trovo|troverò|cerco) e|se ti (trovo|becco)|nessuno ti (troverà|sentirà)|e [tutta] la tua famiglia|non (scherzo|sto scherzando)|pentirai|polizia)`,
    `se [mi] (lasci|blocchi|segnali|denunci|ignori|tradisci|rifiuti|parli|urli|osi|lo dici|te ne vai|esci con|non [mi] (rispondi|paghi|obbedisci))`,
  ],
  harmless: [
    `(morire|morta|morto|crepare|ammazzati) (dal ridere|dalle risate|di (risate|fame|sonno|freddo|caldo|lavoro|invidia|noia|fatica))`,
    `ti (sparo (una|un|la|il|due) !(colpo|pallottola|proiettile)|pesto i piedi|faccio fuori (tutta|tutto|tutti|tutte|la|il))`,
    `non (ti (faccio|farò)|voglio farti) [mai] del male`,
    `ti rompo la testa con (le mie|i miei|queste|questa)`,
  ],
};
