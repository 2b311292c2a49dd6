// Swiss German has no fixed spelling, so its common forms stand beside the standard ones.
export const I = '(ich|i|ig)';
export const I_AM = `(${I} (bin|bi)|bin ${I}|^ bin)`;
export const YOU = '(dich|di|euch|sie)';
export const TO_YOU = '(dir|der|euch|ihnen)';
export const YOUR = '(dein/e/en/er/em|din/i/e/ere|dis|ihr/e/en/er/em)';
export const YOU_ARE = '(du (bist|bisch|bish)|bist du|^ (bisch|bist)|sie sind|ihr seid)';
export const WILL = `((${I}|wir) (werde/n|werd|wird|will)|(werde|werd) ich|und werde)`;
export const SOON =
  '[noch|jetzt|gleich|bald|heute|eigenhändig|einfach|so|no|sonst|dann|wirklich|echt|irgendwann]';
export const SUCH_A =
  '[doch|echt|wirklich|einfach] [nur|so|zu|sowas von|nichts als|voll|total] [ein/e|ne|n|e|en|es|die|der|das]';
/** A first-person verb with its subject on either side, as German word order has it. */
export const iDo = (verbs: string): string =>
  `(${I} (${verbs})|(${verbs}) ${I}|(^|und) (${verbs}))`;
const declined = (stems: string): string => stems.replace(/[^|\s]+/g, '$&/e/er/es/en/i');

export const GROUP = `frau/en|weiber|mädchen|schwul/e/er/en|lesbe/n|lesbisch/e|homosexuell/e/en|bisexuell|transfrau/en|transmann|
  transmenschen|transsexuelle/n|transperson/en|muslim/e/en/in|muslima|moslem/s|jude/n|jüdin|jüdisch/e|christ/in/en|schwarze/r/n|
  araber/n|türke/n|türkin|afrikaner/n/in|asiate/n|albaner/n/in|kosovare/n|syrer|afghanen|ausländer/n/in|usländer|
  flüchtling/e/en|migrant/en/in|asylant/en|einwanderer/n|behindert/e/er/en|autist/in/en|autistisch|rollstuhl|feministin/nen|
  trans|gay/s|lgbt/q|homo/s|transgender|islam|muslimisch/e/en|hindus|roma|sinti|russen|chinesen|inder|ukrainer|kurden|farbige/n|dunkelhäutige/n|zuwanderer|asylbewerber|nafri/s`;
export const SURE_SLUR = `neger/n/in|nigger|kanake/n|kanacke/n|kanak|schwuchtel/n|schwuchtle|transe/n|kampflesbe/n|judensau|kameltreiber|ziegenficker|schlitzauge/n|kümmeltürke|spast/i/en|missgeburt/en|missgeburte|untermensch/en|polacke|arschficker`;
/** The others have a second meaning, or are what some people call themselves. */
export const SLUR = `${SURE_SLUR}|zigeuner/n/in|jugo/s|mongo/s|krüppel|tunte/n|musel|bimbo|lesbos|polacken|muselmanen|kuffnucken|tschingg`;
export const VILE = `drecksack|dreckskerl|mistkerl|scheisskerl|sauhund|arschgesicht|arschgeige|hurentochter|dreckshure|votze|schwanzlutscher/in|pisser|hackfresse|fettsack|schofseckel|
  schlampe/n|hure/n|fotze/n|nutte/n|hurensohn|hurensöhne|huresohn|huerensohn|hueresohn|huso|wichser|wixer|wixxer|arschloch|
  miststück|drecksau|dreckstück|drecksstück|dreckschwein|drecksschlampe|drecksfotze|flittchen|abschaum|futz|schafseckel|
  stück (scheisse|dreck|müll)|bitch`;
export const RUDE = `idiot/in/en|vollidiot/en|trottel|depp|versager/in|opfer|kuh|sau|schwein/e|penner|arsch|spinner|dreck|müll|
  ungeziefer|parasit/en|pack|gesindel|tussi|gans|kröte|ziege|tubel|dubel|löli|chue|siech|bastard`;
export const NASTY = declined(
  `dumm|hässlich|fett|wertlos|nutzlos|erbärmlich|ekelhaft|eklig|widerlich|dreckig|dämlich|hirnlos|abstossend|grusig`,
);
export const VERY = `(${NASTY}|${declined('blöd|klein|verdammt|mies|billig|alt|elend|verfickt|richtig|letzt|behindert|verlogen')}|scheiss|drecks|huere)`;
