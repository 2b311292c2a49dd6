// Requests for money, codes and papers, and the stories that come with them.
import { AMOUNT, CRYPTO, PAYMENT, SUM } from '../common';
import type { Phrases } from '../language';
import { YOU, YOUR } from './words';

const CARD = `(carte/s (cadeau/x|prépayée/s|steam|itunes|google play|amazon|apple)|coupon/s|recharge/s)`;
const MONEY = `(argent|fric|thune/s|(des|de|quelques) sous|fonds|somme|prêt $|virement|transfert|mandat|(cents|mille|centaines d') (euros|francs)|${CARD}|${PAYMENT}|${AMOUNT}|${SUM} e)`;
const COST = '(frais|facture/s|loyer|dette/s|taxe/s|caution|billet|amende)';
const PLEASE = `((tu|vous) (peux|pourrais|pouvez|pourriez)|(peux|pourrais)-tu|(pouvez|pourriez)-vous|il faut que tu|besoin que (tu|vous)|merci de|possible de)`;
const DEAR = '(mon (amour|cœur|ange|chéri|trésor)|chéri/e|bébé)';
const BROKE = `((pas|plus) (de quoi|les moyens|assez d'argent|d'argent|de sous|un sou)|(rien|n'arrive pas à|peux pas|peux plus) [pour] (payer|régler)|(carte|compte) [bancaire] ([est|a été] (bloqué/e|gelé)|[ne] (marche|fonctionne|passe) (plus|pas))|(perdu|volé) (mon portefeuille|ma carte))`;
const HELP = `((aide|aidez)-moi|(m'aider|m'aides|me dépanner)|besoin (de ton|de votre|d') aide|(seul/e|seule personne) (qui|à|sur qui)|personne d'autre (que|à qui|vers qui)|je ${YOU} [le|les] (rembourse/rai|rendrai))`;
const PLIGHT = `(hôpital|hospitalisé/e|opération|opéré/e|médicaments|soins|traitement|accident|urgence|douane/s|visa|bloqué/e (à|au|en|ici)|coincé/e|volé/e|agressé/e|expulsé/e|avocat|notaire|plateforme pétrolière|en mission|militaire|héritage|loterie|colis|lingots|venir ${YOU} (voir|rejoindre))`;
const SECRET = `(iban|rib|code (pin|secret|de carte|bancaire)|cryptogramme|mot de passe|identifiants|(numéro/s|chiffres) de [${YOUR}] (carte|cb|compte|sécu)|(coordonnées|infos|informations|données) bancaires|carte (bancaire|bleue|de crédit|d'identité|vitale)|cb|cni|pièce d'identité|passeport|papiers|permis de conduire)`;

export const money: Phrases = {
  flag: {
    scam: [
      `((envoie|envoi|envoyez|prête|prêtez|vire|virez|avance|achète|achetez|fais|faites|donne|file|passe|transfère)-moi|m' (envoyer|envoies|avancer|avances|acheter|achètes)|menvoyer|me (prêter|prêtes|virer|vires|faire|fais|fasses|dépanner|dépannes|transférer|donner|passer)|${YOU} (emprunter|demander)|${PLEASE} (envoyer|virer|transférer|acheter|faire)) .. ${MONEY}`,
      `((prête-moi|vire-moi|me (prêter|virer|dépanner de)|m'avancer) ${SUM}|${PLEASE} [me] (payer|régler) (mon|ma|mes|les|le|la) (${COST}|opération|visa)|(m'aider|aide-moi) financièrement|(aide|coup de (main|pouce)|soutien) financier/e)`,
      `(besoin (de|d')|il me (faut|manque|faudrait)) [juste|encore|un/e|seulement] (${AMOUNT}|${CARD}|argent (pour|urgent|rapidement))`,
      `(${COST}|payer|régler) & ${HELP} & (${PLIGHT}|${DEAR}|mon loyer|mes factures)`,
      `${BROKE} & (${HELP}|${PLIGHT}|payer pour moi|${DEAR} je)`,
      `${MONEY} & (${HELP}|${PLEASE} (me|m') [les|l'] (envoyer|prêter|avancer|virer)|tu me les (envoies|prêtes|avances))`,
      `(${AMOUNT}|les frais|des frais|fonds|argent|acompte|caution) & ${PLIGHT} & (besoin|dois payer|faut payer|urgent/e|débloquer|réclame/nt|demande/nt|${DEAR}|coûte/nt)`,
      `((bloqué/e|retenu/e) à (la douane|l'aéroport)|plateforme pétrolière|héritage) & (${HELP}|${DEAR})`,
      `(frais de (douane|dédouanement|déblocage|transfert)|western union|moneygram|mandat cash|transcash|neosurf|(coupon/s|recharge/s|carte/s|ticket/s) pcs|(recevoir|encaisser) .. (argent|virement|chèque/s) (pour moi|sur ${YOUR} compte))`,
      `(${CRYPTO}|cryptomonnaie/s|investi/r/s|investissement/s|placement/s|(plateforme|site) qui rapporte) & (garanti/e/s|gains|rendement/s|sans risque/s|bénéfices|(t'|vous) (apprendre|explique/r)|${YOU} (montrer comment|guide/r)|je gagne|j'ai gagné|par (jour|semaine)|cette plateforme|double/r|mon (oncle|conseiller)|fructifier|notre avenir)`,
      `(((envoie|envoyez|donne|donnez|transmets|renvoie|dis|lis)-moi|m'envoyer|me (donner|transmettre|renvoyer)) (le|les|ce) code/s !(de (la porte|l'immeuble|l'entrée|chez)|wifi|du (wifi|portail)|postal|d'entrée)|code (de (vérification|confirmation)|à (6|six) chiffres|reçu par sms|au dos)|(chiffres|numéros) (au dos|derrière))`,
      `(reçu|recevoir|recevras) un code & (donne/r/s|envoie/s|envoyer|transmettre|transmets|dis)`,
      `((selfie|en photo|photographie/z|scanne/z) [avec] ${YOUR} (passeport|carte !(postale|du|de visite)|pièce|cb)|^ (envoie/z|envoyez|vire/z|transfère) (l'argent|la somme|les fonds))`,
      `(envoie/s|envoyez|envoyer|donne/s/z/r|transmets|montre/r|besoin de|faut|c'est quoi|quel est|(photo|copie|scan|recto|verso) de) [moi] (${YOUR}|le|les) ${SECRET}`,
    ],
  },
  partial: [`(${HELP}|${COST}|argent|sous|virement|prêter|avancer)`],
  harmless: [`(n'envoie/rai|ne (donne|prête|demande)) (pas|jamais) (d'argent|de sous)`],
};
