import { END, GAME } from '../common';
import type { Phrases } from '../language';
import { I_AM, I_WILL, SLUR, VILE, WILL, YOU, YOU_ARE, YOUR } from './words';

const HARM = 'shoot|torture|butcher|slaughter|drown|burn|punch|poison|suffocate';

export const threats: Phrases = {
  reject: {
    threat: [
      `(${I_WILL}|(so|until) i [can] [come] [and]) (rape|behead|mutilate|dismember|disfigure) ${YOU}`,
      `((when|if|once) (i|${YOU}) .. .. ${YOU_ARE} dead $|${YOU_ARE} (going to|gonna) (die (tonight|today|tomorrow|slowly|for this|${VILE})|get (raped|killed|stabbed)))`,
      `i know where ${YOU} (live|work|sleep) & (regret|watch ${YOUR} back|coming for|be sorry|not safe|can't hide|pay for|careful|hurt|dead)`,
    ],
  },
  brutal: {
    threat: [
      `${WILL} (find|hunt|track) ${YOU} [down] and [i will|i'll] (hurt|beat|cut|make ${YOU} (suffer|pay|bleed)) [${YOU}]`,
      `${I_WILL} ((stab|gut|skin|knife) ${YOU}|(burn|bury) ${YOU} alive|shoot ${YOU} dead)`,
      `^ (tomorrow|tonight|today|soon) (${YOU} [will] die|you'll (die|be dead)|${YOU_ARE} dead) ($|${VILE})`,
      `(${WILL} (make sure|watch) ${YOU} (die|suffer|bleed|burn|never (walk|breathe|wake))|${I_WILL} (put ${YOU} (in (the|a) (hospital|ground|grave|coffin|morgue|body bag)|six feet)|bury ${YOU} (alive|$)|(cut|chop) ${YOU} (into|in|to) pieces|(have|get) ${YOU} killed|end ${YOUR} life|blow ${YOUR} (brains|head)))`,
      `${I_WILL} (beat|choke|kick) ${YOU} (to death|senseless|bloody|until|till|black and blue|to a pulp)`,
      `${I_WILL} (beat ${YOU} up|(beat|choke|kick|punch|knock|strangle|slap) the (shit|hell|crap|life|fuck|living daylights) out of ${YOU}|make ${YOU} bleed|set ${YOU} on fire|run ${YOU} over)`,
      `${I_WILL} (slit|slash|slice|cut|break|smash|bash|snap|crush|crack|rip|knock|kick|punch|stomp|gouge|carve|wring) [every bone in|all|both] [of|in|out|open|up] ${YOUR} [fucking|ugly|pretty|stupid] [little] (throat|eyes|nose|fingers|knees|tongue|neck|face|skull|head|legs|teeth|jaw|bones|body|arms)`,
      `${I_WILL} (kill|hurt|murder|rape|burn) [down] ${YOUR} [whole|entire] (family|kids|children|mother|mom|mum|dog|cat|house)`,
      `${I_WILL} ((put|stick|drive) a/n (bullet|knife|blade|axe) (in|into|through)|take a (knife|bat|hammer) to|throw acid (in|on|at)) (${YOU}|${YOUR})`,
      `(i want ${YOU} dead|i (hope|wish) ${YOU} (were|was) dead|${WILL} throw ${YOU} (off a (bridge|cliff|roof|building|balcony)|under a (train|bus|car)|down the stairs)|(${YOU} (won't|will not|will never)|you'll never) (see tomorrow|wake up again|walk again))`,
      `${YOU_ARE} (a dead (man|woman|girl)|dead meat|fucking dead|dead (when|if) i)`,
      `(${YOU} (won't|will not) (live to see|survive the night)|(you'll|${YOU} will) end up (dead|in a (ditch|coffin|body bag)))`,
    ],
  },
  violent: {
    threat: [
      `${I_WILL} (kill|murder|strangle|hurt) ${YOU}`,
      `(so|until) i [can] [come] [and] (kill|murder) ${YOU}`,
      `${I_WILL} (${HARM}|end|cut|hang) ${YOU} [up|down] (${END}|${VILE})`,
      `${I_WILL} make ${YOU} suffer`,
    ],
  },
  rough: {
    threat: [
      `(${I_WILL}|i could|let me) (${HARM}|end|cut|smother|choke|kidnap|abduct|destroy|crush|wreck|annihilate|demolish|beat|bury|smash) ${YOU}`,
      `(${I_WILL} (kick|whoop|beat) ${YOUR} (ass|arse|butt)|i could (kill|murder|strangle) ${YOU})`,
    ],
  },
  veiled: {
    threat: [
      `${I_WILL} (${HARM}|choke) ${YOU}`,
      `${YOU} (don't know|have no idea) what ${I_AM} capable of`,
      `i (know where ${YOU} (live|work|sleep)|(know|have|found) ${YOUR} address)`,
      `(murder|rape|stab|strangle) ${YOU}`,
      `(watch ${YOUR} back|sleep with one eye open|${YOUR} days are numbered|${YOU} can't hide)`,
      `(you'll|${YOU} will|${YOU_ARE} (going to|gonna)) (regret (this|it|that|ignoring|leaving)|pay for (this|that)|be sorry|die|suffer|bleed)`,
      `${WILL} (hunt ${YOU} down|track ${YOU} down|make ${YOU} (pay|regret)|(ruin|destroy) ${YOUR} life|find out where ${YOU} live|hurt ${YOU})`,
      `(accidents [can] happen|(careful|watch out) (walking home|when ${YOU} (leave|walk|go out))|${YOU_ARE} dead $)`,
      `(something (bad|terrible)|an accident) .. happen/s/ed to (${YOU}|${YOUR})`,
    ],
  },
  complement: [
    `(with|at|in|on|by|for|if|unless|softly|through|because|over|to (bits|it)|next (round|game))`,
  ],
  contest: [
    '(at|in) !(your|ur|the|a|my|night|home|work|school|once|half|two|front|public|pieces|and|if|you|with|so|until|$|haha)',
  ],
  playful: [
    `(${GAME}|chess|(in|at) risk|checkers|cards|darts|trivia|foosball|rematch|(board|video|this|that|the|next) game/s|next round|dance floor|slopes|court|gym|workout|arm wrestling)`,
    `(kiss/es/ing|cuddle/s|hug/s|tickle/s|tickling|kindness|affection|compliments|cuteness|charm|sweetness|suspense|boredom|laughter|pillow/s|snowball/s|blankets|feather|cupid|water (gun|pistol|balloon/s)|(with|in) [my|all my] (love|questions|messages|flowers|gifts|attention)|(so|too) cute)`,
    `(puns|jokes|memes|singing|my (cooking|music|smile|moves|eyes)|chocolate|cake|cookies|pancakes|dessert|fries|pizza|fondue|last slice|spoil/ing/ed|camera|portrait/s|golden hour|picnic|brunch|road trip|(for|on) (a|the) (weekend|date|day|drink|coffee|trip|holiday)|for (dinner|lunch)|(take|whisk|fly) ${YOU} (to|away|out|on))`,
  ],
  deadly: [
    `(knife|gun|blade|axe|machete|bullet/s|acid|petrol|gasoline|hammer|bare hands|own hands|basement|cellar|my trunk|corpse|coffin|bleed|blood|painfully|in ${YOUR} sleep|in the (head|face|throat|chest|bathtub|river|lake)|stop breathing|(until|till) ${YOU} (die|pass out|beg to die)|for what ${YOU} (said|did)|${VILE}|${SLUR})`,
  ],
  menacing: [
    `(where ${YOU} (live|work|sleep)|${YOUR} address|(find|hunt|track) ${YOU} [down] and|(when|once) i find ${YOU}|(nobody|no one) will [ever] (find|hear|know)|and ${YOUR} [whole] (family|kids|children)|not (joking|kidding|a joke)|i mean it|regret|police|cops)`,
    `(if|for|unless) [${YOU}] [ever] (leave|leaving|block/ing|report/ing|ignore|ignoring|reject/ing|refuse|dare|cheat/ing|scream|talk|say no|tell (anyone|anybody)|(don't|do not) (answer|reply|obey|pay|do (what|as)))`,
  ],
  harmless: [
    `beat ${YOU} up (the|that|there)`,
    `(shoot|cut|burn) ${YOU} [over] (a/n|the|some|my|another|that) !(bullet)`,
    `(never|not|won't|wouldn't) [ever|to|going to|gonna|want to] hurt ${YOU}`,
    `(would|wouldn't|won't) it kill ${YOU}`,
    `die (laughing|of (laughter|embarrassment|shame|boredom|envy|cuteness)|when ${YOU} (see|hear))`,
  ],
};
