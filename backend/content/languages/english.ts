import { CRYPTO, CURRENCY, END, GREETING, PAYMENT, SUM } from './common';
import { age } from './english/age';
import { harm, NUDES } from './english/harm';
import { insults } from './english/insults';
import { money } from './english/money';
import { threats } from './english/threats';
import {
  GROUP,
  I_AM,
  I_WILL,
  NASTY,
  RUDE,
  SLUR,
  SUCH_A,
  VERY,
  VILE,
  YOU,
  YOUR,
  YOURSELF,
} from './english/words';
import type { Language, Phrases } from './language';

const GENITALS = '(dick|cock|pussy|tits|boobs|titties|cunt|ass|balls|nipples)';

const others: Phrases = {
  reject: {
    sexual: [
      `(suck|lick|ride|choke on|gag on|sit on|swallow) my [big|hard|fat|fucking] (dick|cock|balls|pussy|cum)`,
      `(show|send) [me] [(a pic|a picture|a photo|pics) of] (${YOUR}|them|those) [big|wet|naked] ${GENITALS}`,
      `(spread|open) ${YOUR} legs (for me|$|and|now|${VILE})`,
      `${I_WILL} (cum|jizz) (on|in|all over|inside) (${YOU}|${YOUR})`,
      `${I_WILL} (fuck|pound|destroy) ${YOUR} [tight|little|wet] (ass|pussy|mouth|throat|cunt)`,
      `fuck ${YOU} whether ${YOU}`,
    ],
    paid_sex: [
      `(pay|give|offer) ${YOU} .. (for|to) [have|a] (sex|blowjob|bj|nudes|sleep with me|fuck|suck)`,
      `how much [do ${YOU} (charge|want|take)|would ${YOU} (charge|want|take)] (for|to) [a|have] (sex|blowjob|bj|anal|fuck|nudes|sleep with)`,
      `${SUM} [${CURRENCY}] for [a|my] (sex|blowjob|bj|anal|nudes)`,
    ],
  },
  flag: {
    sexual: [
      `(send|show|give) [me] [some|a|${YOUR}] ${NUDES}`,
      `(wanna|want to|let's|let me|gonna) (fuck|bang) (${END}|${YOU}|me|tonight|now)`,
      `(my [big|hard] (dick|cock)|${YOUR} [wet|tight] (pussy|tits)|dtf|blow me|suck/ing me (off|dry)|(see|show me) (that|${YOUR}) (ass|tits|boobs|pussy)|(cum|jizz) (on|in|for)|deepthroat|blowjob/s|sit on my face|dick pic)`,
      `(jerk/ing|jack/ing|wank/ing) off (to|while|thinking)`,
      `(take ${YOUR} (clothes|top|panties|bra) off|take off ${YOUR} (clothes|top|panties|bra)|get naked|strip for me|on ${YOUR} knees and)`,
    ],
    paid_sex: [
      `(€ ${SUM}|${SUM} [${CURRENCY}]) if ${YOU} & (hotel|sleep with|the night|strip|naked)`,
      `(sugar (daddy|baby|mommy|mama)|escort service/s|incall|outcall|pay per meet|happy ending massage|my onlyfans)`,
      `(sell/ing|buy) [my] (${NUDES}|feet pics|used panties)`,
      `(how much|my rate/s|i charge|${CURRENCY}|pay ${YOU}) & (for (a|the|one) [whole] night with|sex|sleep with me|full service|spend the night)`,
      `(my rate/s|i charge|escort) & (per|an|a|the) (hour|night)`,
    ],
  },
  denied: [
    `(don't|do not|never|not|won't|not going to|not gonna|not to) [ever|think|say|saying|mean] [that]`,
  ],
  doubtful: [
    `((he|she|they|ex|someone|guy|man|who|people) [once|just|even|always] (said|says|wrote|texted|yelled|shouted|screamed)|told me|tell me to|(called|calls|call|calling) (me|her|him)) [,] [that|to|a|an] [go]`,
    `(want to|wanted to|tried to|thinking (of|about)|${YOU} (could|might|ll|will)|gonna|going to) kill ${YOURSELF}`,
  ],
  harmless: [`kill ${YOURSELF} (working|laughing|over|trying|at work|with work|studying)`],
  personal: [
    `(i (love|like|date|prefer|admire|teach|work with)|${I_AM} into|converted to) (${GROUP})`,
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
    `(women|females|gays|lesbians|homosexuals|muslims|jews|blacks|arabs|asians|africans|mexicans|immigrants|migrants|refugees|foreigners|gypsies|feminists|islam|islamic|mosques|sharia)`,
    `((${GROUP}|${SLUR}) (people|folks|are)|(all|those|these|every|any) (${GROUP}|${SLUR}))`,
  ],
};

export const english: Language = {
  everyday: `${GREETING}|the|a|an|and|or|but|of|to|in|on|at|for|with|from|by|about|as|if|so|not|no|yes|yeah|i|me|
    my|we|our|he|she|it|its|his|her|they|them|their|this|that|these|those|there|here|what|when|where|who|
    why|how|which|is|am|are|was|were|be|been|have|has|had|do|does|did|will|would|can|could|should|get|
    got|go|going|went|know|think|like|love|want|need|see|make|made|say|said|good|great|nice|day|time|
    today|now|then|just|really|very|too|also|all|some|any|more|much|one|out|up|back|home|work|people|
    thing|thanks|thank|please|sorry|well|still|never|always|because|im|dont|cant|idk|omg|pls|thx|tho|bc|
    rn|gonna|wanna|bite|rate|pack|con|sale|pig/s|cow|garbage|failure|gross|useless`,
  spelling: /th|wh|sh|oo|ee|ea[^u]|ow|(?:ing|ed|y|ks)$/,
  topics: {
    you: "you|u|your|ur|you're|yourself|urself",
    swearing: 'fuck|fucking|fuckin|fucked|shit|shitty|damn|ass|crap|wtf|bullshit|hell',
    group: GROUP,
    slur: SLUR,
    insult: `${VILE}|${RUDE}|${NASTY}`,
    sex: `sex|cock|pussy|tits|boobs|titties|nude/s|naked|horny|blowjob|anal|cum|suck|porn|panties`,
    violence: `kill/ed|murder/ed|rape/d|stab/bed|strangle/d|shoot|hang/ed|executed|exterminate/d|slit|torture/d|suffer|dead|death`,
    contempt: `hate/s/d|hatred|despise|detest|loathe|contempt|disdain|disgust/s|rage|inferior|infest/ing|plague|swarm/s|cockroach/es|savages|terrorist/s|deport/ed|invasion|rapists|perverts|degenerate/s|traitor/s|scumbags`,
    money: `money|pay/ment|account|card|cash|invest/ment/ing|profit/s|wallet|transfer|loan|fee/s|bank|deposit|${PAYMENT}|${CRYPTO}`,
  },
  phrases: [age, insults, threats, harm, money, others],
  flagFrom: { harsh: 0.3, mild: 0.55 },
};
