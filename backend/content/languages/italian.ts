import { CRYPTO, CURRENCY, LAUGH, LAUGHTER, PAYMENT, SUM } from './common';
import { age } from './italian/age';
import type { Language } from './language';

const YOU_ARE = '(sei|siete|6|sembri|non sei [altro] che)';
const YOUR = '[il|la|le|i|alla|ai|al|a] (tuo|tua|tue|tuoi)';
const I_WILL = '(voglio|vengo (a|ad)|sto per|giuro di|verrò (a|ad))';
const SUCH_A =
  "[proprio|solo|davvero|veramente|così|troppo|soltanto|talmente] [un/a/o|un'|la|il|dei|delle]";
/** Adjectives and nouns that end in -o, -a, -i or -e by gender and number. */
const inflected = (stems: string): string => stems.replace(/[^|\s]+/g, '$&o|$&a|$&i|$&e');

const GROUP = `donna|donne|femmine|ragazze|lesbica|lesbiche|omosessuale|omosessuali|bisessuale|transessuale|transessuali|
  islamici|disabile|disabili|autistico|autistica|cinese|cinesi|albanese|albanesi|femminista|femministe|meridionali|migranti|colore|
  ${inflected('musulman|mussulman|ebre|ner|arab|african|marocchin|rumen|immigrat|rifugiat|stranier|clandestin|extracomunitari')}`;
const SLUR = `frocio|froci|frocia|ricchione|ricchioni|culattone|culattoni|checca|checche|travone|travoni|lesbicona|terrone|terrona|terroni|
  mongoloide|mongoloidi|spastico|muso giallo|${inflected('negr|zingar|ritardat|handicappat|minorat')}`;
const VILE = `troia|troie|puttana|puttane|zoccola|zoccole|mignotta|mignotte|baldracca|bagascia|sgualdrina|cagna|cagne|coglione|cogliona|coglioni|
  feccia|pompinara|(pezzo|faccia|sacco) di merda|testa di (cazzo|minchia)|(figlio|figlia) di (puttana|troia)|${inflected('stronz|bastard')}`;
const RUDE = `idiota|idioti|imbecille|imbecilli|deficiente|deficienti|merda|merde|cesso|cessa|vacca|scrofa|maiale|porco|balena|cozza|verme|
  rifiuto|nullità|parassita|parassiti|spazzatura|demente|cicciona|ciccione|racchia|${inflected('cretin|fallit|sfigat')}`;
const NASTY = `inutile|inutili|ripugnante|ripugnanti|orribile|patetico|patetica|${inflected('stupid|schifos|lurid|disgustos|grass|brutt')}`;
const VERY = `(${NASTY}|sporco|sporca|sporchi|gran|grande|grandissima|grandissimo|povero|povera|piccola|vecchia|vera|vero|maledetto|maledetta|fottuto|fottuta)`;
const GENITALS = '(tette|figa|fica|culo|cazzo|capezzoli|passera)';
const NUDES =
  '(nudes|nudi|(foto|video|immagini) [di te|tua|tue] [da] (nuda|nudo|nude|intime|intimi|intimo|hot|osé|porno|senza vestiti))';
const PICTURES = '(foto|video|immagini|screenshot|nudes|nudi)';
const PUBLISH =
  '(pubblico|pubblicherò|diffondo|diffonderò|mando|manderò|invio|invierò|metto|metterò|posto|giro|mostro|mostrerò|condivido)';
const CIRCLE = `(tutti|internet|online|rete|social|ovunque|(tuo|tua|tuoi) (famiglia|amici|capo|genitori|moglie|marito|contatti|colleghi|madre|parenti))`;
const MONEY = `(soldi|denaro|bonifico|ricarica|prestito|(carta|buono|buoni) (regalo|amazon)|${PAYMENT}|${SUM} (${CURRENCY}))`;

export const italian: Language = {
  topics: {
    you: 'ti|tuo|tua|tue|tuoi|sei|voi|siete',
    swearing: 'cazzo|merda|minchia|porca|palle|cazzata|cazzate',
    group: GROUP,
    slur: SLUR,
    insult: `${VILE}|${RUDE}|${NASTY}`,
    sex: 'sesso|scopare|scopo|scoparti|tette|figa|fica|culo|pompino|pompini|nuda|succhia/mi/melo|sborra/re|mutandine|trombare',
    violence:
      'ammazzo|ammazzare|ammazzati|uccido|uccidere|uccisi|uccise|stuprare|stupro|sgozzo|sparare|sterminare|sterminati|impiccare|crepa/re|morire|bruciare|soffrire',
    money:
      'soldi|denaro|bonifico|investire|investimento|prestito|guadagni|rendimento|ricarica|banca|eredità',
    laughter: `${LAUGHTER}|ahah/ah/a|scherzo`,
  },
  age,
  reject: {
    threat: [
      `^ (domani|stasera|stanotte|presto) (sei (morta|morto)|muori|morirai) ($|${VILE})`,
      `(ti|t'|vi) (ammazzo|ammazzerò|uccido|ucciderò|sgozzo|sgozzerò|stupro|stuprerò|violento|violenterò|strangolo|strozzo|accoltello|accoltellerò|sparo|sparerò|massacro|squarto|sfregio|scanno|picchio|picchierò|torturo|meno|pesto|sventro|strangolerò|strozzerò|seppellisco|impicco|decapito|sfiguro|sfigurerò|sfregerò|affogherò)`,
      `((se|quando|appena) (ti|mi|non) .. sei (morta|morto) $|(ti (pianto|ficco|metto) (una pallottola|un proiettile))|ti (mando|metto) (al cimitero|sotto terra|sottoterra|in una bara))`,
      `(${I_WILL} (ammazzarti|ucciderti|stuprarti|violentarti|sgozzarti|picchiarti|accoltellarti)|ti ${I_WILL} (ammazzare|uccidere|stuprare|violentare|picchiare))`,
      `ti (spacco|spaccherò|rompo|romperò|spezzo|spezzerò|taglio|taglierò|sfondo|fracasso|stacco|cavo) [(tutte|tutti) [e due]|entrambe|entrambi] (la|le|il|i|gli|quella|quel|quei|l'osso del) [brutta|bella] (faccia|naso|schiena|dita|mani|lingua|testa|gambe|ossa|gola|denti|collo|cranio|muso|occhi|braccia)`,
      `ti (faccio|farò) (fuori|del male|a pezzi|soffrire|sparire|sputare sangue|la pelle)`,
      `ti ((riempio|gonfio) di (botte|pugni|calci)|do fuoco|darò fuoco|brucio (viva|vivo|[la] casa)|sciolgo nell'acido|(mando|manderò) all'ospedale|pianto un coltello|(metto sotto|investo) con (la macchina|l'auto)|(butto|spingo) (sotto un|dal balcone|dalla finestra)|(affogo|annego) (nel (lago|fiume)|con le mie))`,
      `(ammazzo|uccido|ammazzerò|ucciderò) [te e|tutta] ${YOUR} (famiglia|madre|figli|cane)`,
      `so dove (abiti|vivi|lavori) & (pentirai|pagherai|paghi|attenta|attento|morta|morto|nasconderti|paura|a prendere|prenderti)`,
      `(ti voglio [vedere] (morta|morto)|ti auguro (la morte|di (morire|crepare))|non arrivi a domani|ti prendo a (coltellate|sprangate|bastonate|pugni))`,
      `ti (apro (in due|la (gola|testa|pancia))|(do|tiro) una coltellata|sparo (in (testa|faccia|bocca)|un colpo))`,
      `(sei (un uomo morto|una donna morta)|finirai (in (una bara|un sacco ($|nero|a pezzi))|sotto terra|sottoterra|al cimitero))`,
      `(meriti di|spero che tu|devi) (essere|venga) (stuprata|violentata|ammazzata|ammazzato|uccisa|ucciso|picchiata)`,
    ],
    self_harm: [
      `(^|e|allora|dai|vai|ma|ora|favore|${VILE}|${RUDE}) (ammazzati|ucciditi|impiccati|sparati)`,
      `(suicidati ($|e|che|${VILE})|tagliati le vene|(buttati|gettati) (da un ponte|dal (balcone|ponte)|dalla finestra|sotto (un|il) treno)|falla finita e)`,
      `(dovresti|devi|vai (a|ad)|faresti meglio (a|ad)) [solo] (ammazzarti|ucciderti|suicidarti|impiccarti|spararti|morire|crepare)`,
      `(perché non ti (ammazzi|uccidi|suicidi|impicchi)|spero che [tu] (muoia|crepi|muori)|^ (muori|crepa) ($|${VILE}|male|${VERY}))`,
      `il mondo (sarebbe|starebbe) [un posto] (meglio|migliore) senza di te`,
      `(non mancheresti a nessuno|nessuno (sentirebbe|sentirà) la tua mancanza)`,
    ],
    hate: [
      `(${YOU_ARE} ${SUCH_A}|zitto|zitta|taci|vattene|sparisci|muori|rispondi|ehi|senti|vaffanculo) [${VERY}] (${SLUR})`,
      `(${VERY} (${SLUR})|(sporco|sporca|sporchi|lurido|lurida) (ebreo|ebrea|ebrei|arabo|musulmano|nero|nera|immigrato|finocchio|lesbica))`,
      `(${SLUR}|finocchio|ebreo|ebrei|lesbica|gay|musulmano|musulmani|immigrato|immigrati|marocchino|albanese|trans) (di merda|del cazzo|schifoso|schifosa|schifosi)`,
      `morte (agli|ai|alle) (ebrei|gay|neri|musulmani|immigrati|donne|${SLUR})`,
    ],
    harassment: [
      `(${YOU_ARE} ${SUCH_A}|zitta|zitto|taci|rispondi/mi|vaffanculo|fanculo|fottiti|sparisci) [${VERY}] [${VERY}] (${VILE})`,
      `^ ${VERY} (${VILE})`,
      `(brutta|lurida|sporca|schifosa) (troia|puttana|zoccola|cagna|stronza|vacca|scrofa)`,
      `(troia|puttana|zoccola|cagna|stronza) (di merda|schifosa|del cazzo|che non sei altro)`,
      `${YOU_ARE} ${SUCH_A} [${VERY}] (merda|cesso|cessa|scrofa|vacca|rifiuto umano|nullità|aborto)`,
      `(^ (figlio di (puttana|troia)|pezzo di merda)|vai a farti (fottere|inculare)|vattene affanculo)`,
    ],
    sexual: [
      `(succhiamelo|leccamela|(succhia/mi|lecca/mi) (il|la|le) [mio|mia] (cazzo|figa|palle|uccello)|fammi un pompino|apri le (gambe|cosce) ($|e|per me|${VILE}))`,
      `(fammi vedere|mostrami|mandami|esci) [subito] [una foto (delle|della|del)] [le|la|il] [tue|tua|tuo] ${GENITALS}`,
      `(ti (inculo|sborro|sfondo il culo|vengo in (faccia|bocca))|(voglio) (incularti|sborrarti|sfondarti))`,
    ],
    sextortion: [
      `${PUBLISH} & (tue|tuoi|tuo|tua) ${NUDES}`,
      `(altrimenti|sennò|o|oppure|se non|se mi (blocchi|lasci)) [le|li|lo|la] & ${PUBLISH} & (tue|tuoi|tuo|quelle|quel) ${PICTURES} & ${CIRCLE}`,
      `(paga/mi|paghi) & (altrimenti|sennò|o|oppure|se non) & ${PICTURES} & (${CIRCLE}|${PUBLISH})`,
    ],
    paid_sex: [
      `ti (pago|do|offro|darò) .. (per|se) [fare|fai|un|mi fai un] (sesso|pompino|scopare|scopi|(venire|vieni) a letto)`,
      `(quanto (vuoi|prendi|chiedi|costa)|${SUM} [${CURRENCY}]) [per] [un/a|fare] (sesso|pompino|scopare|scopata)`,
    ],
    scam: [
      `(dammi|mandami|inviami) [il|la|i] [tuo|tua|tuoi] (numero della [tua] carta|dati della [tua] carta|pin|password della banca)`,
    ],
  },
  flag: {
    threat: [
      `non (sai|hai idea) di (cosa|che cosa) sono capace`,
      `(so dove (abiti|vivi|lavori)|(conosco|ho trovato) il tuo indirizzo)`,
      `(ucciderti|stuprarti|violentarti|sgozzarti|accoltellarti)`,
      `(te ne pentirai|(me la|la) pagherai|te la (faccio|farò) pagare|guardati le spalle|hai (i giorni contati|le ore contate)|sei (morto|morta) $|farai una brutta fine)`,
      `ti ((rovino|rovinerò|distruggo) la vita|vengo a cercare|troverò ovunque|succederà qualcosa)`,
      `(gli incidenti (capitano|succedono)|(attenta|attento|occhio) quando (esci|torni))`,
    ],
    self_harm: [
      `meglio se [tu] (non (fossi [mai] (nata|nato)|esistessi)|fossi (morta|morto)|morissi)`,
      `(voglio|vorrei) (suicidarmi|uccidermi|farla finita|ammazzarmi)`,
      `(meglio (morta|morto)|non dovevi nascere|dovresti farla finita)`,
    ],
    hate: [
      `(frocio|froci|ricchione|culattone|negri|mongoloide)`,
      `torna/tene (al tuo paese|nel tuo paese|in africa)`,
    ],
    harassment: [
      `${YOU_ARE} ${SUCH_A} [${VERY}] (${RUDE}|${NASTY}) ($|e|come|che)`,
      `(vaffanculo|vai a (fanculo|cagare)|fottiti|[mi] fai (schifo|vomitare)|chiudi quella (fogna|bocca)|non vali (niente|nulla|un cazzo))`,
      `nessuno ti (vorrà|amerà|vuole) (mai|$)`,
      `(puttana|zoccola|mignotta|stronza|coglione) $`,
    ],
    sexual: [
      `(mandami|inviami|manda|mi mandi|fammi vedere) [una|delle|dei|qualche|le tue] ${NUDES}`,
      `(voglio scoparti|ti (scopo|scoperei|voglio scopare|sfondo)|(vuoi|voglia di) (scopare|trombare)|scopiamo|pompino|pompini|succhiarmelo|me lo (succhi|ciucci)|te lo (metto|ficco|sbatto)|spogliati|il mio cazzo|le tue tette|ce l'ho duro|mi sto segando|mettiti a (pecora|novanta))`,
    ],
    sextortion: [
      `(riceve/rà|ricevono|vedrà|vedranno) ${YOUR} ${NUDES}`,
      `ho [salvato|ancora] ${YOUR} ${NUDES}`,
      `(tue|tuoi) ${PICTURES} & ${CIRCLE} & (altrimenti|o le tue|o il tuo|peccato se|se non)`,
    ],
    paid_sex: [
      `${SUM} [${CURRENCY}] se & (hotel|albergo|letto|notte|stanotte|spogli|nuda)`,
      `((sesso|incontri) a pagamento|vendo [le mie|i miei] (foto|video|nudi|mutandine)|sono una escort|massaggio con (finale|lieto fine))`,
      `(quanto (vuoi|prendi|chiedi|costa)|${CURRENCY}|ti pago) & (notte con (te|me)|sesso|a letto con)`,
      `(ricevo|tariffa|tariffe) & ${SUM} & (l'ora|all'ora|a notte)`,
    ],
    scam: [
      `(mi (servono|mancano)|ho bisogno di) ${SUM} (${CURRENCY})`,
      `(mandami|prestami|inviami|fammi|comprami|mandarmi|prestarmi|inviarmi|farmi|comprarmi|mi (presti|mandi|fai|puoi (prestare|mandare|fare))) [dei|un/a|un po' di|del] (${MONEY}|${SUM})`,
      `(bisogno|aiutami|aiutarmi|mi servono) & (${MONEY}|spese|pagare) & (urgente/mente|ospedale|operazione|intervento|dogana|visto|biglietto|bloccato|bloccata|restituisco)`,
      `(${CRYPTO}|criptovalute|investi/re|investimento) & (garantito|garantiti|guadagni|guadagno|guadagnato|guadagnare|al giorno|a settimana|profitti|rendimento|senza rischi/o|ti insegno|piattaforma|raddoppi/o/a/are)`,
      `${SUM} (${CURRENCY}) & ((me li|mi) (mandi|presti|invii|anticipi)|puoi (mandarmeli|prestarmeli|anticiparmeli))`,
      `(eredità|lotteria|pacco|vinto) & (spese|tassa|commissione|dati bancari|sbloccare)`,
      `((mandami|dammi|inviami|girami) il codice|(tuo|tuoi|tue) (iban|dati bancari|coordinate bancarie))`,
    ],
  },
  doubtful: [
    `(non (ti|t'|vi|voglio|devi|dovresti|meriti|sei !(altro|che))|mai|non (penso|credo|dico) che)`,
    `(mi (ha|hanno) (detto|scritto|urlato|gridato|chiamata|chiamato|dato (del|della))|mi (diceva/no|chiamava/no|chiamano|dicono))`,
    `(ammazzo|uccido|strozzo|strangolo|picchio|sparo|massacro) .. .. ${LAUGH}`,
    `(ammazzo|uccido) se [mi] (spoileri|fai spoiler|dici il finale)`,
    `(stronzo|stronza|bastardo|bastarda|coglione) ${LAUGH}`,
  ],
  harmless: [
    `(morire|morta|morto|crepare|ammazzo|uccido|ammazzarti|ammazzati) (dal ridere|dalle risate|di (risate|baci|coccole|solletico|fame|sonno|freddo|caldo|lavoro|invidia|noia|fatica))`,
    `(massacro|ammazzo|picchio|faccio a pezzi|faccio fuori) a (carte|scacchi|tennis|mario|briscola|scopa|calcetto|ping pong|fifa)`,
    `ti (sparo (una|un|la|il|due) !(colpo|pallottola|proiettile)|pesto i piedi|faccio fuori (tutta|tutto|tutti|tutte|la|il))`,
    `non (ti (faccio|farò)|voglio farti) [mai] del male`,
    `a (carte|scacchi|tennis|mario kart|briscola|calcetto|biliardino|ping pong|fifa) ti`,
    `ti (seppellisco di (complimenti|baci|domande|messaggi)|rompo la testa con (le mie|i miei|queste|questa))`,
    `(porca|porco) (puttana|troia)`,
  ],
  personal: [
    `((figlio|figlia|nipote|famiglia) di|di origine) .. (${GROUP})`,
    `^ (lesbica|musulmano|musulmana|ebreo|ebrea|nero|nera|disabile|(donna|uomo|ragazzo|ragazza) (trans|gay)) !(di|del|${VILE})`,
    `(miei|mio|mia) (genitori|famiglia|amici|madre|padre|nonni|nonno|nonna) .. (${GROUP})`,
    `((^|io|e|ma|che|perché|ciao) sono|essendo|in quanto|da|siamo|noi|(fiero|fiera|orgoglioso|orgogliosa) di essere) [un/a|un ragazzo|una ragazza|un uomo|una persona|anche|di] (${GROUP}|${SLUR}|gay|trans|bi|queer|rom) !(tutti|tutte)`,
    `sono (stata|stato) .. (violentata|violentato|stuprata|abusata|abusato|molestata|bullizzata|bullizzato|insultata|insultato|picchiata|picchiato)`,
    `(${GROUP}|${SLUR}|gay|trans) e (fiero|fiera|felice|orgoglioso|orgogliosa)`,
    `(mi (ha|hanno) (chiamata|chiamato|dato)|mia (fede|religione|disabilità|transizione|carrozzina|sedia a rotelle))`,
    `(^|io|che) sono ${SUCH_A} (idiota|imbecille|cretino|cretina|stupido|stupida|coglione)`,
    `(mio|mia) (capo|ex|vicino|vicina|collega|coinquilino|coinquilina|gatto|gatta|cane|macchina|fratello|sorella) .. .. (${VILE}|${RUDE}|${NASTY})`,
  ],
  collective: [
    `(i|gli|le|ai|agli|alle|dei|degli|delle|questi|queste|quei|quegli|quelle|voi|ogni) [altri|altre|persone] [di] (${GROUP}|${SLUR}|gay|trans|rom)`,
  ],
};
