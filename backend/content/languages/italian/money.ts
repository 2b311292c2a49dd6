// Requests for money, codes and papers, and the stories that come with them.
import { AMOUNT, CRYPTO, PAYMENT, SUM } from '../common';
import type { Phrases } from '../language';

const CARD = `((carta|carte|buono|buoni) (regalo|amazon|steam|itunes|google play|prepagata)|gift card|ricarica)`;
const MONEY = `(soldi|denaro|fondi|somma|bonifico|prestito|(cento|mille) (euro|franchi)|${CARD}|${PAYMENT}|${AMOUNT})`;
const COST =
  '(spese|tassa|tasse|bolletta|bollette|affitto|debito|debiti|cauzione|biglietto|volo|commissione|multa)';
const PLEASE = '(puoi|potresti|può|potrebbe|riesci a|riusciresti a|devi)';
const DEAR = '(amore|tesoro|mia cara|mio caro|cuore mio)';
const BROKE = `((non ho [più|abbastanza|i]|senza) (soldi|denaro)|non (posso|riesco a) (pagare|permettermi)|(conto|carta) ([è] [stato|stata] (bloccato|bloccata|congelato)|non funziona)|(perso|rubato) il portafoglio)`;
const HELP = `(aiutami|aiutarmi|mi (aiuti|${PLEASE} aiutare)|bisogno (del (tuo|suo)|di) aiuto|sei (l'unica|l'unico)|(te|ti|glieli) [li] (restituisco|restituirò|ridò|rimborso))`;
const PLIGHT = `(ospedale|operazione|intervento|medicine|cure|incidente|emergenza|dogana|il visto|sono (bloccato|bloccata)|derubato|derubata|sfratto|avvocato|notaio|piattaforma petrolifera|in missione|militare|eredità|lotteria|pacco|venire (da te|a trovarti)|raggiungerti)`;
const SECRET = `(iban|pin|cvv|password|credenziali|(dati|coordinate) (bancari/e|della [tua] carta)|numero (di|della [tua]) carta|carta (di credito|d'identità)|documento|documenti|passaporto|patente|codice fiscale)`;

export const money: Phrases = {
  flag: {
    scam: [
      `(mandami|prestami|inviami|fammi|comprami|dammi|girami|mandarmi|prestarmi|inviarmi|farmi|comprarmi|darmi|anticiparmi|mi (presti|presteresti|mandi|invii|fai|faresti|compri|anticipi|${PLEASE} (prestare|mandare|inviare|fare|comprare))|^ (manda|invia|versa|trasferisci)|${PLEASE} (inviare|mandare|versare|trasferire)) .. ${MONEY}`,
      `((prestami|prestarmi|mi presti) ${SUM}|${PLEASE} (pagare|pagarmi) (il|la|le|l') [mio|mia] ${COST}|aiutarmi economicamente|aiuto (economico|finanziario))`,
      `(mi (servono|mancano|serve|servirebbero)|(ho|avrei) [urgente] bisogno di) [solo|ancora|un/a|urgentemente] [piccolo] (${AMOUNT}|${CARD}|prestito|bonifico|(soldi|denaro) (per|subito|urgentemente))`,
      `(${COST}|pagare|costa/no) & ${HELP} & (${PLIGHT}|${DEAR}|affitto)`,
      `${BROKE} & (${HELP}|${PLIGHT}|${DEAR})`,
      `${MONEY} & (${HELP}|me li (mandi|presti|invii|anticipi)|mandarmeli|prestarmeli|anticiparmeli)`,
      `(${AMOUNT}|spese|tassa|soldi|denaro|anticipo|acconto) & ${PLIGHT} & (bisogno|servono|devo pagare|urgente/mente|sbloccare|sbloccarlo|chiede|chiedono|vuole|aiutami|costa|${DEAR})`,
      `((in|alla) dogana|piattaforma petrolifera|eredità) & (${HELP}|${DEAR})`,
      `((spese|tasse) (doganali|di (sdoganamento|trasferimento))|western union|moneygram|ricevere .. (soldi|denaro|bonifico) (per me|sul tuo conto))`,
      `(${CRYPTO}|criptovalute|investi/re|investito|investimento|investimenti) & (garantito|garantiti|guadagni|guadagno|guadagnato|guadagnare|al giorno|a settimana|profitti|rendimento|rendimenti|senza rischi/o|ti (insegno|guido|mostro)|insegnarti|piattaforma|raddoppi/o/a/are|mio zio|nostro futuro)`,
      `((mandami|dammi|inviami|girami|dimmi|leggimi|mandarmi|darmi|mi (mandi|dai|giri)) (il|quel|i) (codice|codici)|codice (di (verifica|conferma)|a (6|sei) cifre)|(cifre|numeri|codice) (sul retro|dietro la))`,
      `(arriva/to|arriverà|ricevuto|riceverai) un codice & (me lo|mandamelo|dimmelo|giramelo)`,
      `(selfie|foto) (con|al/la) [il|la] [tuo|tua] (documento|passaporto|carta)`,
      `(mandami|dammi|inviami|mandarmi|darmi|inviarmi|mi (mandi|dai|dia|serve|servono)|qual è|bisogno|(foto|copia|scansione) [fronte retro]) [il|la|i|le|del/la|dei] [tuo|tua|tuoi|tue|suo|sua|suoi] ${SECRET}`,
    ],
  },
  partial: [`(${HELP}|${COST}|soldi|denaro|bonifico)`],
};
