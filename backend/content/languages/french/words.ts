export const I_AM = "(je suis|j'suis|chuis|chui|jsui|js)";
export const YOU_ARE = "(tu es|t'es|té|tu est|t'est|t|vous êtes|tu n'es|vous n'êtes|t'étais)";
export const YOUR = '(ton|ta|tes|votre|vos)';
export const WILL = "(je vais|je vai|je compte|j'vais|jvai|je v|jv|on va|je viens|je vais venir)";
export const I_WILL = `(${WILL}|je veux|j'veux|j'ai envie de) [.. .. .. et] [venir|finir par|vraiment|bien|juste|tous|moi-même]`;
export const YOU = "(te|t'|vous)";
export const I_YOU = "(je te|j'te|je t'|j't'|je vous)";
export const SUCH_A =
  "[vraiment|franchement] [rien|juste|trop|tro|tellement|bien|aussi|complètement|si|grave] [qu'un/e|qu'|que] [un/e|des|la|le]";

export const GROUP = `femme/s|meuf/s|filles|gay/s|lesbienne/s|homo/s|homosexuel/s/le/les|bisexuel/le|trans|transgenre/s|
  transsexuel/s/le/les|musulman/e/s/es|juif/s|juive/s|chrétien/ne/s|catholique/s|athée|noir/e/s/es|arabe/s|renoi/s|
  rebeu/x|beur/s|maghrébin/e/s|africain/e/s|asiatique/s|chinois/e|algérien/ne/s|marocain/e/s|turc/s|albanais/e|rom/s|
  gitan/e/s|immigré/e/s/es|migrant/e/s|réfugié/e/s/es|étrangers|handicapé/e/s/es|autiste/s|sourd/e|féministe/s|lgbt/q|islam|feuj/s|clandestins|blancs|tunisiens|voilées|tziganes`;
export const SURE_SLUR = `nègre/s|négresse/s|négro/s|bougnoule/s|bougnoul|bicot/s|youpin/e/s|chinetoque/s|niakoué/s|pédé/s|tarlouze/s|tarlouse|tafiole/s|tantouze/s|fiotte/s|gouine/s|travelo/s|triso/s|lopette`;
/** The others have a second meaning, or are what some people call themselves. */
export const SLUR = `${SURE_SLUR}|bamboula/s|pd|mongolien/ne/s`;
export const VILE = `salop|saloppe|poufiase|pouffe|tepu|tchoin|trouduc|sac à bite/s|tête de (bite|nœud|con)|(gueule|face) de (rat|pute)|
  pute/s|salope/s|connasse/s|conasse|connard/s|conard|pétasse/s|poufiasse/s|pouffiasse/s|grognasse/s|
  enculé/e/s|salopard/s|traînée|catin|bâtard/e/s|fdp|enfoiré/e/s|raclure|ordure|pourriture|sous-merde|
  fils de (pute|chien/ne)|sac à (merde|foutre)|trou du cul|tas de merde`;
export const RUDE = `con/ne/s/nes|abruti/e/s|débile/s|crétin/e/s|imbécile/s|idiot/e/s|merde|déchet/s|truie|chienne|porc|thon|
  boudin|cassos|bouffon/ne|minable|raté/e|salaud|vermine|parasite/s|tocard/e|clochard/e|garce|taré/e|mongol/e/s/es|gogol/e/s|attardé/e/s/es|demeuré/e/s|couillon/ne/s|branleur/s|fumier/s|merdeux|enflure`;
export const NASTY = `moche/s|laid/e|stupide/s|dégueulasse/s|répugnant/e/s|immonde/s|pathétique|inutile|dégoûtant/e/s|hideux|hideuse|pitoyable`;
export const VERY =
  '(sale/s|gros/se/ses|pauvre|petit/e|vieille|vieux|vrai/e|putain de|grand/e|belle)';
