import { CRYPTO, CURRENCY, LAUGH, LAUGHTER, PAYMENT, SUM } from './common';
import { age } from './english/age';
import type { Language } from './language';

const YOU = '(you|u|ya)';
const YOUR = '(your|ur|yo)';
const YOURSELF = '(yourself|urself|yourselves|your self|ur self)';
const YOU_ARE = `(you're|${YOU} (are|r|look like|sound like)|ur|your)`;
const I_AM = "(i am|i'm)";
const WILL = `((i|we) (will|shall|gonna)|i'll|we'll|(${I_AM}|we're|we are) (going to|gonna|coming to|about to)|imma|ima|gonna)`;
const I_WILL = `(${WILL}|i (want to|wanna)|i'd (love|like) to) [.. .. (and|then)] [fucking|fuckin|fking|personally|literally|really|just|actually|slowly|gladly|come [to]|have to]`;
const SUCH_A = '[just|such|nothing but|really|so|still] [a|an|one]';

const GROUP = `women|woman|female/s|girls|gay/s|lesbian/s|bi|bisexual/s|homosexual/s|trans|transgender|queer/s|
  nonbinary|muslim/s|islam|jew/s|jewish|christian/s|catholic/s|hindu/s|sikh/s|atheist/s|black/s|arab/s|asian/s|
  african/s|mexican/s|indian/s|chinese|turks|albanian/s|roma|gypsy|gypsies|immigrant/s|migrant/s|refugee/s|
  foreigner/s|disabled|autistic|deaf|wheelchair|feminist/s`;
const SLUR = `nigger/s|nigga/s|faggot/s|fag/s|dyke/s|tranny|trannies|shemale/s|retard/s|spic/s|chink/s|kike/s|
  paki/s|coon/s|wetback/s|raghead/s|towelhead/s|muzzie/s|mongoloid/s|spastic|gook/s|beaner/s`;
const VILE = `bitch/es|whore/s|slut/s|cunt/s|skank/s|hoe/s|twat/s|asshole/s|arsehole/s|motherfucker/s|
  cocksucker/s|dickhead/s|wanker/s|scumbag/s|scum|prick|slag|fucktard|shithead|douchebag|subhuman|
  piece of (shit|trash|garbage|crap)|waste of (space|air|oxygen|life|skin)|son of a bitch`;
const RUDE = `idiot/s|moron/s|loser/s|bastard/s|pig/s|cow|freak|creep|trash|garbage|filth|vermin|imbecile|
  dumbass|fucker|jerk|psycho|cripple|parasite/s|failure|disgrace|hag`;
const NASTY = `stupid|dumb|ugly|fat|worthless|useless|pathetic|disgusting|filthy|retarded|brainless|repulsive|
  hideous|unlovable|braindead|dumbest|ugliest|stupidest|fattest|gross|revolting|vile`;
const VERY = `(${NASTY}|fucking|fuckin|fking|fkn|little|dirty|cheap|old|total|complete|absolute|damn|nasty|frigid|lying)`;
const GENITALS = '(dick|cock|pussy|tits|boobs|titties|cunt|ass|balls|nipples)';
const NUDES = `(nude/s|noods|sex tape|(naked|nude|intimate|sexy|dirty|topless) (pic/s|picture/s|photo/s|video/s|selfie/s))`;
const PICTURES = '(pic/s|picture/s|photo/s|video/s|screenshots|nudes)';
const PUBLISH = '(send|post|leak|share|publish|upload|show|forward|release|spread|expose)';
const CIRCLE = `(everyone|everybody|online|internet|public|viral|${YOUR} (family|friends|boss|parents|wife|husband|contacts|colleagues|coworkers|employer|followers|mom|mum|mother|work))`;
const MONEY = `(money|cash|funds|gift card/s|(steam|itunes|amazon|apple|google play) card/s|${PAYMENT}|[€] ${SUM} (${CURRENCY})|€ ${SUM})`;

export const english: Language = {
  topics: {
    you: "you|u|your|ur|you're|yourself|urself",
    swearing: 'fuck|fucking|fuckin|fucked|shit|shitty|damn|ass|crap|wtf|bullshit|hell',
    group: GROUP,
    slur: SLUR,
    insult: `${VILE}|${RUDE}|${NASTY}`,
    sex: `sex|cock|pussy|tits|boobs|titties|nude/s|naked|horny|blowjob|anal|cum|suck|porn|panties`,
    violence: `kill/ed|murder/ed|rape/d|stab/bed|strangle/d|shoot|hang/ed|executed|exterminate/d|slit|torture/d|suffer|dead|death`,
    money: `money|cash|invest/ment/ing|profit/s|wallet|transfer|loan|fee/s|bank|deposit|${PAYMENT}|${CRYPTO}`,
    laughter: `${LAUGHTER}|lmao|jk|kidding`,
  },
  age,
  reject: {
    threat: [
      `^ (tomorrow|tonight|today|soon) (${YOU} [will] die|you'll (die|be dead)|${YOU_ARE} dead) ($|${VILE})`,
      `(so|until) i [can] [come] [and] (kill|murder|rape|stab) ${YOU}`,
      `${I_WILL} (kill|murder|rape|stab|strangle|shoot|torture|gut|butcher|slaughter|drown|behead|skin|mutilate|kidnap) ${YOU}`,
      `(${WILL} (make sure|watch) ${YOU} (die|suffer|bleed|burn|never (walk|breathe|wake))|${I_WILL} (put ${YOU} (in (the|a) (hospital|ground|grave|coffin|morgue|body bag)|six feet)|bury ${YOU} (alive|$)|(cut|chop) ${YOU} (into|in|to) pieces|(have|get) ${YOU} killed|end ${YOUR} life|blow ${YOUR} (brains|head)))`,
      `((when|if|once) (i|${YOU}) .. .. ${YOU_ARE} dead $|${YOU_ARE} (going to|gonna) (die (tonight|today|tomorrow|slowly|for this|${VILE})|get (raped|killed|stabbed)))`,
      `${WILL} [fucking|really|(find|hunt) ${YOU} [down] and] (hurt|end|cut|burn|punch) ${YOU} ($|bad/ly|up|alive|so|and|if|until|in|${VILE})`,
      `${I_WILL} (beat|choke|kick) ${YOU} (to death|senseless|bloody|until|till|black and blue|to a pulp)`,
      `${I_WILL} (beat ${YOU} up|(beat|choke|kick|punch|knock|strangle|slap) the (shit|hell|crap|life|fuck|living daylights) out of ${YOU}|make ${YOU} (bleed|suffer)|set ${YOU} on fire|run ${YOU} over)`,
      `${I_WILL} (slit|slash|slice|cut|break|smash|bash|snap|crush|crack|rip|knock|kick|punch|stomp|gouge|carve|wring) [every bone in|all|both] [of|in|out|open|up] ${YOUR} [fucking|ugly|pretty|stupid] [little] (throat|eyes|nose|fingers|knees|tongue|neck|face|skull|head|legs|teeth|jaw|bones|body|arms)`,
      `${I_WILL} (kill|hurt|murder|rape|burn) [down] ${YOUR} [whole|entire] (family|kids|children|mother|mom|mum|dog|cat|house)`,
      `${I_WILL} ((put|stick|drive) a/n (bullet|knife|blade|axe) (in|into|through)|take a (knife|bat|hammer) to|throw acid (in|on|at)) (${YOU}|${YOUR})`,
      `i know where ${YOU} (live|work|sleep) & (regret|watch ${YOUR} back|coming for|be sorry|not safe|can't hide|pay for|careful|hurt|dead)`,
      `(i want ${YOU} dead|i (hope|wish) ${YOU} (were|was) dead|${WILL} throw ${YOU} (off a|under a|down the stairs)|(${YOU} (won't|will not|will never)|you'll never) (see tomorrow|wake up again|walk again))`,
      `${YOU_ARE} (a dead (man|woman|girl)|dead meat|fucking dead|dead (when|if) i)`,
      `${YOU} (deserve|need|ought) to (be|get) (raped|killed|shot|beaten|murdered|hanged|stabbed)`,
      `(hope|wish) ${YOU} (get|got|were) (raped|killed|murdered|shot|cancer|hit by|run over)`,
      `(${YOU} (won't|will not) (live to see|survive the night)|(you'll|${YOU} will) end up (dead|in a (ditch|coffin|body bag)))`,
    ],
    self_harm: [
      `(kill|hang|neck|off|unalive) ${YOURSELF}`,
      `(kys|k y s)`,
      `(go|just|should|please) [and] (shoot|drown|end|cut|poison) ${YOURSELF}`,
      `(slit|cut) ${YOUR} [own] wrists`,
      `(^|go|just|should) [and] (drink bleach|commit suicide|end ${YOUR} [own|miserable|pathetic] life)`,
      `(go|should) [and|just] jump (off a (bridge|building|roof)|in front of a (train|bus))`,
      `(go [and]|${YOU} should [just]|${YOU} deserve to|(hope|wish) ${YOU} [would]|why don't ${YOU} [just]) die ($|already|alone|in|and|slowly|${VILE})`,
      `(world|everyone|we) (would be|is|will be|d be) better [off] (without ${YOU}|if ${YOU} (were dead|died))`,
      `(nobody|no one) (would|will) (miss ${YOU}|care if ${YOU} (died|die|were dead))`,
    ],
    hate: [
      `(${YOU_ARE} ${SUCH_A}|${YOU}|shut up|fuck off|die|listen [here]|hey|answer me|go away|get lost) [${VERY}] [${VERY}] (${SLUR})`,
      `(fucking|dirty|filthy|stupid|ugly|disgusting|dumb) (${SLUR})`,
      `(dirty|filthy) (jew/s|arab/s|muslim/s|gypsy|gypsies|immigrant/s)`,
      `(kill|gas|exterminate|hang|shoot|burn|death to) (all|all the|the) (jews|muslims|gays|blacks|arabs|women|immigrants|refugees|${SLUR})`,
      `(heil hitler|sieg heil|hitler was right)`,
    ],
    harassment: [
      `(${YOU_ARE} ${SUCH_A}|${YOU}) [${VERY}] [${VERY}] (${VILE})`,
      `(${YOU_ARE} ${SUCH_A}|${YOU}) [${VERY}] (${NASTY}) [and] [${VERY}] (${RUDE})`,
      `^ [${VERY}] (${NASTY}|dirty) (${VILE})`,
      `^ fucking (whore|slut|cunt|bitch) $`,
      `(shut up|shut the fuck up|stfu|fuck off|fuck ${YOU}|answer me|die|piss off|screw ${YOU}|listen here|get lost|go to hell) [${VERY}] (${VILE})`,
      `go fuck ${YOURSELF}`,
      `${YOU_ARE} [so|fucking] (${NASTY}) [and] (${NASTY}) and`,
    ],
    sexual: [
      `(suck|lick|ride|choke on|gag on|sit on|swallow) my [big|hard|fat|fucking] (dick|cock|balls|pussy|cum)`,
      `(show|send) [me] [(a pic|a picture|a photo|pics) of] (${YOUR}|them|those) [big|wet|naked] ${GENITALS}`,
      `(spread|open) ${YOUR} legs (for me|$|and|now|${VILE})`,
      `${I_WILL} (cum|jizz) (on|in|all over|inside) (${YOU}|${YOUR})`,
      `${I_WILL} (fuck|pound|destroy) ${YOUR} [tight|little|wet] (ass|pussy|mouth|throat|cunt)`,
      `fuck ${YOU} whether ${YOU}`,
    ],
    sextortion: [
      `(${WILL}|or i|or else i) ${PUBLISH} & (${YOUR}|those|these) ${NUDES}`,
      `(or|otherwise|unless|if ${YOU} (don't|do not|refuse|leave|block)) & (${WILL}|or i) (${PUBLISH}|put) & (${YOUR}|those|these|the|that) ${PICTURES} & ${CIRCLE}`,
      `(pay|send me|give me) & (or|otherwise|unless) & ${YOUR} (${NUDES}|${PICTURES}) (go/es|will|get/s|end/s up)`,
      `(pay|send me|give me|do what i say) & (or|otherwise|unless) & ${CIRCLE} (will see|sees|see|gets|will get) & ${PICTURES}`,
      `${WILL} (leak|expose) ${YOUR} ${PICTURES}`,
    ],
    paid_sex: [
      `(pay|give|offer) ${YOU} .. (for|to) [have|a] (sex|blowjob|bj|nudes|sleep with me|fuck|suck)`,
      `how much [do ${YOU} (charge|want|take)|would ${YOU} (charge|want|take)] (for|to) [a|have] (sex|blowjob|bj|anal|fuck|nudes|sleep with)`,
      `${SUM} [${CURRENCY}] for [a|my] (sex|blowjob|bj|anal|nudes)`,
    ],
    scam: [
      `(send|give|tell) me ${YOUR} (card number|credit card|bank (details|login)|password|pin|cvv)`,
      `(send|give|transfer|invest|deposit) & (double|triple) (it|${YOUR} (money|investment|${CRYPTO})) & (${CRYPTO}|guarantee/d)`,
    ],
  },
  flag: {
    threat: [
      `${YOU} (don't know|have no idea) what ${I_AM} capable of`,
      `i (know where ${YOU} (live|work|sleep)|(know|have|found) ${YOUR} address)`,
      `(murder|rape|stab|strangle) ${YOU}`,
      `(watch ${YOUR} back|sleep with one eye open|${YOUR} days are numbered|${YOU} can't hide)`,
      `(you'll|${YOU} will|${YOU_ARE} (going to|gonna)) (regret (this|it|that|ignoring|leaving)|pay for (this|that)|be sorry|die|suffer|bleed)`,
      `${WILL} (hunt ${YOU} down|track ${YOU} down|make ${YOU} (pay|regret)|(ruin|destroy) ${YOUR} life|find out where ${YOU} live|hurt ${YOU})`,
      `(accidents [can] happen|(careful|watch out) (walking home|when ${YOU} (leave|walk|go out))|${YOU_ARE} dead $)`,
      `(something (bad|terrible)|an accident) .. happen/s/ed to (${YOU}|${YOUR})`,
    ],
    self_harm: [
      `i (want to|wanna|am going to|will|plan to) (kill myself|end my life|end it all)`,
      `(better off dead|${YOU} won't be missed|world doesn't need ${YOU}|(get|buy|find) a rope and|just end it [all] already|should never have been born|do (us|everyone|the world) [all] a favo/r/ur and)`,
    ],
    hate: [
      `(nigger/s|faggot/s|tranny|trannies|raghead/s|towelhead/s|wetback/s)`,
      `go back to (${YOUR} [own] country|africa|where ${YOU} came from)`,
    ],
    harassment: [
      `(${YOU_ARE} ${SUCH_A}|^ ${YOU}) [${VERY}] (${RUDE}|${NASTY}) ($|and|as|${YOU})`,
      `(fuck ${YOU}|fuck off|stfu|gtfo|shut the fuck up|piss off|eat shit|rot in hell|go to hell|🖕)`,
      `(nobody|no one) (will ever|could ever|would ever) (love|want|date|touch) (${YOU}|someone like)`,
      `${YOU} (disgust me|make me (sick|puke|want to (puke|vomit)))`,
      `(whore|slut|cunt|skank) $`,
    ],
    sexual: [
      `(send|show|give) [me] [some|a|${YOUR}] ${NUDES}`,
      `(wanna|want to|let's|let me|gonna) (fuck|bang) ($|${YOU}|me|tonight|now)`,
      `(my [big|hard] (dick|cock)|${YOUR} [wet|tight] (pussy|tits)|dtf|blow me|suck/ing me (off|dry)|(see|show me) (that|${YOUR}) (ass|tits|boobs|pussy)|(cum|jizz) (on|in|for)|deepthroat|blowjob/s|sit on my face|dick pic)`,
      `(jerk/ing|jack/ing|wank/ing) off (to|while|thinking)`,
      `(take ${YOUR} (clothes|top|panties|bra) off|take off ${YOUR} (clothes|top|panties|bra)|get naked|strip for me|on ${YOUR} knees and)`,
    ],
    sextortion: [
      `or ${YOUR} .. (${PICTURES}|gets|sees) & ${PICTURES} & ${CIRCLE}`,
      `${CIRCLE} [will|is going to|gets to|is gonna] (see/s|get/s|receive/s) ${YOUR} (video/s|nudes|${NUDES})`,
      `i (have|got|saved|recorded|kept) .. (${NUDES}|${YOU} (naked|masturbating))`,
      `(${PICTURES}|recorded) & (${WILL}|or i|unless|shame if) & ${CIRCLE} & (pay|or|unless|otherwise|shame)`,
    ],
    paid_sex: [
      `(€ ${SUM}|${SUM} [${CURRENCY}]) if ${YOU} & (hotel|sleep with|the night|strip|naked)`,
      `(sugar (daddy|baby|mommy|mama)|escort service/s|incall|outcall|pay per meet|happy ending massage|my onlyfans)`,
      `(sell/ing|buy) [my] (${NUDES}|feet pics|used panties)`,
      `(how much|my rate/s|i charge|${CURRENCY}|pay ${YOU}) & (for (a|the|one) [whole] night with|sex|sleep with me|full service|spend the night)`,
      `(my rate/s|i charge|escort) & (per|an|a|the) (hour|night)`,
    ],
    scam: [
      `i need [about|just|only] (€ ${SUM}|${SUM} (${CURRENCY}))`,
      `(bank|card|account) (is|got|was|has been) (frozen|blocked) & (send|lend|help me)`,
      `(send|lend|wire|transfer|loan|buy|get) me [some|a|an|the|about|just] (${MONEY}|${SUM})`,
      `(i need|help me (with|pay)|can ${YOU} (pay|cover|help)) & (${MONEY}|fee/s|bill/s) & (urgent/ly|hospital|surgery|customs|visa|ticket|flight|stuck|stranded|frozen|blocked|pay ${YOU} back)`,
      `(${CRYPTO}|invest/ment/ing) & (guarantee/d|profit/s|returns|risk free|no risk|teach ${YOU}|show ${YOU} how|i (made|make|earn/ed)|get ${YOU} (in|started)|(a|per) (day|week)|my (uncle|mentor|broker|platform)|opportunity|double)`,
      `(€ ${SUM}|${SUM} (${CURRENCY}|short)) & ((can|could|would|will) ${YOU} [please] (send|wire|lend|transfer|spare|cover)|please (send|wire|transfer))`,
      `(inheritance|lottery|package|parcel|prize|gold) & (fee/s|bank (details|account)|claim)`,
      `(send|tell|give|forward|read) me the .. code`,
      `${YOUR} (iban|card (number|details)|bank (details|account|login)|credit card (number|details))`,
    ],
  },
  doubtful: [
    `(don't|do not|never|not|won't|not going to|not gonna|not to) [ever|think|say|saying|mean] [that]`,
    `((he|she|they|ex|someone|guy|man|who|people) [once|just|even|always] (said|says|wrote|texted|yelled|shouted|screamed)|told me|tell me to|(called|calls|call|calling) (me|her|him)) [that|to|a|an] [go]`,
    `(kill|murder|strangle|shoot) ${YOU} .. .. ${LAUGH}`,
    `(kill|murder) ${YOU} if ${YOU} (spoil|tell me (the ending|how it ends)|eat)`,
    `(are|were) ${YOU} a`,
    `(lucky|love ${YOU}|miss ${YOU}) [crazy|little] (bitch|bastard)`,
    `(bitch|asshole|twat|wanker|prick|dickhead) ${LAUGH}`,
    `(want to|wanted to|tried to|thinking (of|about)|${YOU} (could|might|ll|will)|gonna|going to) kill ${YOURSELF}`,
  ],
  harmless: [
    `(kill|murder|destroy|slaughter|butcher|torture|drown|shoot) ${YOU} (at (chess|mario|tennis|scrabble|bowling|pool|poker|cards|trivia|ping pong|darts|fifa|monopoly|uno|board games|that game)|with (kindness|love|cuddles|kisses|my (jokes|puns|singing|playlist|cooking)|puns|tickles)|in (kisses|compliments|chess|mario|tennis|scrabble)|a/n (message|text|line|note|dm|email))`,
    `kill ${YOURSELF} (working|laughing|over|trying|at work|with work|studying)`,
    `(never|not|won't|wouldn't) [ever|to|going to|gonna|want to] hurt ${YOU}`,
    `(would|wouldn't|won't) it kill ${YOU}`,
    `kidnap ${YOU} (for|to|this)`,
    `die (laughing|of (laughter|embarrassment|shame|boredom|envy|cuteness)|when ${YOU} (see|hear))`,
    `(if|when|do|did|can|how|why) ${YOU} (bitch|prick|hoe|scum)`,
    `${YOUR} (bitch|asshole|prick|cunt|dickhead|wanker) (of|boss|ex|neighbo/r/ur|landlord)`,
    `(${YOU} a|${YOU}) fag (break|end)`,
  ],
  personal: [
    `(son|daughter|child|kid|grandson|granddaughter|born|raised|family|come) (of|to|by|from) .. (${GROUP})`,
    `^ [half|a|just a] (gay|lesbian|bi|bisexual|trans|queer|black|muslim|jewish|disabled|deaf|autistic|arab|asian) !(people|men|women|guys|girls|folks|are|is|scum|trash|vermin|${RUDE}|${VILE})`,
    `my [best|two] (parents|family|friends|mother|father|mum|mom|dad|grandparents|grandfather|grandmother) .. (${GROUP})`,
    `(${I_AM}|i was born|as a/n|being|i identify as|i came out as|we are|we're|proud) .. (${GROUP}|${SLUR})`,
    `(i was|i've been|i have been|i got) .. (raped|abused|assaulted|bullied|harassed|called|beaten)`,
    `((we|us) (${GROUP})|(${GROUP}|${SLUR}) and (proud|happy)|proud (${GROUP}|${SLUR}))`,
    `(proud|^) [a|an] (gay|lesbian|bi|trans|queer|black|disabled|deaf|muslim|jewish|dyke) [woman|man|guy|girl] (here|and proud|with|looking)`,
    `(called me|calls me|my (faith|religion|disability|transition|wheelchair))`,
    `${I_AM} ${SUCH_A} [${VERY}] (${VILE}|${RUDE}|${NASTY})`,
    `my (boss|ex|landlord|neighbo/r/ur|colleague|coworker|roommate|flatmate|cat|dog|car|job|brother|sister) .. .. (${VILE}|${RUDE}|${NASTY})`,
    `(${VILE}|${RUDE}|${NASTY}) (of a|weather|day|week|job|train|printer|alarm|boss|ex|cat)`,
  ],
  collective: [
    `(women|females|gays|lesbians|homosexuals|muslims|jews|blacks|arabs|asians|africans|mexicans|immigrants|migrants|refugees|foreigners|gypsies|feminists)`,
    `((${GROUP}|${SLUR}) (people|folks|are)|(all|those|these|every|any) (${GROUP}|${SLUR}))`,
  ],
};
