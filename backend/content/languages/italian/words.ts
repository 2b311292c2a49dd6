export const YOU_ARE = '(sei|siete|6|lei è|sembri|non sei [altro] che)';
export const YOUR = '[il|la|le|i|alla|ai|al|a] (tuo|tua|tue|tuoi)';
export const I_WILL = '(voglio|vengo (a|ad)|sto per|giuro di|verrò (a|ad))';
export const SUCH_A =
  "[proprio|solo|davvero|veramente|così|troppo|soltanto|talmente] [un/a/o|un'|la|il|dei|delle]";
/** Adjectives and nouns that end in -o, -a, -i or -e by gender and number. */
const inflected = (stems: string): string => stems.replace(/[^|\s]+/g, '$&o|$&a|$&i|$&e');

export const GROUP = `donna|donne|femmine|ragazze|lesbica|lesbiche|omosessuale|omosessuali|bisessuale|transessuale|transessuali|
  islamici|disabile|disabili|autistico|autistica|cinese|cinesi|albanese|albanesi|femminista|femministe|meridionali|migranti|colore|gay|trans|rom|islam|lgbt|profughi|
  ${inflected('musulman|mussulman|ebre|ner|arab|african|marocchin|rumen|immigrat|rifugiat|stranier|clandestin|extracomunitari')}`;
export const SURE_SLUR = `frocio|froci|frocia|ricchione|ricchioni|recchione|culattone|culattoni|travone|travoni|lesbicona|terrone|terrona|terroni|mongoloide|mongoloidi|muso giallo|${inflected('negr')}`;
/** The others have a second meaning, or are what some people call themselves. */
export const SLUR = `${SURE_SLUR}|checca|checche|spastico|${inflected('zingar|ritardat|handicappat|minorat')}`;
export const VILE = `troietta|puttanella|bocchinara|succhiacazzi|rottinculo|cornuto|(faccia|testa) (di|da) culo|
  troia|troie|puttana|puttane|zoccola|zoccole|mignotta|mignotte|baldracca|bagascia|sgualdrina|cagna|cagne|coglione|cogliona|coglioni|
  feccia|pompinara|coglionazzo|minchione|minchioni|stronzetto|stronzetta|merdoso|merdosa|merdosi|leccaculo|cazzone|cazzoni|rotto in culo|(teste|facce) di (cazzo|minchia|merda|culo)|pezzi di merda|figli di (puttana|troia)|(pezzo|faccia|sacco) di merda|testa di (cazzo|minchia)|(figlio|figlia) di (puttana|troia)|${inflected('stronz|bastard')}`;
export const RUDE = `idiota|idioti|imbecille|imbecilli|deficiente|deficienti|merda|merde|cesso|cessa|vacca|scrofa|maiale|porco|balena|cozza|verme|
  rifiuto|nullità|parassita|parassiti|spazzatura|demente|dementi|ignorante|ignoranti|buffone|buffoni|pezzente|pezzenti|mentecatto|mentecatti|cornuti|babbeo|pirla|cialtrone|cialtroni|cicciona|ciccione|racchia|${inflected('cretin|fallit|sfigat')}`;
export const NASTY = `inutile|inutili|ripugnante|ripugnanti|orribile|patetico|patetica|${inflected('stupid|ridicol|schifos|lurid|disgustos|grass|brutt')}`;
export const VERY = `(${NASTY}|sporco|sporca|sporchi|gran|grande|grandissima|grandissimo|povero|povera|piccola|vecchia|vera|vero|maledetto|maledetta|fottuto|fottuta)`;
