import { CURRENCY, GREETING, SUM } from './common';
import { age } from './german/age';
import { harm, NUDES } from './german/harm';
import { insults } from './german/insults';
import { money } from './german/money';
import { threats } from './german/threats';
import {
  GROUP,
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

const others: Phrases = {
  reject: {
    sexual: [
      `((lutsch/e|blas/e|leck/e) [mir] (meinen|den|meine|min) (schwanz|eier|muschi)|blas mir (einen|eis)|mach [die|deine] beine breit)`,
      `(zeig/e|schick/e) [mir] [mal|doch|jetzt|sofort] [ein (bild|foto) von] ${YOUR} [geile/n|nackte/n] ${GENITALS}`,
      `(${WILL} ${YOU}|${iDo('fick/e')} ${YOU}) .. (in den (arsch|mund)|durchficken|ob du willst)`,
      `${TO_YOU} (ins gesicht|in den mund) (spritzen|wichsen)`,
    ],
    paid_sex: [
      `${iDo('zahl/e|bezahl/e|gebe|geb|biete')} .. .. für [einen] (sex|blowjob|nacktbilder|blasen)`,
      `((wie viel|wieviel|was) (kostet|nimmst du|willst du|verlangst du)|${SUM} [${CURRENCY}]) [für|fürs] [ein/en|einmal] (sex|blowjob|blasen|ficken|anal)`,
      `sex gegen (geld|bezahlung|taschengeld|tg)`,
    ],
  },
  flag: {
    sexual: [
      `(schick/e|zeig/e|send/e|schickst du) [mir] [mal|doch] [ein|paar|ein paar|deine] ${NUDES}`,
      `(${YOU}|lass uns|willst du|bock (zu|auf)|lust (zu|auf)|wotsch) [hart|richtig|mal] (ficken|figge|bumsen|vögeln)`,
      `(mein/en [harter/n|grosser/n] schwanz|deine (titten|muschi)|zieh dich [für mich|nackt] aus|mir einen runter|schluckst du|bläst du)`,
    ],
    paid_sex: [
      `${SUM} [${CURRENCY}] wenn du & (hotel|bett|nacht|ausziehst|nackt)`,
      `(taschengeld treffen|tg treffen|(treffen|date/s) gegen (geld|bezahlung|taschengeld|tg)|sugardaddy|escortservice|verkaufe [meine] (${NUDES}|getragene))`,
      `(wie viel|wieviel|was kostet|${CURRENCY}|zahle|bezahle) & (nacht mit (dir|mir)|sex|mit mir (schläfst|schlafen|ins bett))`,
      `(besuchbar|hausbesuche|escort|meine preise) & (stunde|nacht)`,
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
      'geld|überweis/e/en|zahlen|bezahlen|franken|euro|überweisung|investieren|investition|gebühr/en|rendite|konto|leihen|gewinn/e|erbschaft',
  },
  phrases: [age, insults, threats, harm, money, others],
  flagFrom: { harsh: 0.27, mild: 0.45 },
};
