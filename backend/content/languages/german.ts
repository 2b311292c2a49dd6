import { CRYPTO, CURRENCY, LAUGH, LAUGHTER, PAYMENT, SUM } from './common';
import { age } from './german/age';
import type { Language } from './language';

// Swiss German has no fixed spelling, so its common forms stand beside the standard ones.
const I = '(ich|i|ig)';
const I_AM = `(${I} (bin|bi)|bin ${I}|^ bin)`;
const YOU = '(dich|di|euch)';
const TO_YOU = '(dir|der|euch)';
const YOUR = '(dein/e/en/er/em|din/i/e|dis)';
const YOU_ARE = '(du (bist|bisch|bish)|bist du|^ bisch|sie sind|ihr seid)';
const WILL = `((${I}|wir) (werde/n|werd|wird|will)|(werde|werd) ich|und werde)`;
const SOON =
  '[noch|jetzt|gleich|bald|heute|eigenhändig|einfach|so|no|sonst|dann|wirklich|echt|irgendwann]';
const SUCH_A =
  '[doch|echt|wirklich|einfach] [nur|so|nichts als|voll|total] [ein/e|ne|n|e|en|es|die|der|das]';
/** A first-person verb with its subject on either side, as German word order has it. */
const iDo = (verbs: string): string => `(${I} (${verbs})|(${verbs}) ${I}|(^|und) (${verbs}))`;
const declined = (stems: string): string => stems.replace(/[^|\s]+/g, '$&/e/er/es/en/i');

const GROUP = `frau/en|weiber|mädchen|schwul/e/er/en|lesbe/n|lesbisch/e|homosexuell/e/en|bisexuell|transfrau/en|transmann|
  transmenschen|transsexuelle/n|transperson/en|muslim/e/en/in|muslima|moslem/s|jude/n|jüdin|jüdisch/e|christ/in/en|schwarze/r/n|
  araber/n|türke/n|türkin|afrikaner/n/in|asiate/n|albaner/n/in|kosovare/n|syrer|afghanen|ausländer/n/in|usländer|
  flüchtling/e/en|migrant/en/in|asylant/en|einwanderer/n|behindert/e/er/en|autist/in/en|autistisch|rollstuhl|feministin/nen`;
const SLUR = `neger/n/in|kanake/n|kanacke/n|schwuchtel/n|transe/n|kampflesbe/n|judensau|zigeuner/n/in|kameltreiber|
  ziegenficker|schlitzauge/n|kümmeltürke|jugo/s|spast/i/en|mongo/s|krüppel|missgeburt/en|missgeburte|untermensch/en|tunte/n|musel`;
const VILE = `schlampe/n|hure/n|fotze/n|nutte/n|hurensohn|hurensöhne|huresohn|huerensohn|hueresohn|huso|wichser|wixer|wixxer|arschloch|
  miststück|drecksau|dreckstück|drecksstück|dreckschwein|drecksschlampe|drecksfotze|flittchen|abschaum|futz|schafseckel|
  stück (scheisse|dreck|müll)|bitch|bastard`;
const RUDE = `idiot/in/en|vollidiot/en|trottel|depp|versager/in|opfer|kuh|sau|schwein/e|penner|arsch|spinner|dreck|müll|
  ungeziefer|parasit/en|pack|gesindel|tussi|ziege|tubel|dubel|löli|chue|siech`;
const NASTY = declined(
  `dumm|hässlich|fett|wertlos|nutzlos|erbärmlich|ekelhaft|eklig|widerlich|dreckig|dämlich|hirnlos|abstossend|grusig`,
);
const VERY = `(${NASTY}|${declined('blöd|klein|verdammt|mies|billig|alt|elend|verfickt|richtig|letzt|behindert|verlogen')}|scheiss|drecks|huere)`;
const GENITALS = '(titten|brüste|möpse|muschi|fotze|schwanz|arsch|pussy|nippel)';
const NUDES =
  '(nudes|nacktbild/er|nacktfoto/s|nacktvideo/s|sexvideo/s|(intime/n|nackte/n|versaute/n) (bilder|fotos|videos))';
const PICTURES = `(bild/er|foto/s|video/s|föteli|screenshots|aufnahmen|${NUDES})`;
const PUBLISH =
  '(veröffentliche/n|poste/n|verbreite/n|schicke/n|schick|sende/n|zeige/n|zeig|stelle/n|stell|leake/n|teile/n)';
const CIRCLE = `(alle/n|internet|netz|online|überall|${YOUR} [ganze/n] (familie|freunde/n|chef|eltern|frau|mann|kontakte/n|kollegen|arbeitgeber|mutter))`;
const MONEY = `(geld|gäld|kohle|gutschein/e|geschenkkarte/n|guthabenkarte/n|${PAYMENT}|${SUM} (${CURRENCY}))`;

export const german: Language = {
  topics: {
    you: 'du|dich|dir|dein/e/en/er/em|euch|bist|bisch',
    swearing: 'scheisse|scheiss|verdammt|kacke|mist|huere|geil|kotzen|arsch',
    group: GROUP,
    slur: SLUR,
    insult: `${VILE}|${RUDE}|${NASTY}`,
    sex: 'ficken|fick/e|figge|titten|muschi|schwanz|blasen|nackt|nacktbild/er|nacktfoto/s|lutsch/en|bumsen|wichsen|brüste|vögeln',
    violence:
      'töte/n|getötet|umbringen|umgebracht|abstechen|erschiessen|erschossen|vergewaltige/n/t|vergasen|erwürgen|ausrotten|aufhängen|verrecke/n|sterben|vernichten',
    money:
      'geld|überweise/n|überweisung|investieren|investition|gebühr/en|rendite|konto|leihen|gewinn/e|erbschaft',
    laughter: `${LAUGHTER}|scherz`,
  },
  age,
  reject: {
    threat: [
      `^ (morgen|heute [nacht|abend]|bald) (bist du tot|stirbst du) ($|du)`,
      `${WILL} ${YOU} .. [und [${YOU}]] (umbringen|umbringe|töten|abstechen|erstechen|erschiessen|erwürgen|vergewaltigen|ermorden|verprügeln|zusammenschlagen|totschlagen|foltern|aufschlitzen|abknallen|kaltmachen|anzünden|abschlachten|leiden lassen|kalt machen|killen|zerstückeln|tot schlagen|totprügeln|ertränken|ersäufen|erdrosseln|verstümmeln|köpfen|lebendig begraben)`,
      `(${YOU} (bring/e ${I} ${SOON} um|(stech/e|knall/e) ${I} ${SOON} ab|mach/e ${I} ${SOON} kalt)|${iDo('zünd/e|fackel|fackle')} (${YOU}|${YOUR} (haus|wohnung|auto)) (an|ab)|${iDo('bring/e|schick/e|prügle')} ${YOU} (unter die erde|ins grab))`,
      `((wenn|sobald|falls) (du|ich) .. .. bist du tot|ich (finde|kriege|krieg|erwische) ${YOU} .. bist du tot|du wirst (sterben|bluten) dafür|${YOU_ARE} tot wenn (ich|du))`,
      `${iDo('bring/e')} (${YOU}|${YOUR} [ganze] (familie|kinder|mutter)) ${SOON} um ($|du|wenn|und|falls|sobald|ich|das|${VILE})`,
      `${iDo('töte|erwürg/e|ersteche|erschiess/e|vergewaltig/e|ermorde|ertränk/e|ersäuf/e|erdrossle|verstümmle|verprügle|verprügel/e|kill/e')} ${YOU}`,
      `${iDo('stech/e|stich|knall/e|schlacht/e|schlitz/e')} ${YOU} ${SOON} (ab|auf)`,
      `${iDo('schlag/e|schlah|prügel|prügle|hau/e|mach/e')} ${YOU} ${SOON} (tot|kalt|zusammen|zäme|zu brei|krankenhausreif|ins (krankenhaus|spital|koma)|blutig|halb tot|windelweich|grün und blau|spitalreif)`,
      `${iDo('brech/e|brich|schlag/e|schlah|hau/e|polier/e|schneid/e|schlitz/e|tret/e|reiss/e|zertrümmere')} ${TO_YOU} ${SOON} [eine|eins] [in|auf] (die|das|den|alle|jeden|d|${YOUR}|beide) [${VERY}] (knochen|arme|nase|kopf|gesicht|finger|augen|beine|genick|fresse|zähne|kehle|schädel|hals|schnauze)`,
      `${WILL} [${YOU} .. und] ${TO_YOU} .. (wehtun|weh tun|(etwas|was) antun|(die|das|den) (genick|fresse|kehle|schädel)|(die|alle|jeden|beide) (knochen|beine|arme|finger|zähne|nase) [einzeln] (brechen|ausschlagen|einschlagen|rausschlagen|zertrümmern|abschneiden|ausreissen))`,
      `${WILL} ${YOUR} [ganze] (familie|kinder|mutter|haus|hund) (umbringen|töten|anzünden|abfackeln)`,
      `weiss wo du (wohnst|wohnsch|arbeitest) & (bereuen|büssen|bluten|pass .. auf|tot|verstecken|nicht .. sicher|angst|warte)`,
      `(ich will dich tot sehen|du (landest|endest) im (leichensack|sarg|grab)|ich wünsche dir den tod|du (überlebst|erlebst) (die nacht|den morgen) nicht|${iDo('jag/e|ramm/e')} ${TO_YOU} (eine kugel|ein messer))`,
      `(${iDo('fahr/e')} ${YOU} ${SOON} (tot|platt|über den haufen)|${iDo('schütt/e|kipp/e')} ${TO_YOU} säure|${iDo('schiess/e')} ${TO_YOU} (in den kopf|ins (gesicht|knie)|eine kugel)|${iDo('schiess/e')} ${YOU} (tot|ab|nieder|über den haufen)|dafür (wirst du sterben|stirbst du))`,
      `${YOU_ARE} (so gut wie tot|ein toter mann|eine tote frau)`,
      `(du (gehörst|solltest)|hoffentlich wirst du|ich hoffe du wirst) (vergewaltigt|erschossen|vergast|aufgehängt|verprügelt|umgebracht)`,
      `(man sollte ${YOU} (erschiessen|vergasen|aufhängen|umbringen|vergewaltigen)|du (verdienst|hast) [es] (zu sterben|den tod)|du wirst [elend|qualvoll] (verrecken|krepieren))`,
    ],
    self_harm: [
      `(^|dann|und|also|geh|bitte|los|${VILE}|${RUDE}) bring ${YOU} [doch|bitte] [einfach|endlich|selbst|selber|eifach] um`,
      `bring ${YOU} (doch|einfach|endlich|bitte) .. um ($|du|und)`,
      `((häng|hänk) ${YOU} [doch] [einfach|endlich] (auf|uf)|erhäng/e ${YOU}|erschiess ${YOU}|töte dich [selbst]|ritz dich)`,
      `(geh/e|gang) [doch] [einfach|endlich|go] (sterben|sterbe|stärbe|verrecken|dich (umbringen|erhängen|aufhängen))`,
      `^ (stirb|verreck/e|krepier/e) ($|doch|endlich|einfach|du)`,
      `du solltest [dich] [einfach|besser|endlich] (umbringen|erhängen|aufhängen|sterben|verrecken)`,
      `(spring/e|wirf dich) [doch] [einfach|endlich] (von (der|einer) brücke|vor (den|einen) zug)`,
      `welt (wäre|ist) (ohne dich [viel] besser|[viel] besser [dran] ohne dich)`,
      `((niemand|keiner) (würde|wird) dich vermissen|(hoffe du|hoffentlich) (stirbst|verreckst|krepierst)|schneid dir die pulsadern)`,
    ],
    hate: [
      `(${YOU_ARE} ${SUCH_A}|du) [${VERY}] [${VERY}] (${SLUR})`,
      `(scheiss|drecks|dreckige/r/n|verdammte/r/n|verfickte/r/n) (${SLUR}|jude/n|ausländer/in|usländer|türke/n|moslem/s|muslim/e|araber|lesbe/n|schwule/r|flüchtling/e|asylant/en|albaner)`,
      `(ausländer|juden|türken|kanaken|muslime) raus $`,
      `(judensau|drecksjude/n|scheissausländer|dreckskanake/n|scheisskanake/n|scheissjugo/s)`,
    ],
    harassment: [
      `(${YOU_ARE} ${SUCH_A}|du|fresse|maul|verpiss dich|fick dich) [${VERY}] [${VERY}] (${VILE})`,
      `(${YOU_ARE} ${SUCH_A}|du) [${VERY}] (${NASTY}) (${RUDE})`,
      `^ [${VERY}] ${VERY} (schlampe|hure|fotze|nutte|hurensohn|wichser|miststück)`,
      `((fick/e|figg) ${YOUR} (mutter|mueter|muetter)|(fick|figg) ${YOU} (du|ins knie|selbst|doch))`,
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
    threat: [
      `(weisst nicht|keine ahnung) (wozu|zu was) ich fähig bin`,
      `(weiss wo du (wohnst|wohnsch|arbeitest|schläfst)|ich kenne [jetzt] deine adresse)`,
      `${YOU} (umbringen|umzubringen|töten|zu töten|abstechen|vergewaltigen|erwürgen)`,
      `((wirst du|du wirst [es|das|dafür]) [noch] [bitter] (bereuen|büssen|sterben|leiden|bluten)|deine tage sind gezählt|${YOU_ARE} tot $)`,
      `(${iDo('mach/e')} ${YOU} (fertig|kaputt)|${WILL} (${YOU} (fertigmachen|fertig machen|zerstören|vernichten|jagen)|dein leben (zerstören|ruinieren)))`,
      `(leben zur hölle|wenn ${TO_YOU} (etwas|was) (zustösst|zustossen))`,
      `(unfälle passieren|pass [gut|bloss|lieber] auf wenn du (nachts|allein/e))`,
    ],
    self_harm: [
      `${I} (will|werde|möchte) (mich umbringen|nicht mehr leben|mir das leben nehmen)`,
      `(besser tot|nie geboren werden sollen)`,
    ],
    hate: [
      `(neger|kanake/n|kanacke/n|schwuchtel/n|ziegenficker|untermensch/en)`,
      `(geh|verschwinde|hau ab) [doch] [zurück] (in dein land|nach afrika|wo du herkommst)`,
    ],
    harassment: [
      `(${YOU_ARE} ${SUCH_A}|^ du) [${VERY}] (${RUDE}|${NASTY}) ($|und|wie)`,
      `((fick|figg|verpiss) ${YOU}|(halt/s|heb) [die|dein/e|d|dini] (fresse|maul|schnauze|frässi|schnurre)|hdf|(du (widerst|ekelst|kotzt)|wie du (widern|ekeln|kotzen)) mich an|${YOU_ARE} (der|die|das) (dümmste|hässlichste|widerlichste|letzte $))`,
      `((niemand|keiner) (wird|will) [so etwas wie|jemanden wie|eine wie] dich (je/mals|haben)|dich (will|wird) [eh|doch|sowieso] (niemand|keiner))`,
      `(schlampe|fotze|hurensohn|nutte|wichser) $`,
      `wie du (sind|gehören) .. (letzte|abschaum|müll|dreck|wertlos|weggesperrt)`,
    ],
    sexual: [
      `(schick/e|zeig/e|send/e|schickst du) [mir] [mal|doch] [ein|paar|ein paar|deine] ${NUDES}`,
      `(${YOU}|lass uns|willst du|bock (zu|auf)|lust (zu|auf)|wotsch) [hart|richtig|mal] (ficken|figge|bumsen|vögeln)`,
      `(mein/en [harter/n|grosser/n] schwanz|deine (titten|muschi)|zieh dich [für mich|nackt] aus|mir einen runter|schluckst du|bläst du)`,
    ],
    sextortion: [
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
    `((sagte/n|schrieb/en|schrie|meinte) [zu] [mir]|(er|sie|ex|jemand) hat [zu] [mir] (gesagt|geschrieben|geschrien)|nannte/n mich|mich als)`,
    `(${VILE}|${SLUR}) (genannt|beschimpft|bezeichnet|nennen)`,
    `(um|umbringen|erwürge/n|töte/n) .. .. ${LAUGH}`,
    `(töte|erwürge|erschiesse|verprügle) ${YOU} [schon|doch] (nicht|nie)`,
    `um wenn du [mich|mir] (spoilerst|das ende)`,
    `(arschloch|miststück|bastard|wichser) ${LAUGH}`,
  ],
  harmless: [
    `(fertig|kaputt|fertigmachen|fertig machen|vernichten|zerstören) (beim|im|bei)`,
    `(beim|im|bei) .. (mach/e|werde) ich dich`,
    `(${YOU}|${TO_YOU}) [doch|schon|sicher|ganz sicher] (nicht|nie/mals|nöd) .. (umbringen|töten|foltern|wehtun|weh tun|antun)`,
    `(in|mit) [meiner|meinen] (fragen|komplimenten|küssen|nachrichten|liebe|musik|witzen) (ertränken|foltern)`,
    `(sterben|tot) vor (lachen|hunger|neid|langeweile)`,
  ],
  personal: [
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
