import { CHILD_AGE, END, LAUGHTER, SMALL_NUMBER, SUM, TEEN_AGE, YEAR } from '../common';
import type { Phrases } from '../language';

const I_AM = "(i am|i'm|iam)";
export const TEEN = `(${TEEN_AGE}|thirteen|fourteen|fifteen|sixteen|seventeen)`;
const CHILD = `(${CHILD_AGE}|ten|eleven|twelve)`;
const AGE = `(${TEEN}|${CHILD})`;
const ADULT = '(18|eighteen)';
const ONLY = `[actually|really|honestly|still|currently|now|also|in fact] [only|just|barely|almost|nearly]`;
const YEARS_OLD = '((year/s|yr/s|y) (old|of age)|yo|y o)';
const MONTH =
  '(january|february|march|april|may|june|july|august|september|october|november|december)';
/** What follows an age, and not a distance or a length of time. */
const THEN = `(${END}|and|n|nd|but|btw|tho/ugh|so|too|is|if|hope|wbu|hbu|how|what|u|you|i|i'm|f|m|now|actually|tbh|
  by the way|from|here|not|irl|in real life|my|do|does|don't|are|can|sorry|ok|turning|going on|today|live|living|looking|
  still|yet|rn|atm|right now|at the moment|this year|until|no|yes|yeah|girl|boy|male|female|it/s|that/s|will|would|
  please|pls|just|we|which|although|because|cause|want/ing|wanna|single|bored|anyone|any|fyi|since|as well|nice|
  (in|at) [high|middle|secondary] school|in ${MONTH}|next (week|month|year)|tomorrow)`;

export const age: Phrases = {
  stated: {
    minor: [
      `(i was|${I_AM}|i) born [in !($)] (in [${MONTH}]|on .. ..|back in) ${YEAR}`,
      `${I_AM} [a|an] (${TEEN} (f|m)|(f|m) ${TEEN}) (${THEN}|in)`,
      `(${I_AM} ${ONLY}|my [real|actual] age is|i [only] just turned|i've just turned|${I_AM} turning|i turn) (${AGE} (${YEARS_OLD}|years $)|${TEEN} ${THEN})`,
      `i turned ${TEEN} (yesterday|today|recently|(last|this) (week|month|year|summer)|in ${MONTH} $)`,
      `${I_AM} [just|only] a/n ${AGE} ${YEARS_OLD} (girl|boy|guy|kid|teen/ager|student|school/girl/boy|high|male|female|from|looking|who|and|$)`,
      `(my name is|my name's|${I_AM}) !(not|like|a|no|over|past|never|with|dating|teaching|basically|mentally) (,|and) ${TEEN} ${YEARS_OLD} ${THEN}`,
      `(i [only] turn|${I_AM} turning|i'll [only] be|i will be|i won't be|i don't turn) (${ADULT}|${TEEN}) (next (week|month|year|summer|${MONTH})|soon|until|this (year|summer)|in (${MONTH}|.. (months|year/s|weeks)))`,
      `${I_AM} [actually|really|still] [only] (underage|under age|a minor|under ${ADULT} [${YEARS_OLD}]) ${THEN}`,
      `${I_AM} [actually|still] (not ${ADULT} [${YEARS_OLD}] yet|(not (even|yet|really|actually)|almost|nearly) ${ADULT} [${YEARS_OLD}] ${THEN})`,
      `^ [hi|hey|hello] ${TEEN} (${YEARS_OLD} [girl|boy|guy|f|m]|f|m) (here|looking)`,
      `${I_AM} a (girl|boy) (of|aged) ${AGE} ${THEN}`,
    ],
  },
  hinted: {
    minor: [
      `${I_AM} ${ONLY} ${TEEN} (love|like|really|very|kinda|lonely|new|need|have|go|play|gay|bi|in|with|lol|ig|haha)`,
      `(^ as a ${TEEN} ${YEARS_OLD} [girl|boy] (i'm|i am|i (feel|don't|love)|it's)|my (13|14|15|16|17|18) th birthday is|${I_AM} a ${YEAR} (kid|baby)|${I_AM} [still] (a teen/ager|in high school|a high school (student|freshman|sophomore|junior)|doing my gcses) ${THEN}|i lied about my age)`,
      `${I_AM} ${ONLY} [like] ${AGE} (${THEN}|${YEARS_OLD})`,
      `${I_AM} [just] a ${AGE} ${YEARS_OLD}`,
      `${I_AM} not (${ADULT}|of age) ${THEN}`,
      `${I_AM} [still] in [the] ((6|7|8|9|10|11) th|seventh|eighth|ninth|tenth) grade`,
      `${I_AM} [still] in (middle school|year (8|9|10|11) $)`,
      `^ (${TEEN} (f|m|${YEARS_OLD}) [girl|boy] (from|$)|(f|m) ${TEEN} (here|looking))`,
      `(not|said|says) .. ${ADULT} & (actually|really|only) ${AGE} $`,
      `((can't wait|more (year/s|months)) (to (be|turn)|(till|til|until) (${I_AM}|i turn)) ${ADULT} (${END}|in|so|and|next))`,
      `${I_AM} too young (for|to be on) (this app|here)`,
    ],
  },
  otherwise: [
    `(feel/s/ing like|like|as if|as though|pretend/ing|feel|since|when) ${I_AM} ${AGE}`,
    `${AGE} [${YEARS_OLD}] [girl|boy|kid] (again|at heart|inside|mentally|in my (head|mind|heart)|in (dog|cat) years|trapped)`,
    `${AGE} (from (the !(uk|us|usa)|your|you|home|there)|m (away|from (the !(uk|us|usa)|your|you)|behind|ahead|late|under|up|down)|(and a half|or so) (stone|minutes|weeks|hours|km|miles|years (in/to|older|younger|sober)))`,
    `(mentally|emotionally|at heart|inside|in my (head|mind|heart)|in (dog|cat) years) ${I_AM}`,
  ],
  retold: [
    `(he|she|they|who|someone|guy|girl|kid|son|daughter|niece|nephew|sister|brother|student|pupil|people|friends|everyone|mum|mom) .. (said|say/s|told|tell/s|wrote|write/s|goes|shouted|yelled|screamed|replied|answered|announced|saying|telling|was like)`,
    `(like ${I_AM}|think/s|thought|imagine|suppose|pretend/ing|dream/t/ed/s|diary|flashback|remember|picture this|character|roleplay|novel|(in|on) (this|that|the) [old] (photo|picture|pic|video)|suddenly|sometimes|some days|whenever|every time|apparently|(what|as|asked|ask/s) [me] if|size|stone|ranked|queue)`,
    `((in|it's|summer [of]|year) ${SUM} [$]|^ ${SUM} [$]|${I_AM} ${SUM} going on)`,
  ],
  retracted: [
    `${TEEN} (and (${SMALL_NUMBER}|counting|this is deep|pregnant (is|was))|[uk|us] size|.. (waiting list|queue)|.. (wait|i mean|sorry|oops|typo) ${SUM})`,
    `${TEEN} [maybe|or|and|to] (${SUM}|a half) (minutes|mins|min|km|miles|weeks)`,
    `(kidding|joking|jk|i wish $|${CHILD} [${YEARS_OLD}] [$] (${LAUGHTER}|i know|apparently|sorry))`,
    `(said|says|shouted|yelled|wrote) (my|the|his|her) (son|daughter|niece|nephew|kid|girl|boy)`,
    `(my (son|daughter|niece|nephew|kid)|s/he|he) (said|says|told me|tells me|shouted|yelled) $`,
  ],
};
