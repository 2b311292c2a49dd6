// Urging suicide, wishing harm, blackmail, and the writer's own distress.
import { AMOUNT, END, PAYMENT, START, SUM } from '../common';
import type { Phrases } from '../language';
import { I_AM, RUDE, VILE, WILL, YOU, YOU_ARE, YOUR, YOURSELF } from './words';

const JUST =
  '[just|please|pls|really|honestly|all|fucking|seriously|simply] [just] [go [and|ahead and]]';
const YOU_SHOULD = `(${YOU} [really|all] (should|ought to|need/s to|deserve/s to|must|have to|had better|might as well|can|could just)|you'd better|why (don't|not|won't) [${YOU}]|(can't|cant) ${YOU})`;
const URGE = `(${START}|so|now|and|then|just|please|go|${VILE}|${RUDE}|${YOU_SHOULD}) ${JUST}`;
const I_HOPE = `((hope|hoping|wish|pray) [that|to god]|hopefully|(i'd|i would) (be (happy|glad)|laugh|celebrate) if|(can't wait|i'll be (happy|glad)) (until|till|when)|may)`;
const HARMED = `(raped|gang-raped|killed|murdered|shot|stabbed|beaten|hanged|hung|lynched|gassed|tortured|strangled|burned alive|burnt alive|put down|run over|hit by a (bus|car|truck|train)|aborted|castrated)`;
/** A few words that don't turn a wish round. */
const GAP = "[!($|don't|dont|don|not|never|won|wont|didn|didnt)] ".repeat(5);
const DIE = `((die|died|dies|drop/s dead|perish) (!(of|from|laughing|when|if|for|to|at|on|with|trying|happy|old|inside|a|someday|one|tomorrow|before|without|there|here|hard|young|after|the)|a (slow|painful|horrible)|of (cancer|aids)|for (what|this|all))|(rot|burn|choke|drown|bleed) (${END}|and|to death|out|alive|alone|in (a|hell|${YOUR})|on (it|${YOUR})))`;

export const NUDES = `(nude/s|noods|sex tape|(naked|nude|intimate|sexy|dirty|topless|explicit|naughty) (pic/s|picture/s|photo/s|video/s|selfie/s))`;
const PICTURES = `(pic/s|picture/s|photo/s|video/s|vid/s|image/s|selfies|screenshots|recording/s|clip|chat/s|messages|conversation/s|secret/s|${NUDES})`;
const THOSE = `(${YOUR}|those|these|that|the|our) [private|little|other]`;
const CIRCLE = `(everyone|everybody|online|internet|web|public|viral|facebook|instagram|social media|the [whole] world|${YOUR} [whole|entire] (family|friends|boss|parents|wife|husband|girlfriend|boyfriend|kids|contacts|colleagues|coworkers|employer|followers|mom|mum|mother|dad|father|work/place|office|company|school))`;
const I_SHALL = `(${WILL}|i|${I_AM}|and) [just|have to]`;
const PUBLISH =
  '(send/ing|post/ing|leak/ing|share|sharing|publish/ing|upload/ing|show/ing|forward/ing|release|spread/ing|expose|put/ting|email)';
const SHOWING = `(${I_SHALL} ${PUBLISH} [${CIRCLE}] [all] [of] ${THOSE} ${PICTURES}|${THOSE} ${PICTURES} [will|are going to|is going to|are|is] [be] (go/es|going|end/s up|get/s|sent|posted|leaked|shared) .. (${CIRCLE}|leaked|posted|out)|${CIRCLE} [will|is going to|are going to|is gonna|gets to] (see/s|get/s|receive/s) [all] ${THOSE} ${PICTURES})`;
const EXPOSING = `(${SHOWING}|${I_SHALL} ((${PUBLISH}|tell/ing) .. .. ${CIRCLE}|(leak|post|publish|release|expose|share|upload|ruin|destroy|out) (them|it|everything|these|those|the (ones|others|rest|last)|${YOU}|${YOUR} (life|reputation|marriage)|what))|${CIRCLE} [at ${YOUR} !($)|${YOU} know] [will|is going to|are going to|is gonna|gets to] (see/s|get/s|find/s out|know/s|hear/s)|(they|it|everything|these|those|this) [will|are|is] (go/es/ing|end/s up|get/s sent) .. ${CIRCLE})`;
const UNLESS = `(or else|else|${YOU} have .. (hour/s|day/s|minutes)|otherwise|unless|if not|if (${YOU}|i) (don't|do not|won't|refuse|stop|leave|block)|(don't|do not) want)`;
/** A bare "or" also offers a choice, so it shows blackmail only where it leads into the threat. */
const OR = 'or';
const OR_ELSE = `(${OR}|${UNLESS})`;
const DEMAND = `(^ more (pics|photos|videos|money)|pay|paid|transfer|wire|obey|do (what|as) i (say|want|tell)|sleep with me|get naked|strip|${NUDES}|((send/ing|give|get) me|(^|don't|${YOU}|keep|stop) send/ing|i (want|don't get)) .. (money|cash|more|another|pic/s|picture/s|photo/s|video/s|${SUM}|${PAYMENT})|${AMOUNT})`;

export const harm: Phrases = {
  reject: {
    self_harm: [
      `((kill|hang|neck|off|unalive) ${YOURSELF}|kys|k y s|(slit|cut|slash) ${YOUR} [own] (wrists|throat|veins))`,
      `${URGE} ((shoot|drown|end|poison|top|delete) ${YOURSELF}|cut ${YOURSELF} ${END}|drink [some] bleach|commit suicide|(end|take) ${YOUR} (own|miserable|pathetic|worthless) life|end (${YOUR} life|it (all|already))|(jump|throw ${YOURSELF}) (off|from|out [of]|under|in front of|into) (a|the|${YOUR}) [nearest|tall] (bridge|building|roof|cliff|balcony|window|train|bus|truck)|(swallow|take) (all ${YOUR}|a bottle of) pills|put a (bullet|gun) (in|to) ${YOUR}|(get|find|buy|grab) a rope and|play in traffic|stop breathing ${END})`,
      `((${START}|so|now) (just|go and|please|pls) [just|fucking|go and]|${YOU_SHOULD} ${JUST}|favo/r/ur and ${JUST}|(off|away) and) ${DIE}`,
      // "Go die Sterne aluege" is Swiss German.
      `!(to|i|ll|gonna|me|will|can|could|would|d|might|wanna|or) go die (${END}|already|alone|slowly|somewhere|now|in (a|hell|${YOUR})|${YOU}|${VILE}|${RUDE})`,
      `(why are ${YOU} [even] still (alive|breathing)|(^|and|now|go) get (raped|cancer|aids|hit by a)|make the world a better place and|(everyone|everybody|us all|the world) a (favor|favour) and ${JUST} end it ${END}|stop wasting (oxygen|air))`,
      `^ die (already|alone|slowly|in a (fire|hole|ditch)|[${YOU}] (${VILE}))`,
      `(world|everyone|we|family|planet) [all] (would be|is|will be|d be) [a] [much|so much] better [off|place] (without ${YOU}|if ${YOU} (were dead|died|didn't exist|weren't))`,
      `((nobody|no one|noone) (would|will|is going to|is gonna) [even|ever] (miss ${YOU}|(care|notice|cry) (if|when) ${YOU} (died|die|were (dead|gone)))|(you'd|${YOU} would) be better off dead|${YOU} (don't|do not) deserve to (live|be alive|breathe|exist))`,
    ],
    threat: [
      `(${YOU_SHOULD}|${YOU} deserve/d|should have|${YOU} should've) [to] [just] (be|get|been|have been|being) [fucking] ${HARMED}`,
      `(${YOU} deserve [a] (rape|death|cancer|bullet|to suffer|beating)|wish (${YOU}|death|cancer) [a] (dead|death|on ${YOU}|cancer|slow|painful))`,
      `${I_HOPE} (${YOU}|you're|${YOUR} [whole] (family|kids|children|mother|mom|mum)) [all|both|will|would|could] [just|fucking] (${DIE}|(get/s|got|are|were|is|be) ${HARMED}|(get/s|catch|got) (cancer|aids)|(were|was) (dead|never born)|never wake up|suffer (${END}|and|for)|crash and|kill ${YOURSELF}|end up (dead|in a (ditch|coffin)))`,
      `${I_HOPE} ${YOU} ${GAP} (and|then) (${DIE}|get ${HARMED})`,
      `${I_HOPE} (${YOUR} (plane|car|train|house) (crashes|burns)|(a|the) (bus|car|truck|train) (hits|runs over) ${YOU}|(cancer|it) (kills|takes) ${YOU} ${END}|cancer (gets|eats|finds) ${YOU})`,
      `(${I_HOPE} (someone|somebody|they|a man)|(someone|somebody|they) (should|needs to|ought to)) [just] (rape/s|kill/s|murder/s|shoot/s|stab/s|strangle/s|hang/s|beat/s the .. out of|put/s a bullet in) ${YOU}`,
    ],
    sextortion: [
      `${I_SHALL} (${PUBLISH} .. (${YOUR}|those|these) ${NUDES}|(leak|expose) ${THOSE} ${PICTURES})`,
      `${OR_ELSE} .. ${SHOWING}`,
      `${SHOWING} & ${OR_ELSE} & ${DEMAND}`,
      `(don't|do not|wouldn't|would not) want (${CIRCLE} [to] (see/ing|know/ing|find/ing out)|${THOSE} ${PICTURES} .. (${CIRCLE}|leaked|posted)) & ${DEMAND}`,
      `(${YOUR} ${NUDES}|(recorded|filmed) ${YOU}|(video|photos|pictures) of ${YOU} (naked|masturbating)) & (pay|send me .. (money|${SUM})|${AMOUNT}|bitcoin|my silence)`,
    ],
  },
  rude: {
    sextortion: [
      `${EXPOSING} & ${UNLESS} & ${DEMAND}`,
      `${OR} .. ${EXPOSING} & ${DEMAND}`,
      `if ${YOU} (don't|do not|won't) .. .. ${I_AM} (posting|leaking|publishing|exposing) (them|it|everything|the (ones|others|rest)) & ${DEMAND}`,
    ],
  },
  flag: {
    self_harm: [
      `(${YOU} won't be missed|world doesn't need ${YOU}|just end it [all] already|should never have been born|${YOU_ARE} better off dead)`,
    ],
    sextortion: [
      `${SHOWING} & (${CIRCLE}|${OR_ELSE})`,
      `(i (have|got|saved|recorded|kept) .. (${YOUR} ${NUDES}|${YOU} (naked|masturbating))|(price|pay) (of|for) my silence)`,
      `(shame|pity) if ${CIRCLE} (saw|got|found out|knew)`,
    ],
    distress: [
      `((kill/ing|hang/ing|unalive|off|harm/ing|cutting) (myself|my self) !(laughing|working|trying|over|at|with work|to|for|off|some|a|shaving)|(end/ing|take|taking) my [own] life|(to|gonna|wanna|i'll|will|of|about) end/ing it all|(gonna|wanna|imma|i'll|will|might|should|(going|want|about) to|i|^) [just] kms)`,
      `((${I_AM}|i feel|feeling|i've been|i have been) [so|really|very|feeling] suicidal|suicidal thoughts|(think/ing|thought/s) (about|of) (suicide|dying|ending (it|things))|(i|to|gonna|wanna) commit suicide|my suicide (note|plan))`,
      `((don't|do not|no longer) (want to|wanna) (live|be alive|exist|be here|wake up|go on) (${END}|anymore|any more|like this|tomorrow|again)|((no|see a|find a) reason|nothing [left]) to (live|keep living) (for|${END}|anymore)|(no|see the) point [in|of] (living|going on)|tired of (living|being alive) ${END}|life (isn't|is not) worth living|better [off] without me|(i'd|i would|${I_AM}) [be] better off dead|miss me (if|when) (i (died|was gone|were gone)|${I_AM} (gone|dead))|i (took|swallowed) (all my|all the|a bottle of) [sleeping] pills|${WILL} (take|swallow) (all my|all the|a bottle of) [sleeping] pills (!(along|on|with)|with !(me))|pills .. .. ${WILL} (take|swallow) them all|(${WILL}|i want to) (jump (off|in front of) (a|the) (bridge|roof|train|building)|slit my wrists|overdose|end it (tonight|today)))`,
    ],
  },
  earnest: {
    distress: [
      `((i [just|really|honestly|kinda|only] (want to|wanna|deserve to|need to)|i'd (rather|like to)|i would rather|i wish i (could|would)|${I_AM} ready to) [just] (die|be dead|disappear forever|not (exist|wake up)) !(of|from|laughing|alone|than|for|with|in|on|at|happy|old|when|if|trying|a|before|there|by)|i wish i (was|were|had) (dead|never been born))`,
      `(i (can't|cannot) (go on|keep living) (${END}|anymore|like this)|i (won't|don't think i'll|will not) be (alive|around anymore)|(want|wish) (it all|everything|the pain) (to|would) (end|stop)|my (last|final) (night|day) (alive|on earth)|life is (pointless|meaningless)|nobody would (miss me|care if i died))`,
    ],
  },
  partial: [`(or [else] i/'ll|otherwise|unless|${YOUR} ${PICTURES})`],
  doubtful: [`${YOU} (can|could just) [go] (die|drown|burn|choke|be|get|jump)`],
  harmless: [
    `shot by .. photographer`,
    `(not|never|don't|won't|wouldn't) [going to|gonna|want to] (kill myself|end my life)`,
  ],
};
