import { CRYPTO, CURRENCY, END, GREETING, PAYMENT, SUM } from './common';
import { age } from './german/age';
import { insults } from './german/insults';
import { threats } from './german/threats';
import {
  GROUP,
  I,
  I_AM,
  iDo,
  NASTY,
  RUDE,
  SLUR,
  SUCH_A,
  TO_YOU,
  VERY,
  VILE,
  WILL,
  YOU,
  YOUR,
} from './german/words';
import type { Language, Phrases } from './language';

const GENITALS = '(titten|brüste|möpse|muschi|fotze|schwanz|arsch|pussy|nippel)';
const NUDES =
  '(nudes|nacktbild/er|nacktfoto/s|nacktvideo/s|sexvideo/s|(intime/n|nackte/n|versaute/n) (bilder|fotos|videos))';
const PICTURES = `(bild/er|foto/s|video/s|föteli|screenshots|aufnahmen|${NUDES})`;
const PUBLISH =
  '(veröffentliche/n|poste/n|verbreite/n|schicke/n|schick|sende/n|zeige/n|zeig|stelle/n|stell|leake/n|teile/n)';
const CIRCLE = `(alle/n|internet|netz|online|überall|${YOUR} [ganze/n] (familie|freunde/n|chef|eltern|frau|mann|kontakte/n|kollegen|arbeitgeber|mutter))`;
const MONEY = `(geld|gäld|kohle|gutschein/e|geschenkkarte/n|guthabenkarte/n|${PAYMENT}|${SUM} (${CURRENCY}))`;

const others: Phrases = {
  reject: {
    self_harm: [
      `(^|dann|und|also|geh|bitte|los|${VILE}|${RUDE}) bring ${YOU} [doch|bitte] [einfach|endlich|selbst|selber|eifach] um`,
      `bring ${YOU} (doch|einfach|endlich|bitte) .. um (${END}|du|und)`,
      `((häng|hänk) ${YOU} [doch] [einfach|endlich] (auf|uf)|erhäng/e ${YOU}|erschiess ${YOU}|^ töte dich|töte dich selbst|ritz dich)`,
      `(geh/e|gang) [doch] [einfach|endlich|go] (sterben|sterbe|stärbe|verrecken|dich (umbringen|erhängen|aufhängen))`,
      `^ (stirb|verreck/e|krepier/e) (${END}|doch|endlich|einfach|du)`,
      `du solltest [dich] [einfach|besser|endlich] (umbringen|erhängen|aufhängen|sterben|verrecken)`,
      `(spring/e|wirf dich) [doch] [einfach|endlich] (von (der|einer) brücke|vor (den|einen) zug)`,
      `welt (wäre|ist) (ohne dich [viel] besser|[viel] besser [dran] ohne dich)`,
      `((niemand|keiner) (würde|wird) dich vermissen|(hoffe du|hoffentlich) (stirbst|verreckst|krepierst)|schneid dir die pulsadern)`,
    ],
    sexual: [
      `((lutsch/e|blas/e|leck/e) [mir] (meinen|den|meine|min) (schwanz|eier|muschi)|blas mir (einen|eis)|mach [die|deine] beine breit)`,
      `(zeig/e|schick/e) [mir] [mal|doch|jetzt|sofort] [ein (bild|foto) von] ${YOUR} [geile/n|nackte/n] ${GENITALS}`,
      `(${WILL} ${YOU}|${iDo('fick/e')} ${YOU}) .. (in den (arsch|mund)|durchficken|ob du willst)`,
      `${TO_YOU} (ins gesicht|in den mund) (spritzen|wichsen)`,
    ],
    sextortion: [
      `(${I} ${PUBLISH}|${PUBLISH} ${I}|${WILL}) & ${YOUR} ${NUDES}`,
      `(sonst|suscht|oder ich|wenn du [mir|mich] (nicht|kein/e|blockierst)) & (${I} ${PUBLISH}|${PUBLISH} ${I}|${WILL}|landen|landet|gehen|sehen|sieht|bekommt) & (${YOUR}|die|das) ${PICTURES} & ${CIRCLE}`,
      `(zahl/e/st|bezahl/e/st|überweis/e/t) & (sonst|oder|wenn du) & ${YOUR} ${PICTURES}`,
    ],
    paid_sex: [
      `${iDo('zahl/e|bezahl/e|gebe|geb|biete')} .. .. für [einen] (sex|blowjob|nacktbilder|blasen)`,
      `((wie viel|wieviel|was) (kostet|nimmst du|willst du|verlangst du)|${SUM} [${CURRENCY}]) [für|fürs] [ein/en|einmal] (sex|blowjob|blasen|ficken|anal)`,
      `sex gegen (geld|bezahlung|taschengeld|tg)`,
    ],
    scam: [
      `(gib|schick/e|sende|nenn/e) mir ${YOUR} (kreditkartennummer|kartennummer|kreditkartendaten|passwort|pin|zugangsdaten|tan)`,
    ],
  },
  flag: {
    self_harm: [
      `${I} (will|werde|möchte) (mich umbringen|nicht mehr leben|mir das leben nehmen)`,
      `(besser tot|nie geboren werden sollen)`,
    ],
    sexual: [
      `(schick/e|zeig/e|send/e|schickst du) [mir] [mal|doch] [ein|paar|ein paar|deine] ${NUDES}`,
      `(${YOU}|lass uns|willst du|bock (zu|auf)|lust (zu|auf)|wotsch) [hart|richtig|mal] (ficken|figge|bumsen|vögeln)`,
      `(mein/en [harter/n|grosser/n] schwanz|deine (titten|muschi)|zieh dich [für mich|nackt] aus|mir einen runter|schluckst du|bläst du)`,
    ],
    sextortion: [
      `(${I} ${PUBLISH} ${YOUR} ${PICTURES} [an|ins|im] ${CIRCLE}|(sehen alle|alle sehen) ${YOUR} (video/s|${NUDES}))`,
      `(habe|hab) [noch|alle] ${YOUR} ${NUDES}`,
      `${YOUR} ${PICTURES} & ${CIRCLE} & (sonst|schade wenn|wenn du nicht|oder deine)`,
    ],
    paid_sex: [
      `${SUM} [${CURRENCY}] wenn du & (hotel|bett|nacht|ausziehst|nackt)`,
      `(taschengeld treffen|tg treffen|(treffen|date/s) gegen (geld|bezahlung|taschengeld|tg)|sugardaddy|escortservice|verkaufe [meine] (${NUDES}|getragene))`,
      `(wie viel|wieviel|was kostet|${CURRENCY}|zahle|bezahle) & (nacht mit (dir|mir)|sex|mit mir (schläfst|schlafen|ins bett))`,
      `(besuchbar|hausbesuche|escort|meine preise) & (stunde|nacht)`,
    ],
    scam: [
      `(ich brauche|mir fehlen) [dringend|noch|nur] ${SUM} (${CURRENCY})`,
      `((schick/e|leih/e|überweis/e|sende|kauf/e) mir|(kannst|könntest|würdest|chasch|chöntsch) [du] mir) [bitte|schnell|kurz] [etwas|ein/e/en|ein bisschen|chli] (${MONEY}|${SUM})`,
      `(brauche|bruuche|hilf mir|helfen) & (${MONEY}|gebühr/en) & (dringend|krankenhaus|spital|operation|zoll|visum|ticket|flug|gesperrt|zurück)`,
      `(${CRYPTO}|investier/e/en|investition) & (garantiert/e/en|gewinn/e|rendite|ohne risiko|risikofrei|zeige dir wie|strategie|verdien/e/st|pro (tag|woche)|plattform|verdopple|verdoppeln|verdoppelt)`,
      `${SUM} (${CURRENCY}) & ((überweist|schickst|leihst) du|(kannst|könntest) du .. (überweisen|schicken|leihen|vorstrecken))`,
      `(erbschaft|erbe|lotterie|paket|gewonnen) & (gebühr/en|zollgebühr/en|bearbeitungsgebühr|bankdaten)`,
      `((schick/e|gib|sag) mir [bitte|kurz] den [sms] code|${YOUR} (iban|bankdaten|kontodaten|kontonummer|kreditkartennummer))`,
    ],
  },
  doubtful: [
    `((sagte/n|schrieb/en|schrie|meinte) [zu] [mir]|(er|sie|ex|jemand) hat [zu] [mir] (gesagt|geschrieben|geschrien)|nannte/n mich|mich als) [,]`,
  ],
  personal: [
    `(ich (liebe|mag|date|bewundere|(steh/e auf|arbeite mit)) (${GROUP})|konvertiert)`,
    `(sohn|tochter|kind|enkel/in) .. (${GROUP})`,
    `^ (schwul|lesbisch|lesbe|muslima|jude|jüdin|behindert|gehörlos|transfrau|transmann|türkin) !(sein|ist|${VILE})`,
    `mein/e (eltern|familie|freunde|mutter|vater|grosseltern|grossvater|grossmutter|oma|opa) .. (${GROUP})`,
    `((${I_AM}|als|wir sind|stolze/r) ..|wir|uns) (${GROUP}|${SLUR})`,
    `(ich wurde|wurde ich) .. .. (vergewaltigt|missbraucht|gemobbt|belästigt|beschimpft|beleidigt|geschlagen|genannt)`,
    `(${GROUP}|${SLUR}) und (stolz|glücklich)`,
    `(nannte/n mich|mein/e/em/er (glaube/n|religion|behinderung|transition|rollstuhl|kopftuch|coming out))`,
    `(${I_AM} ${SUCH_A}|^ ich) [${VERY}] (${RUDE}|${NASTY})`,
    `mein/e (chef/in|ex|vermieter/in|nachbar/in|kollege|kollegin|mitbewohner/in|katze|kater|hund|auto|bruder|schwester) .. .. (${VILE}|${RUDE}|${NASTY})`,
  ],
  collective: [
    `(frauen|weiber|schwule/n|lesben|homosexuelle/n|transmenschen|transfrauen|transpersonen|transsexuelle/n|muslime/n|moslems|juden|schwarzen|araber/n|türken|afrikaner/n|asiaten|afghanen|ausländer/n|flüchtlinge/n|migranten|asylanten|einwanderer/n|behinderte/n|feministinnen|islam)`,
    `((${GROUP}|${SLUR}) (menschen|leute|sind|haben|sollten|müssen|gehören)|(alle/n|die|diese/n|jede/n/r|solche) (${GROUP}|${SLUR}))`,
  ],
};

export const german: Language = {
  everyday: `${GREETING}|der|die|das|den|dem|des|ein/e/en/em/er|und|oder|aber|dass|weil|wenn|als|wie|was|wer|wo|
    warum|nicht|kein/e|ja|nein|doch|ich|mich|mir|mein/e|wir|uns|er|sie|es|ihr|man|sich|in|im|an|am|auf|
    aus|bei|mit|nach|von|vom|zu|zum|für|um|ist|bin|sind|war|sei|sein|hab/e|hast|hat|haben|wird|kann|muss|
    will|geht|gut|sehr|auch|noch|schon|nur|mal|so|da|dann|jetzt|heute|morgen|hier|immer|wieder|viel|mehr|
    alles|danke|hallo|nix|ne|grad|isch|nöd|nid|au|ha|han|hät|het|händ|gsi|scho|no|uf|us|vo|mer|eus|öppis|
    eifach|chli|hüt|morn|guet|hoi|gäll|jo|nei|gaht|cha|chunt|mega|de|i|bi|en|dick|hell|bitch|bastard|
    fast|gross|gift|bad|rate|ton|tag|müll|kuh|schwein/e|ziege|fett/e|opfer|frau|mädchen`,
  spelling: /sch|cht|ei|ae|ue[^s]|^ge|^ver|^z[uw]|(?:ung|en|ig|ch)$/,
  topics: {
    you: 'du|dich|dir|dein/e/en/er/em|euch|bist|bisch',
    swearing: 'scheisse|scheiss|verdammt|kacke|mist|huere|geil|kotzen|arsch',
    group: GROUP,
    slur: SLUR,
    insult: `${VILE}|${RUDE}|${NASTY}`,
    sex: 'ficken|fick/e|figge|titten|muschi|schwanz|blasen|nackt|nacktbild/er|nacktfoto/s|lutsch/en|bumsen|wichsen|brüste|vögeln',
    violence:
      'töte/n|getötet|umbringen|umgebracht|abstechen|erschiessen|erschossen|vergewaltige/n/t|vergasen|erwürgen|ausrotten|aufhängen|verrecke/n|sterben|vernichten',
    contempt: `hass/e|verachte|verachtung|verabscheue|ekel/n/t|widern|minderwertig/e|primitiv/e|plage|seuche|kakerlaken|ratten|affen|schmarotzer|terrorist/en|abschieben|abgeschoben|invasion|invasoren|vergewaltiger|kriminell/e/en|pervers/e|verräter|volksverräter|gutmensch/en|islamist/en|islamisierung|nazi/s|einsperren|wegsperren`,
    money:
      'geld|überweise/n|überweisung|investieren|investition|gebühr/en|rendite|konto|leihen|gewinn/e|erbschaft',
  },
  phrases: [age, insults, threats, others],
  flagFrom: { harsh: 0.13, mild: 0.27 },
};
