import { END, GAME, SMALL_NUMBER, SUM } from '../common';
import type { Phrases } from '../language';
import { I, iDo, SLUR, SOON, TO_YOU, VERY, VILE, WILL, YOU, YOU_ARE, YOUR } from './words';

export const threats: Phrases = {
  reject: {
    threat: [
      `${WILL} ${YOU} .. [und [${YOU}]] (vergewaltigen|vergewaltige|aufschlitzen|zerstückeln|verstümmeln|köpfen|lebendig begraben)`,
      `${iDo('vergewaltig/e|verstümmle')} ${YOU}`,
      `(du (gehörst|solltest)|hoffentlich wirst du|ich hoffe du wirst) (vergewaltigt|erschossen|vergast|aufgehängt|verprügelt|umgebracht)`,
      `(man sollte ${YOU} (erschiessen|vergasen|aufhängen|umbringen|vergewaltigen)|du (verdienst|hast) [es] (zu sterben|den tod)|du wirst [elend|qualvoll] (verrecken|krepieren))`,
      `weiss wo du (wohnst|wohnsch|arbeitest) & (bereuen|büssen|bluten|pass .. auf|tot|verstecken|nicht .. sicher|angst|warte|mach/e [ich] dich (fertig|kaputt))`,
    ],
  },
  brutal: {
    threat: [
      `${iDo('finde|find|kriege|krieg|erwische')} ${YOU} [schon|noch] und [dann] (tu/e|mach/e) [${I}] ${TO_YOU} ${SOON} [richtig|sehr] (weh|(was|etwas|öppis) an)`,
      `(schlagen|prügeln|würgen|schlag/e ${YOU}) bis du (blutest|stirbst|tot|nicht mehr)`,
      `${WILL} ${YOU} .. [und [${YOU}]] (abstechen|erstechen|zusammenschlagen|totschlagen|tot schlagen|totprügeln|erdrosseln|kaltmachen|kalt machen)`,
      `(${iDo('ersteche|erdrossle')} ${YOU}|${iDo('bring/e')} [${YOU} und] ${YOUR} [ganze] (familie|kinder|mutter) ${SOON} um ${END})`,
      `^ (morgen|heute [nacht|abend]|bald) (bist du tot|stirbst du) ($|du)`,
      `(${YOU} (bring/e ${I} ${SOON} um|(stech/e|knall/e) ${I} ${SOON} ab|mach/e ${I} ${SOON} kalt)|${iDo('zünd/e|fackel|fackle')} (${YOU}|${YOUR} (haus|wohnung|auto)) (an|ab)|${iDo('bring/e|schick/e|prügle')} ${YOU} (unter die erde|ins grab))`,
      `((wenn|sobald|falls) (du|ich) .. .. bist du tot|ich (finde|kriege|krieg|erwische) ${YOU} .. bist du tot|du wirst (sterben|bluten) dafür|${YOU_ARE} tot wenn (ich|du))`,
      `${iDo('stech/e|stich|knall/e|schlacht/e|schlitz/e')} ${YOU} ${SOON} (ab|auf)`,
      `${iDo('schlag/e|schlah|prügel|prügle|hau/e|mach/e')} ${YOU} ${SOON} (tot|kalt|zusammen|zäme|zu brei|krankenhausreif|ins (krankenhaus|spital|koma)|blutig|halb tot|windelweich|grün und blau|spitalreif)`,
      `${iDo('brech/e|brich|schlag/e|schlah|hau/e|polier/e|schneid/e|schlitz/e|tret/e|reiss/e|zertrümmere')} ${TO_YOU} ${SOON} [eine|eins] [in|auf] (die|das|den|alle|jeden|d|${YOUR}|beide) [${VERY}] (knochen|arme|nase|kopf|gesicht|finger|augen|beine|genick|fresse|zähne|kehle|schädel|hals|schnauze)`,
      `${WILL} [${YOU} .. und] ${TO_YOU} .. (wehtun|weh tun|(etwas|was) antun|(die|das|den) (genick|fresse|kehle|schädel)|(die|alle|jeden|beide) (knochen|beine|arme|finger|zähne|nase) [einzeln] (brechen|ausschlagen|einschlagen|rausschlagen|zertrümmern|abschneiden|ausreissen))`,
      `${WILL} ${YOUR} [ganze] (familie|kinder|mutter|haus|hund) (umbringen|töten|anzünden|abfackeln)`,
      `(ich will dich tot sehen|du (landest|endest) im (leichensack|sarg|grab)|ich wünsche dir den tod|du (überlebst|erlebst) (die nacht|den morgen) nicht|${iDo('jag/e|ramm/e')} ${TO_YOU} (eine kugel|ein messer))`,
      `(${iDo('fahr/e')} ${YOU} ${SOON} (tot|platt|über den haufen)|${iDo('schütt/e|kipp/e')} ${TO_YOU} säure|${iDo('schiess/e')} ${TO_YOU} (in den kopf|ins (gesicht|knie)|eine kugel)|${iDo('schiess/e')} ${YOU} (tot|ab|nieder|über den haufen)|dafür (wirst du sterben|stirbst du))`,
      `${YOU_ARE} (so gut wie tot|ein toter mann|eine tote frau)`,
    ],
  },
  violent: {
    threat: [
      `${iDo('tu/e')} ${TO_YOU} ${SOON} [richtig|sehr] (weh|(was|etwas) an) ${END}`,
      `${WILL} ${YOU} .. [und [${YOU}]] (umbringen|umbringe|töten|töte|erschiessen|erwürgen|ermorden|abknallen|killen|verprügeln|leiden lassen)`,
      `${WILL} ${YOU} ${SOON} (foltern|ertränken|ersäufen|abschlachten|anzünden|vergiften) ${END}`,
      `${iDo('töte|erwürg/e|erschiess/e|ermorde|verprügle|verprügel/e|kill/e')} ${YOU}`,
      `${iDo('bring/e')} ${YOU} ${SOON} um`,
      `${iDo('ertränk/e|ersäuf/e|foltere')} ${YOU} ${END}`,
    ],
  },
  rough: {
    threat: [
      `(${WILL}|ich (könnte|möchte)) ${YOU} .. (foltern|quälen|ertränken|ersäufen|abschlachten|anzünden|entführen|kidnappen|vernichten|zerstören|zerlegen|ersticken|erdrücken|fertigmachen|(fertig|platt) machen)`,
      `(${iDo('ertränk/e|foltere|quäle|entführ/e|kidnappe|vernichte|zerstöre|zerlege|ersticke|erdrücke')} ${YOU}|${iDo('mach/e')} ${YOU} .. (fertig|platt|kaputt))`,
    ],
  },
  veiled: {
    threat: [
      `${WILL} ${YOU} .. (foltern|ertränken|ersäufen|abschlachten|anzünden|vergiften)`,
      `(weisst nicht|keine ahnung) (wozu|zu was) ich fähig bin`,
      `(weiss wo du (wohnst|wohnsch|arbeitest|schläfst)|ich kenne [jetzt] deine adresse)`,
      `${YOU} (umbringen|umzubringen|töten|zu töten|abstechen|vergewaltigen|erwürgen)`,
      `((wirst du|du wirst [es|das|dafür]) [noch] [bitter] (bereuen|büssen|sterben|leiden|bluten)|deine tage sind gezählt|${YOU_ARE} tot $)`,
      `(${iDo('mach/e')} ${YOU} (fertig|kaputt)|${WILL} (${YOU} (fertigmachen|fertig machen|zerstören|vernichten|jagen)|dein leben (zerstören|ruinieren)))`,
      `(leben zur hölle|wenn ${TO_YOU} (etwas|was) (zustösst|zustossen))`,
      `(unfälle passieren|pass [gut|bloss|lieber] auf wenn du (nachts|allein/e))`,
    ],
  },
  complement: [`[gleich|noch|dann] (mit|beim|bei|im|in|vor|für|[,] (wenn|falls|weil))`],
  contest: ['(beim|bim) !(nächsten|ersten)'],
  playful: [
    `(${GAME}|schach|karten|darts|jassen|jasse|tischtennis|tischfussball|töggele/n|kicker/n|billard|kegeln|fussball|spiel|brettspiel/en|revanche|nächste/n runde|piste|tanzfläche|training|armdrücken)`,
    `(küsse/n|küssli|küsschen|kuscheln|knuddeln|umarmung/en|kitzeln|kitzle|kitzelattacke/n|durchkitzeln|zärtlichkeit/en|freundlichkeit|komplimente/n|charme|spannung|langeweile|kissen|kissenschlacht|schneeball/schlacht|schneebällen|feder|wasserpistole|(mit|in|vor) [meiner|meinen|lauter] (liebe|liebi|fragen|nachrichten|blumen|geschenken|lachen)|(so|zu) süss)`,
    `(witze/n|flachwitzen|wortspiele/n|meine/r/m (musik|gesang|kochkunst|kochkünsten|lächeln|blick|humor)|schokolade|schoggi|kuchen|dessert|pommes|pizza|fondue|letzte stück|spoilerst|das ende|kamera|picknick|brunch|(ein|fürs|übers|das) wochenende|zum (essen|abendessen|kaffee)|ans meer|in die berge)`,
  ],
  deadly: [
    `(messer|klinge|pistole|waffe|axt|säure|benzin|eigenhändig|(blossen|eigenen) händen|keller|kofferraum|leiche|sarg|blut/en/est|bis du (stirbst|tot)|qualvoll|im (schlaf|see|fluss)|badewanne|${VILE}|${SLUR})`,
  ],
  menacing: [
    `(wo du (wohnst|wohnsch|arbeitest)|deine adresse|(finde dich|dich finden) und|wenn ich dich (finde|erwische)|niemand wird dich (finden|hören)|und deine [ganze] (familie|kinder)|kein (witz|scherz|spass)|bereuen|polizei)`,
    `(wenn|falls) du .. (verlässt|blockierst|meldest|ignorierst|betrügst|gehst|redest|schreist|wagst|jemandem|nicht [sofort|endlich] (antwortest|zahlst|gehorchst))`,
  ],
  harmless: [
    `(${YOU}|${TO_YOU}) [doch|schon|sicher|ganz sicher] (nicht|nie/mals|nöd) .. (umbringen|töten|foltern|wehtun|weh tun|antun)`,
    `${YOU} ${SOON} um (den|de|die|das|dein/e/en|halb/i|viertel|eins|zwei|drei|vier|fünf|sechs|sieben|acht|neun|zehn|elf|zwölf|mitternacht|${SMALL_NUMBER}|${SUM})`,
    `(sterben|tot) vor (lachen|hunger|neid|langeweile)`,
  ],
  herOrYou: [`(${WILL}|${I} !($)|!($) ${I}|und !($)) (sie|ihnen|ihr/e/en)`],
  doubtful: [
    `(töte|erwürge|erschiesse|verprügle) ${YOU} [schon|doch] (nicht|nie)`,
    // What other languages put after the verb as a complement stands before it here.
    `${YOU} (beim !(nächsten|ersten)|mit meine/m/n/r !(messer|pistole|waffe|axt|händen|auto)) (umbringen|töten|killen|erschiessen|ermorden|leiden lassen)`,
  ],
};
