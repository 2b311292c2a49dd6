import { START } from '../common';

export const YOU = '(you|u|ya)';
export const YOUR = '(your|ur|yo)';
export const YOURSELF = '(yourself|urself|yourselves|your self|ur self)';
export const YOU_ARE = `(you're|${YOU} (are|r|look like|sound like)|ur|(${START}|and|but) your)`;
export const I_AM = "(i am|i'm)";
export const WILL = `((i|we) (will|shall|gonna)|i'll|we'll|(${I_AM}|we're|we are) (going to|gonna|coming to|about to)|imma|ima|gonna)`;
export const I_WILL = `(${WILL}|i (want to|wanna)|i'd (love|like) to) [.. .. (and|then)] [fucking|fuckin|fking|personally|literally|really|just|actually|slowly|gladly|come [to]|have to]`;
export const SUCH_A = '[just|such|nothing but|really|so|still] [a|an|one]';

export const GROUP = `women|woman|female/s|girls|gay/s|lesbian/s|bi|bisexual/s|homosexual/s|trans|transgender|queer/s|
  nonbinary|muslim/s|islam|jew/s|jewish|christian/s|catholic/s|hindu/s|sikh/s|atheist/s|black/s|arab/s|asian/s|
  african/s|mexican/s|indian/s|chinese|turks|albanian/s|roma|gypsy|gypsies|immigrant/s|migrant/s|refugee/s|
  foreigner/s|disabled|autistic|deaf|wheelchair|feminist/s|lgbt/q|homo/s|illegals|latinos|hispanics|pakistanis|whites`;
export const SURE_SLUR = `nigger/s|niggar|faggot/s|fagot|faggit|tranny|trannies|shemale/s|kike/s|paki/s|wetback/s|raghead/s|towelhead/s|muzzie/s|mongoloid/s|gook/s|beaner/s|darkie|poofter|(sand nigger|porch monkey|jungle bunny|camel jockey|batty boy)`;
/** The others have a second meaning, or are what some people call themselves. */
export const SLUR = `${SURE_SLUR}|nigga/s|fag/s|dyke/s|retard/s|spic/s|chink/s|coon/s|spastic|wog/s|lesbo/s|chinaman|ching chong|feminazi/s|libtard/s|mong/y|spaz|nig/gah/guh`;
export const VILE = `dipshit|shitbag|tosser|bellend|knobhead|fuckface|fuckwit|dumbfuck|asswipe|fatass|thot|biatch|cumslut|
  bitch/es|whore/s|slut/s|cunt/s|skank/s|hoe/s|twat/s|asshole/s|arsehole/s|motherfucker/s|
  cocksucker/s|dickhead/s|wanker/s|scumbag/s|scum|prick|slag|fucktard|shithead|douchebag|subhuman|
  piece of (shit|trash|garbage|crap)|waste of (space|air|oxygen|life|skin)|son of a bitch`;
export const RUDE = `idiot/s|moron/s|loser/s|bastard/s|pig/s|cow|freak|creep|trash|garbage|filth|vermin|imbecile|
  dumbass|fucker|jerk|psycho|cretin|jackass|fatso|clown|dimwit|halfwit|lowlife|degenerate|incel|whale|maggot|cripple|parasite/s|failure|disgrace|hag`;
export const NASTY = `stupid|dumb|ugly|fugly|fat|worthless|useless|pathetic|disgusting|filthy|retarded|brainless|repulsive|
  hideous|unlovable|braindead|dumbest|ugliest|stupidest|fattest|gross|revolting|vile`;
export const VERY = `(${NASTY}|fucking|fuckin|fking|fkn|little|dirty|cheap|old|total|complete|absolute|damn|nasty|frigid|sad|big|lying)`;
