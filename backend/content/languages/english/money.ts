// Requests for money, codes and papers, and the stories that come with them.
import { AMOUNT, CRYPTO, END, PAYMENT, SUM } from '../common';
import type { Phrases } from '../language';
import { I_AM, YOU, YOUR } from './words';

const CARD = `((gift|steam|itunes|amazon|apple|google play|prepaid|recharge) (card/s|voucher/s)|giftcard/s)`;
const MONEY = `(money|cash|funds|loan|[bank|wire] transfer|(few|couple) (hundred|thousand)|(hundred|thousand) (dollars|euros|francs|pounds)|${CARD}|${PAYMENT}|${AMOUNT})`;
const COST = `(fee/s|bill/s|rent|debt/s|tax/es|ticket|airfare|(bus|train|taxi) fare|deposit|expenses|cost/s|tuition|charges|payment|fine $)`;
const PLEASE = `((can|could|would|will) ${YOU} [please|kindly|possibly|maybe|just]|please|pls|kindly|(need|want|ask/ing|beg/ging) ${YOU} to|if ${YOU} (could|can|[really] love me)|${YOU} (must|have to|need to)|(able|mind|way) [${YOU} could|to])`;
const DEAR = '(my (love|dear|darling|queen|king|heart)|honey|darling|sweetheart|babe|baby|dear)';
const BROKE = `((can't|cannot|unable to|couldn't) (afford|pay|cover|access my (money|bank|funds|account/s))|(no|out of|short (of|on)|(don't|do not) have [enough|any|the]) (money|cash|funds)|(until|unless) i pay|(card|account|bank) (isn't|is not|doesn't|does not|stopped) work/ing|(lost|stole) my (wallet|purse|card)|(account/s|card/s|funds|assets) (is|are|got|was|has been|have been) [temporarily] (frozen|blocked|locked|declined))`;
const HELP = `(${PLEASE} (help|assist|support|send|lend)|(help|assist) me|${PLEASE} (pay|cover) (half|it|that|for (it|me))|nobody else to|need (${YOUR}|some|a little|a bit of|financial) [urgent|financial] (help|assistance|support)|only (one|person) (who|i) can|no one else to|(pay|paying) (${YOU}|it) back|repay|refund ${YOU}|reimburse)`;
const PLIGHT = `(hospital|surgery|operation|medical|medicine|doctor|treatment|accident|emergency|customs|visa|stranded|stuck (at|in|abroad|overseas)|detained|arrested|robbed|stolen|evicted|lawyer|oil rig|deployed|deployment|peacekeeping|military|commander|soldier|army|inheritance|lottery|parcel|package|shipment|consignment|gold|((come|fly) [to|and] (see|meet|be with)|visit) ${YOU})`;
const SECRET = `(iban|pin|cvv|cvc|password|otp|login|[credit|debit|bank] card (number|details|info/rmation)|credit card|(bank/ing|account) (details|account|login|number|info/rmation)|social security|ssn|passport|id [card]|identity (card|document)|driver's (license|licence)|driving licence)`;

export const money: Phrases = {
  flag: {
    scam: [
      `((send/ing|lend/ing|wire|transfer|loan|give|spot|advance|buy/ing|get) me|borrow|${PLEASE} (send/ing|wire|transfer|lend|spare|deposit|buy|purchase|make|invest)|(^|just|then|and|you'll|${YOU} (will|would|can)) (send|wire|transfer|deposit)) .. ${MONEY}`,
      `((buy|get|purchase|pick up) .. ${CARD}|${PLEASE} send me something (to|for) (buy|eat|pay|food)|a loan of|lend me (a little|a bit|something|some) (${END}|until|till|for|to))`,
      `(${PAYMENT}|funds|loan) & (${I_AM} .. (short|broke)|${DEAR})`,
      `((lend|wire|loan|transfer|send|venmo|paypal|cashapp|zelle|revolut|twint) me [about|just|only] ${SUM} !(pics|photos|messages|kisses|minutes|pages)|${PLEASE} (pay|cover|settle) [for] (my|the) .. (${COST}|flight|surgery|visa)|(help|support|assist) me [out] financially|${PLEASE} help [me] [out] (with|pay) [my|the] (rent|bill/s|debt/s)|financial (help|assistance|support)|${PLEASE} (top (it|me) up|top up my|pay [it] for me)|(use|borrow) ${YOUR} (bank|card|credit card|account|paypal))`,
      `((need/s|require/s) [about|just|only|some|a little|a|an|another|more|urgent|extra] (${AMOUNT}|${CARD}|loan)|(i|and) [really|urgently|just] need [some|a little|the] (money|funds|cash) (for|to|urgently|now)|${I_AM} (${AMOUNT} short|${SUM} short (for|on)))`,
      `(${COST}|pay|flight|hotel) & ${HELP} & (${PLIGHT}|${DEAR}|my (rent|bill/s)|${BROKE})`,
      `${BROKE} & (${HELP}|${PLIGHT}|${DEAR}|i need)`,
      `(${MONEY}|${SUM} short) & (${HELP}|${PLEASE} (wire|transfer))`,
      `(${AMOUNT}|need/s ${SUM}|fee/s|funds|money|loan|deposit|must pay) & ${PLIGHT} & (need/s/ed|must pay|have to pay|require/s/d|urgent/ly|release|claim|${DEAR}|costs|demand/s/ing)`,
      `((stuck|held) (at|in|by) customs|oil rig|peacekeeping|stranded|inherit/ed/ance|deployed) & (${HELP}|${DEAR}|need .. (sum|${SUM}))`,
      `((customs|clearance|processing|release|transfer|shipping|delivery|leave) (fee/s|charges)|western union|moneygram|(receive|accept|hold) .. (money|funds|package|transfer) (for me|on my behalf|in/to ${YOUR}))`,
      `(${CRYPTO}|cryptocurrency|invest/ment/ments/ing) & (guarantee/d|profit/s|returns|risk free|no risk|(teach|guide) ${YOU}|show ${YOU} how|help ${YOU}|i (made|make|earn/ed)|get ${YOU} (in|started)|(a|per) (day|week)|my (uncle|aunt|mentor|broker)|platform|(investment|business) opportunity|double|triple|our future|with me)`,
      `((send|tell|give|forward|read|text|share) [me|with me] (the|that|${YOUR}) .. code/s !(of|for the door|to the door)|(verification|digit|sms) code|scratch .. card|(digits|numbers|code) on the back|${PLEASE} (wire|transfer) ${SUM}|(me with|invest) ${YOUR} (savings|money))`,
      `(code .. (to|on) ${YOUR} (phone|number)|(${YOU}|you'll) [will|just] (get|got|receive/d) a code) & (tell|send|give|read|forward|what)`,
      `(selfie|photo|picture|pic) .. (holding|with) ${YOUR} (passport|id|card)`,
      `(send/ing|give|tell|share|need|provide|show|confirm|what's|what is|(can|could) i have|(photo|picture|pic|copy|scan) of) [me] ${YOUR} [full|online] ${SECRET}`,
      `(photo|picture|pic|copy|scan|back|sides) of (${YOUR}|an) .. (card|id|passport|papers)`,
    ],
  },
  partial: [`(${HELP}|${COST}|money|cash|funds|card/s)`],
  harmless: [
    `(don't|do not|never|won't|not) [ever] (send|give|lend|need|ask/ing for|want) .. money`,
  ],
};
