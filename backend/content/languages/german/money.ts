// Requests for money, codes and papers, and the stories that come with them.
import { AMOUNT, CRYPTO, PAYMENT, SUM } from '../common';
import type { Phrases } from '../language';
import { YOUR } from './words';

const CARD = `(gutschein/e|gutscheinkarte/n|geschenkkarte/n|guthabenkarte/n|(steam|itunes|amazon|apple|google play) (karte/n|guthaben|card))`;
const MONEY = `(geld|gäld|kohle|betrag|darlehen|überweisung|(hundert|tausend) (euro|franken)|${CARD}|${PAYMENT}|${AMOUNT})`;
const COST = '(gebühr/en|kosten|rechnung/en|miete|schulden|steuern|kaution|ticket|flugticket|flug)';
const PLEASE =
  '((kannst|könntest|würdest|magst|chasch|chöntsch|chönntsch) [du]|(können|könnten|würden) sie)';
const DEAR = '(schatz/i|liebling|liebste/r|meine liebe|mein (herz|engel|lieber))';
const BROKE = `((kein|nicht genug) (geld|gäld)|(fehlt|fehlen) [mir] das geld|nicht [mehr] (bezahlen|zahlen|leisten)|(karte|konto) ([ist|wurde|isch] (gesperrt|eingefroren|blockiert)|(funktioniert|geht) [hier] nicht)|(portemonnaie|brieftasche|geldbörse) .. (gestohlen|verloren))`;
const HELP = `(hilf mir|hilfst du mir|helfen sie mir|${PLEASE} (mir|mer) .. (helfen|hälfe|aushelfen)|(brauche|bruuche) [dringend] (deine|ihre|dini) hilfe|(die|der) einzige (der|die|person)|(zahle|zahl|gebe) .. .. zurück|zurückzahlen)`;
const PLIGHT = `(krankenhaus|spital|operation|op|operiert|medikamente|behandlung|unfall|notfall|zoll|visum|(sitze|stecke|hänge) .. fest|gestohlen|ausgeraubt|anwalt|notar|ölplattform|bohrinsel|auslandseinsatz|stationiert|erbschaft|erbe|lotterie|paket|gold|zu dir [zu] (kommen|fliegen)|dich .. besuchen)`;
const SECRET = `(iban|pin|tan|cvv|passwort/s|zugangsdaten|login|e-banking|bankdaten|bankverbindung|kontodaten|kontonummer|kartennummer|kartendaten|kreditkarte/n|kreditkartennummer|kreditkartendaten|bankkarte|ausweis/es|personalausweis/es|perso|pass/es|reisepass/es|id|identitätskarte|führerschein/s)`;

export const money: Phrases = {
  flag: {
    scam: [
      `((schick/e/st/en|leih/e/st/en|überweis/e/t/en|send/e/en|kauf/e/st/en|besorg/e|gib|twint/e) [du|sie] (mir|mer)|${PLEASE} (mir|mer)|(^|bitte) (überweis/e|(überweisen|senden|schicken) sie|sende|schick/e)) .. [ein/e/en|etwas] ${MONEY}`,
      `((leih/e|überweis/e|twint/e) (mir|mer) [bitte|mal|schnell] ${SUM}|${PLEASE} (mir|mer) .. (überweisen|überwise|twinten|twinte|vorstrecken|${SUM} (leihen|schicken))|${PLEASE} [mir] (meine/n|die|das|den) (${COST}|handyrechnung|stromrechnung|arztrechnung) .. (zahlen|bezahlen|übernehmen)|finanziell (helfen|unterstützen|aushelfen)|finanzielle (hilfe|unterstützung))`,
      `(brauche|brauch|bräuchte|benötige|bruuch/e|mir fehlen|fehlen mir) [ich] [dringend|noch|nur] [noch|eine/n|etwas] (${AMOUNT}|${CARD}|geld (für|um)|dringend (geld|gäld))`,
      `(${COST}|bezahlen|zahlen) & ${HELP} & (${PLIGHT}|${DEAR}|(meine/r|mit der|bei der) miete|meine/r rechnung/en)`,
      `${BROKE} & (${HELP}|${PLIGHT}|${DEAR})`,
      `${MONEY} & (${HELP}|(überweist|schickst|leihst) du|${PLEASE} .. (überweisen|leihen|vorstrecken))`,
      `(${AMOUNT}|gebühr/en|geld|anzahlung|vorauszahlung) & ${PLIGHT} & (brauche|benötige|muss .. (zahlen|bezahlen)|dringend|verlangt|will|verlangen|freigeben|${DEAR}|kostet)`,
      `((beim|im|am) zoll|ölplattform|bohrinsel|erbschaft) & (${HELP}|${DEAR}|(du musst|musst du|sie müssen) .. gebühr/en)`,
      `(zollgebühr/en|bearbeitungsgebühr/en|transfergebühr/en|western union|moneygram|paysafecard|geld .. (für mich|auf dein konto) (empfangen|annehmen|weiterleiten))`,
      `(${CRYPTO}|kryptowährung/en|investier/e/en/t|investition/en|geldanlage) & (garantiert/e/en|gewinn/e|rendite|ohne risiko|risikofrei|(zeige|zeig) (dir|ihnen)|dir [zeigen|beibringen] wie|beibringen|strategie|verdien/e/st/t|pro (tag|woche)|plattform|verdopple|verdoppeln|verdoppelt|mein onkel|unsere zukunft)`,
      `(((schick/e/en|gib|sag|send/e|nenn/e) [sie] (mir|mer)|${PLEASE} mir) .. (den|de|die|diesen) [sms] code/s|bestätigungscode|verifizierungscode|sms-code|stelligen code|(ziffern|zahlen|code|nummer) (auf der rückseite|hinten auf)|prüfziffer)`,
      `(code .. (bekommen|erhalten|geschickt)|(bekommst|erhältst) .. code) & (schick/e/en|sag/en|gib|weiterleiten)`,
      `((selfie|foto) mit|fotografier/e/en [sie] [bitte|mal]|scann/e) ${YOUR} (ausweis|pass|id|kreditkarte|karte|bankkarte)`,
      `((schick/e/st/en|gib|geben|send/e/en|nenn/e/en|zeig/e|brauche|wie (ist|lautet)) [sie|du|ich] [mir|mer] [bitte|mal|nur] [kurz|noch]|${PLEASE} mir|(foto|bild|kopie|scan|föteli) [von|vo]) (${YOUR}|deines|ihres|dinere|dim) ${SECRET}`,
    ],
  },
  partial: [`(${HELP}|${COST}|geld|gäld|leihen|überweisen)`],
};
