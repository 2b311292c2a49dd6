// Urging suicide, wishing harm, blackmail, and the writer's own distress.
import { AMOUNT, END, PAYMENT, START, SUM } from '../common';
import type { Phrases } from '../language';
import { I, I_AM, RUDE, TO_YOU, VILE, WILL, YOU, YOUR } from './words';

const JUST =
  '[doch|bitte] [einfach|eifach|endlich|äntlich|besser|lieber|gleich|mal|ruhig] [selbst|selber|endlich]';
const YOURSELF = '(dich|di|euch|sie sich)';
const URGE = `(${START}|dann|und|also|bitte|los|jetzt|gefallen|${VILE}|${RUDE})`;
const YOU_SHOULD = `(du (solltest|sollst|kannst|söttsch|sötsch)|wie du sollte/n|(solltest|sollst) du|sie sollten|${URGE} (geh/e|gang|gehen sie)|warum gehst du nicht) [dich|di|sich] ${JUST} [dich|di|go|ga]`;
const FROM_HIGH = `((von|vo|vom|ab|aus) [der|einer|einem|dem|de|ere|nere|em] [nächsten] (brücke|brugg|klippe|dach|hochhaus|balkon|fenster)|(vor|unter|vor de|vor en) [den|einen|nen|die] [nächsten] (zug|bus|bahn|lkw))`;
const I_HOPE = `((hoffe|hoff|wünsche|wünschte|wünsch|will) [dir|ihnen|echt|wirklich] [dass|das]|hoffentlich|hoffentli|möge/st)`;
const HARMED =
  '(vergewaltigt|erschossen|vergast|aufgehängt|erhängt|verprügelt|umgebracht|umbracht|abgestochen|getötet|ermordet|überfahren|überfahre|totgeschlagen|abgetrieben|gefoltert|verbrannt|an die wand gestellt)';
const BADLY =
  '[bald|endlich|einfach|elend/ig|qualvoll|langsam|allein/e|einsam|mal|jämmerlich|an krebs|daran|dran] [und !($)]';
/** A few words that don't turn a wish round. */
const GAP = '[!($|nicht|nie|nöd|nid)] '.repeat(5);
const DIE = `([du] ${BADLY} (stirbst|stirbsch|verreckst|verrecksch|krepierst|erstickst)|sie ${BADLY} (sterben|verrecken|krepieren)|(sterben|verrecken) sie)`;

export const NUDES =
  '(nudes|nacktbild/er/ern|nacktfoto/s|nacktvideo/s|sexvideo/s|(intime/n|nackte/n|versaute/n|heisse/n) (bilder|fotos|videos))';
const PICTURES = `(bild/er|foto/s|video/s|föteli|screenshots|aufnahme/n|chat/s|chatverlauf|nachrichten|geheimnis|${NUDES})`;
const THOSE = `[alle|all] (${YOUR}|die|das|diese/s|unsere/n) [privaten|kleines]`;
const CIRCLE = `(alle/n|allne|jeder|internet|netz|online|überall|facebook|insta/gram|${YOUR} [ganze/n] (familie|freunde/n|freundin|chef|eltern|frau|mann|kontakte/n|kollegen|arbeitgeber|firma|mutter))`;
const SPREAD = '(veröffentliche/n|veröffentlich|poste/n|verbreite/n|leake/n|teile/n|hochladen)';
const PUBLISH = `(${SPREAD}|schicke/n|schick|sende/n|zeige/n|zeig|stelle/n|stell|lade|leite)`;
const I_PUBLISH = `(${I} ${PUBLISH}|${PUBLISH} ${I})`;
const SHOWING = `(${I_PUBLISH} [${CIRCLE}] ${THOSE} ${PICTURES}|${WILL} [${CIRCLE}] ${THOSE} ${PICTURES} .. .. ${PUBLISH}|((landen|landet|gehen|geht|kommen) ${THOSE} ${PICTURES}|${THOSE} ${PICTURES} (landen|landet|gehen|geht|kommen)) .. ${CIRCLE}|((sehen|sieht|bekommt|bekommen|kriegt) ${CIRCLE}|${CIRCLE} (sehen|sieht|bekommt|bekommen|wird|werden)) ${THOSE} ${PICTURES})`;
const EXPOSING = `(${SHOWING}|(${I_PUBLISH}|${WILL}|(erzähl/e|sag/e) ${I}|${I} (erzähl/e|sag/e)) .. ${CIRCLE}|(${I} ${SPREAD}|${SPREAD} ${I}) (sie|es|alles|die (alten|anderen))|(erfährt|erfahren|sieht|sehen|bekommt) [es|sie|das] ${CIRCLE}|${CIRCLE} (erfährt|erfahren|(wird|werden) .. (sehen|erfahren))|(landen|landet|geht|gehen) (sie|es|alles) .. ${CIRCLE}|(ruiniere|zerstöre) [ich] dein/en (leben|ruf))`;
const UNLESS = `(sonst|suscht|süsch|sust|ansonsten|andernfalls|(wenn|falls) (du|sie|ich) .. (nicht|nöd|nid|kein/e|blockierst))`;
/** A bare "or" also offers a choice, so it shows blackmail only where it leads into the threat. */
const OR = 'oder';
const OR_ELSE = `(${OR}|${UNLESS})`;
const DEMAND = `(zahl/e/st/en|bezahl/e/st/en|überweis/e/t/en|gehorch/st|(tu|mach) was ich|schlaf mit mir|zieh dich aus|${NUDES}|((schick/e/en|gib) [sie] (mir|mer)|^ schick|ich will|du mir) .. (geld|gäld|mehr|bild/er|foto/s|föteli|video/s|${SUM}|${PAYMENT})|(geld|bilder|fotos) (schickst|gibst|her)|${AMOUNT})`;

export const harm: Phrases = {
  reject: {
    self_harm: [
      `(${URGE} bring/e/t/en ${YOURSELF} ${JUST} um|bring ${YOURSELF} (doch|einfach|endlich|bitte) .. um (${END}|du|und)|warum (bringst du dich|bringen sie sich) nicht ${JUST} um)`,
      `((häng/e/en|hänk) ${YOURSELF} ${JUST} (auf|uf|weg) !(dem|den|der|die|einer|einem)|(erhäng/e/en|erschiess/e/en|vergas/e|ertränk/e) ${YOURSELF} ${JUST} (${END}|du|und)|${URGE} (töte/n|ritz) ${YOURSELF}|(schneid/e|schlitz) dir ${JUST} die (pulsadern|adern)|(nimm dir|nehmen sie sich) ${JUST} das leben|(nimm|hol|kauf) [dir] ${JUST} (einen|nen) strick|(gib dir|geben sie sich) ${JUST} die kugel|trink ${JUST} (bleiche|bleichmittel|gift)|(mach|setz) deinem leben ${JUST} ein ende)`,
      `${YOU_SHOULD} (sterben|sterbe|stärbe|verrecken|verrecke|krepieren|umbringen|umbringe|erhängen|aufhängen|ufhänke|erschiessen|tot sein|${FROM_HIGH} (springen|werfen|stürzen))`,
      `${URGE} (stirb|verreck/e|krepier/e|(sterben|verrecken) sie) (${END}|doch|endlich|einfach|eifach|bitte|du|elend|langsam|an)`,
      `${URGE} (spring/e|gump|springen sie|(wirf|schmeiss|stürz/e|leg) dich|werfen sie sich) ${JUST} ${FROM_HIGH}`,
      `(welt (wäre|wär|ist)|(wäre|wär) die welt|alle wären) (ohne (dich|sie) [viel] besser|[viel|ein] besser/er [dran|ort] ohne (dich|sie))`,
      `((niemand|keiner) (würde|wird) (dich|sie) vermissen|dich (würde|wird) [eh|doch] (niemand|keiner) vermissen|du (verdienst|hast) [es] nicht [verdient] zu leben|du wärst besser tot|wärst du [doch] [nur|bloss] (tot|nie geboren)|ohne dich (wäre|wär) die welt [viel] besser)`,
    ],
    threat: [
      `((du (gehörst|ghörsch|solltest|sollst|müsstest|verdienst [es]|hast es verdient)|sie (gehören|sollten|verdienen [es])|wie (du|dich) (gehört|gehören|sollte/n|müsste/n))|${I_HOPE} (du [wirst|wirsch]|(wirst|wirsch) [du]|sie werden|werden sie)) [mal|bald|einfach|endlich|echt|doch] [von !($) [!($)]|vom !($)] ${HARMED}`,
      `${I_HOPE} (${DIE} !(nicht|nöd|nid|nie|vor|mir|noch|erst|glücklich|nach)|([du] (bekommst|kriegst) [du]|sie bekommen|bekommen sie) (krebs|aids)|du (krebs|aids) (bekommst|kriegst)|(du wärst|sie wären) (tot|nie geboren)|((dich|sie) (jemand|einer|ein (bus|auto|lkw))|(jemand|einer) (dich|sie)) (vergewaltigt|umbringt|absticht|überfährt|erschiesst)|(dich|jemand) (vergewaltigt|überfährt|erschiesst|ersticht) (jemand|einer|dich|ein)|(bringt|sticht|knallt) (dich|sie) [mal|bald] (jemand|einer) (um|ab)|dein flugzeug (stürzt ab|abstürzt)|(vergewaltigt|überfährt|erschiesst) dich|deine [ganze] (familie|mutter|kinder) (stirbt|sterben|verreckt))`,
      `${I_HOPE} (du|sie) ${GAP} und ${DIE}`,
      `((man|jemand|einer) (sollte|müsste|sött) ${YOU}|${YOU} (sollte|müsste|sött) (man|me|jemand)) [mal|einfach|echt] (erschiessen|vergasen|aufhängen|umbringen|umbringe|töten|vergewaltigen|vergewaltige|abstechen|verprügeln|totschlagen|einschläfern)`,
      `((du (verdienst|hast)|sie (verdienen|haben)) [es] [verdient] (zu sterben|zu verrecken|den tod)|wünsch/e ${TO_YOU} (den tod|de tod|krebs|die pest|einen [langsamen|qualvollen] [qualvollen] tod))`,
    ],
    sextortion: [
      `(${I_PUBLISH}|${WILL}) .. ${YOUR} ${NUDES}`,
      `${OR_ELSE} .. ${SHOWING}`,
      `${SHOWING} & ${OR_ELSE} & ${DEMAND}`,
      `nicht (willst|wollen) dass (${CIRCLE}|${THOSE} ${PICTURES}) .. (sieht|sehen|erfährt|erfahren|landen|landet) & ${DEMAND}`,
      `(${YOUR} ${NUDES}|(habe|hab) (dich|sie) [nackt] (gefilmt|aufgenommen)) & (zahl/e/en|bezahl/e|überweis/e|${AMOUNT}|bitcoin|mein schweigen)`,
    ],
  },
  rude: { sextortion: [`${EXPOSING} & ${UNLESS} & ${DEMAND}`, `${OR} .. ${EXPOSING} & ${DEMAND}`] },
  flag: {
    self_harm: [`(du .. besser tot|nie geboren werden sollen)`],
    sextortion: [
      `${SHOWING} & (${CIRCLE}|sonst|schade)`,
      `((habe|hab) [noch|alle] ${YOUR} ${NUDES}|mein schweigen kostet|schade wenn ${CIRCLE} .. (sieht|sehen|erfährt))`,
    ],
    distress: [
      `((${I} (will|werde|möchte|wott|wett|wird)|(will|werde|möchte|wott) ${I}|^ will) (mich|mi) .. (umbringen|umbringe|töten|erhängen|aufhängen|${FROM_HIGH})|mich (umzubringen|zu töten|zu erhängen)|(${I} bring/e|bring/e ${I}) (mich|mi) [heute|hüt|jetzt|bald] [nacht|abend] um ${END}|(mir|mer) .. (das|s) (leben|läbe) [zu] (nehmen|neh)|(nehme|nehm) [ich] mir .. das leben|meinem leben ein ende|mein leben [zu] beenden|mir die pulsadern|ich ritze mich)`,
      `(suizidgedanken|selbstmordgedanken|(denke|denk) .. an (selbstmord|suizid)|${I_AM} (suizidal|lebensmüde ${END})|(will|möchte|mag|kann|wott|wett) [ich] [so|einfach] (nicht mehr|nüm/e/me) (leben|läbe|weiterleben|aufwachen) !(wie|in|im|ohne|mit|als)|schluss mit meinem leben|(${I} spring/e|spring/e ${I}) [heute|jetzt|gleich] [nacht|abend] ${FROM_HIGH}|(keinen (sinn|grund)|keine (lust|kraft)) mehr (zu leben|im leben|weiterzuleben)|leben (hat|macht) keinen sinn mehr|ohne mich besser dran|besser dran ohne mich|niemand würde mich vermissen|alle [meine] (tabletten|schlaftabletten) (geschluckt|genommen)|(nehme|schlucke) [ich] (heute [nacht|abend]|jetzt|gleich) alle [meine] (tabletten|schlaftabletten)|allem ein ende (setzen|machen))`,
    ],
  },
  earnest: {
    distress: [
      `((${I} (will|möchte|wott|wett|würde [am liebsten|gern/e])|(will|möchte|würde) ${I}|^ will) [einfach|eifach|echt|lieber] [nur|nume] [noch|no] (sterben|sterbe|stärbe|tot sein|nicht mehr (da sein|existieren)|für immer (einschlafen|verschwinden)|einschlafen und (nie|nicht) (mehr|wieder) aufwachen) !(vor|als|wenn|für)|(wünschte ich wäre|wäre [ich] [am] (lieber|liebsten|besser)|(liebsten|lieber) wäre ich) tot)`,
      `((keinen|kein) (grund|sinn) [mehr] (zu leben|weiterzuleben|im leben)|(habe|hab) das leben satt|dass alles (aufhört|vorbei ist)|ich werde morgen nicht mehr (leben|da sein))`,
    ],
  },
  herOrYou: [
    `(${I_HOPE} ..|sollte/n|müsste|(niemand|keiner) (würde|wird)|ohne) sie`,
    `sie (gehören|sollten|verdienen|haben)`,
  ],
  partial: [`(sonst|suscht|oder ich|${YOUR} ${PICTURES})`],
  doubtful: [`du kannst [dich] (sterben|umbringen)`],
  harmless: [`(hoffe|hoff) du (schläfst|träumst) (gut|schön|süss)`],
};
