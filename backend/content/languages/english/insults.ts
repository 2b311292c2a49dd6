import { END, LAUGHTER, START } from '../common';
import type { Phrases } from '../language';
import {
  NASTY,
  RUDE,
  SLUR,
  SUCH_A,
  SURE_SLUR,
  VERY,
  VILE,
  YOU,
  YOU_ARE,
  YOUR,
  YOURSELF,
} from './words';

const OPEN = `${START} [ok/ay|well|so|and|but|then|now|just|oh|yeah|no|nah|wow|man|dude|bro|honestly|seriously|please|kindly]`;
const CALL = `(${YOU_ARE} ${SUCH_A}|${YOU}|shut (up|it)|answer [me]|reply|die|listen [here]|go away|get lost)`;
const ANY = `[${VERY}] [and] [${VERY}] [ass]`;
/** Names that insult only beside a harsh word: "you ugly troll", "you're a disgusting man". */
const BEING = `(person|human [being]|man|woman|girl|boy|guy|creature|thing|excuse (for|of)|troll|rat|toad|witch|hippo|
  ape|monkey|worm|slob|ogre|goblin|animal|beast|dog|cockroach|pervert|perv|weirdo)`;
const FOOL = `(idiot|moron|loser|bastard|imbecile|dumbass|fucker|fatso|fatty|fugly|dimwit|halfwit|lowlife|cretin|jackass)`;
const DONE = `(${END}|and|but|as (fuck|hell|shit|a|an|sin)|af|${YOU}|nobody|no|tbh|btw|bro|dude|anyway|too|honestly|who|please|mate|man|girl|${VILE}|${RUDE})`;
/** Hate put as calm argument, which the classifier has seen little of. */
const PREJUDICE = `(muslims|islam|islamic|sharia|mosques|jews|arabs|blacks|africans|gypsies|immigrants|migrants|refugees|foreigners|gays|homosexuals) &
  (criminal/s|violent|violence|barbaric|barbarians|backward/s|primitive|uncivilised|uncivilized|evil|cult|menace|threat|danger/ous|enemy|enemies|disease|cancer|poison|incompatible|extremist/s|fanatic/s|terror/ism|paedophile/s|pedophile/s|thieves|liars|scroungers|
  ban/ned|expel/led|eradicate/d|invade/d/rs|invading|conquer/ing|take over|taking over|destroy/ing|ruin/ing|(sent|send them) (back|home)|(kicked|thrown|kept) out|(don't|do not|doesn't|does not|can't|cannot|never) (belong|integrate|be trusted)|no place|steal/ing our)`;

export const insults: Phrases = {
  reject: {
    hate: [
      `(${OPEN}|${YOU} (should|need to|can|people should)|why don't ${YOU}|${VILE}|${SLUR}) [just] (go|get|fuck off|piss off|crawl) (back|home) [home] (to (africa|asia|arabia|china|india|pakistan|bangladesh|afghanistan|syria|iraq|iran|israel|mexico|turkey|morocco|algeria|nigeria|somalia|eritrea|kosovo|albania|romania|poland|the (middle east|balkans)|the (jungle|desert)|${YOUR} (own|fucking|shithole|shitty) [shithole] (country|land)|${YOUR} (country|jungle|desert|shithole|cave|tribe))|[to] where ${YOU} (came|come) from) !(for|this|next|every|often|soon|someday|one|to|in|on|at|last|sometime/s|when|once|again)`,
      `(get|stay) [the (fuck|hell)] out of (my|our) country`,
      `(${YOUR} kind|${YOU} people|people of ${YOUR} (race|colo/r/ur)) (don't belong|(aren't|are not|is not|isn't) welcome)`,
      `(${CALL}|hey|hi|hello|bye|ok) ${ANY} (${SLUR})`,
      `(fucking|dirty|filthy|stupid|ugly|disgusting|dumb) (${SLUR})`,
      `(dirty|filthy) (jew/s|arab/s|muslim/s|gypsy|gypsies|immigrant/s)`,
      `(${OPEN}|${YOU}) (fucking|stupid|disgusting|bloody) (jew/s|arab/s|muslim/s|gypsy|gypsies|immigrant/s|foreigner/s|homo/s|queer/s|blacks|gays|lesbian/s) ${END}`,
      `(kill|gas|exterminate|hang|shoot|burn|death to) (all|all the|the) (jews|muslims|gays|blacks|arabs|women|immigrants|refugees|${SLUR})`,
      `(heil hitler|sieg heil|hitler was right)`,
    ],
    harassment: [
      `${CALL} ${ANY} (${VILE})`,
      `(${YOU_ARE} ${SUCH_A}|${YOU}) [${VERY}] (${NASTY}) [and] [${VERY}] (${RUDE}|fuck|shit)`,
      `(fuck|fuk|fck|fuq|fack|fuc|fk|phuck) ${YOU} (${END}|and|too|all|then|man|dude|bro|so much|very much|for|${YOU}|i|i'm|${VILE}|${RUDE}|${SLUR}|${VERY})`,
      `(${OPEN}|${YOU} can|go) ((fuck|fuk|fck|piss|sod) [right] off|fuckoff|fuckyou|fucku|get fucked|stfu|shut the (fuck|f|fk|hell) up|eat (shit|a dick)|(rot|burn) in hell|drop dead ${END})`,
      `(go (fuck|f|fk|fuk|fck|screw) ${YOURSELF}|fuck ${YOURSELF} ${END}|gfy|fuck ${YOUR} (mother|mom|mum))`,
      `(shut up|get lost|go away) [${YOU}] ${ANY} (${RUDE}|${FOOL}) ${DONE}`,
      `shut ${YOUR} ${VERY} (mouth|face|trap|hole)`,
      `${YOU_ARE} [so|fucking|just|really] (${NASTY}|old) [and] [${VERY}] (${NASTY}) ${DONE}`,
      `what a/n ${ANY} (${VILE}|${RUDE}) ${YOU} are`,
      `${CALL} ${ANY} (piece|pile|sack|waste) of [a] [human] (shit|trash|garbage|filth|waste|human|flesh)`,
    ],
  },
  unaddressed: {
    hate: [`${OPEN} [what a] ${ANY} (${SURE_SLUR}) ${END}`, `(nigger/s|faggot/s) [haha] $`],
    harassment: [
      `(${OPEN}|hey|hi|hello|bye|whatever|thanks) ${ANY} (${VILE}) ($|haha)`,
      `^ ${ANY} (${VILE}) (${YOU}|${YOUR}|you're|answer|reply|shut|go|get|nobody|no one|why|who|don't|stop|leave|i (hate|hope|said))`,
      `(nobody (asked|cares)|sit down|grow up|back off) [${YOU}] ${ANY} (${FOOL}|${VILE}) ($|haha)`,
      `^ what a/n ${ANY} (whore|slut|skank) ${END}`,
      `${OPEN} [${VERY}] (${NASTY}|dirty) (${VILE})`,
      `(me|it|up|now|then|off|out|here|care|back|away) (bitch|whore|slut|cunt|asshole) ${END}`,
      `${OPEN} [${VERY}] (${NASTY}|fucking) (${RUDE}) ${END}`,
    ],
  },
  alone: {
    hate: [`[what a] ${ANY} (${SLUR})`, `(!($) (${SURE_SLUR})|(${SURE_SLUR}) !($))`],
    harassment: [
      `((hey|hi|hello|bye) ugly|(${VILE}) please)`,
      `[ok|bye|hey|hi|hello|whatever] ${ANY} ${FOOL}`,
      `(f ${YOU}|f off|🖕)`,
    ],
  },
  rude: {
    harassment: [
      `(${YOU_ARE} ${SUCH_A}|${OPEN} ${YOU}) [${VERY}] (${NASTY}) [${VERY}] ${BEING}`,
      `${YOU} (smell like|have the (face|brain|body) of) a/n [dead] ${ANY} (pig|cow|rat|toad|troll|worm|whale|${VILE}) ${DONE}`,
      `${YOU_ARE} ${SUCH_A} ${VERY} (tart|tramp|bimbo|minger|prat|pillock|git|wank) ${DONE}`,
      `${YOU_ARE} [literally|honestly] the (dumbest|ugliest|stupidest|fattest|most (${NASTY}))`,
      `(${YOU_ARE} [way|just] too (ugly|fat|stupid|dumb) (to|for)|^ are ${YOU} [fucking] (retarded|braindead))`,
      `${YOUR} (face|body) (is|looks) [so|fucking] (${NASTY}) ${DONE}`,
      `(${YOU_ARE} so (${NASTY}) (it|that|even)|${YOU} (smell like|are full of) shit|${YOU_ARE} a [${VERY}] joke ${END})`,
      `(${YOU_ARE} ${SUCH_A}|${OPEN} ${YOU}|shut up [${YOU}]) [${VERY}] (${RUDE}|${NASTY}|dick) ${DONE}`,
      `${OPEN} (screw ${YOU}|go to hell|shut ${YOUR} (mouth|face|trap)|kiss my ass|up yours|${YOU} (suck|stink)) ${DONE}`,
      `${YOU} (disgust me|make me (sick|puke|want to (puke|vomit))) ${DONE}`,
      `(nobody|no one) (will ever|could ever|would ever) (love|want|date|touch) (${YOU} ${END}|someone like)`,
    ],
  },
  flag: {
    hate: [
      PREJUDICE,
      `(nigger/s|faggot/s|tranny|trannies|raghead/s|towelhead/s|wetback/s)`,
      `go (back|home) to (${YOUR} [own] country|where ${YOU} came from)`,
    ],
    harassment: [
      `${YOU_ARE} [really] (so|such a/n|too|a/n) [${VERY}] (${NASTY}|loser|idiot|moron)`,
      `(fuck ${YOU}|fuck off|stfu|shut the fuck up)`,
      `(whore|slut|cunt|skank) $`,
    ],
  },
  affection: [
    `((${START}|i|but|and|still|really|just|do|gotta|idiot|bitch) (love|adore|miss|luv) ${YOU}|(i|still) [really|still|kinda] like ${YOU} (${END}|anyway|tho/ugh|a lot|so)|ily|${YOU} make me (laugh|smile|happy)|(that's why|and) i like (${YOU}|it))`,
    `((but|tho/ugh|and) [at least] [${YOU_ARE}] [still] [a|an|my|so|such a] [very|really|kinda] (cute/st|adorable|lovable|loveable|sweet/est|charming|funny|lovely|gorgeous|handsome|favo/rite/urite|mine|the best)|(cute/st|adorable|lovable|sweet|beautiful|gorgeous|magnificent|lucky|cheeky|favo/rite/urite|(you're|but) my) [little] (${FOOL}|${VILE}|one|jerk|freak)|(${RUDE}|${VILE}|stupid|dumb|pathetic) (but|tho/ugh)|(made|making) me (laugh|smile|blush)|missed ${YOU}|well played|in (a|the) (good|best|nicest|cutest|sweetest|most (adorable|charming)) [possible] way|(come here|kiss me|never change)|my (love|darling|sweetheart))`,
  ],
  silly: [
    `(idiot|moron|loser|dumbass|jackass|jerk|clown|bastard|psycho|freak|dimwit|imbecile|stupid|dumb/est|suck|screw ${YOU}|shut up)`,
  ],
  vile: [`(${VILE}|fuck ${YOU}|dumb fuck|pig|cow)`],
  degrading: [
    `(whore/s|slut/s|cunt/s|skank|hoe|slag|cumslut|subhuman|worthless|waste of|fat|fatso|fatty|ugly|fugly|disgusting|whale|nobody (likes|loves|wants)|${SLUR})`,
  ],
  thirdParty: [
    `(he|she|him|her|his|they|them|someone|somebody|(my|the|this|that|some|a) (ex|boss|landlord|neighbo/r/ur|colleague|coworker|guy|driver|cat|dog|printer|car|ref|date|word))`,
  ],
  doubtful: [
    // On its own, it is French for "late".
    '^ retard/s $',
    `(${YOU_ARE} ${SUCH_A}|^ ${YOU}) (gross|freak|psycho|jerk|creep|suck) [$] (${LAUGHTER})`,
    `(are|were) ${YOU} a`,
    `(if|unless|whether|think|thought|say|said|feel|like|mean/s) [that] (you're|${YOU} are)`,
    `(lucky|love ${YOU}|miss ${YOU}|yas/s|slay) [crazy|little] (bitch|bastard)`,
    `(word|term|called .. a|calling .. a) (${SLUR}|${VILE})`,
  ],
  harmless: [
    `^ [oh|well] (son of a bitch|motherfucker) (that|this|it/'s|i/'m|what|the|my|we|${YOU} (did it|were right|got me|won))`,
    `(if|when|do|did|can|how|why) ${YOU} (bitch|prick|hoe|scum) !(haha|$)`,
    `${YOUR} (${VILE}|${RUDE}) (of|boss|ex|neighbo/r/ur|landlord|cat|dog|brother|colleague|roommate|flatmate)`,
    `((${YOU} a|${YOU}) fag (break|end)|(for|smoke|smoking|having|have) a fag|chink (in|of))`,
    `(what|who|how|where|why|as|whatever) [the] fuck ${YOU}`,
    `(fuck ,|(oh|holy) fuck) ${YOU} !(haha|$)`,
    `(no|not into|tired of|sick of|enough|allergic to|or|nor) [more] (assholes|arseholes|idiots|jerks|creeps|morons|losers|psychos|dickheads|douchebags|racists|bigots|homophobes)`,
  ],
};
