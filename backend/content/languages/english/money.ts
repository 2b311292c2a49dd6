// Requests for money, codes and papers, and the stories that come with them.
import { AMOUNT, CRYPTO, PAYMENT, SUM } from '../common';
import type { Phrases } from '../language';
import { I_AM, YOU, YOUR } from './words';

const CARD = `((gift|steam|itunes|amazon|apple|google play|prepaid|recharge) (card/s|voucher/s)|giftcard/s)`;
const MONEY = `(money|cash|funds|loan|[bank|wire] transfer|(few|couple) (hundred|thousand)|(hundred|thousand) (dollars|euros|francs|pounds)|${CARD}|${PAYMENT}|${AMOUNT})`;
const COST = `(fee/s|bill/s|rent|debt/s|tax/es|ticket|fare|deposit|expenses|cost/s|tuition|charges|payment|fine $)`;
const PLEASE = `((can|could|would|will) ${YOU} [please|kindly|possibly|maybe|just]|please|pls|kindly|(need|want|ask/ing|beg/ging) ${YOU} to|if ${YOU} (could|can|[really] love me)|${YOU} (must|have to|need to)|(able|mind|way) [${YOU} could|to])`;
const HELP = `(${PLEASE} (help|assist|support|send|lend)|(help|assist) me|need (${YOUR}|some|financial) [urgent|financial] (help|assistance|support)|only (one|person) (who|i) can|no one else to|(pay|paying) (${YOU}|it) back|repay|refund ${YOU}|reimburse)`;
const PLIGHT = `(hospital|surgery|operation|medical|medicine|treatment|accident|emergency|customs|visa|stranded|stuck (at|in|abroad|overseas)|detained|arrested|robbed|stolen|evicted|lawyer|(lost|stole) my (wallet|card|passport)|(frozen|blocked|declined|locked|froze)|(can't|cannot|unable to) access my|oil rig|deployed|deployment|peacekeeping|military|soldier|army|inheritance|lottery|parcel|package|shipment|consignment|gold|(come|fly) [to|and] (see|visit|meet|be with) ${YOU})`;
const SECRET = `(iban|pin|cvv|cvc|password|otp|login|[credit|debit|bank] card (number|details|info/rmation)|credit card|(bank/ing|account) (details|account|login|number|info/rmation)|social security|ssn|passport|id [card]|identity (card|document)|driver's (license|licence)|driving licence)`;

export const money: Phrases = {
  flag: {
    scam: [
      `((send/ing|lend/ing|wire|transfer|loan|give|spot|advance|buy/ing|get) me|borrow|${PLEASE} (send/ing|wire|transfer|lend|spare|deposit|buy|purchase|make|invest)|(^|just|then|and) (send|wire|transfer|deposit)) .. ${MONEY}`,
      `((lend|wire|loan|transfer|send|venmo|paypal|twint) me [about|just|only] ${SUM} !(pics|photos|messages|kisses|minutes|pages)|${PLEASE} (pay|cover|settle) [for] (my|the) .. (${COST}|flight|surgery|visa)|(help|support|assist) me [out] financially|financial (help|assistance|support))`,
      `((need/s|require/s) [about|just|only|some|a little|a|an|another|more|urgent|extra] (${AMOUNT}|${CARD}|loan)|(i|and) [really|urgently|just] need [some|a little|the] (money|funds|cash) (for|to|urgently|now)|${I_AM} ${AMOUNT} short)`,
      `(${MONEY}|${COST}|pay) & ${HELP} & ${PLIGHT}`,
      `(${MONEY}|${SUM} short) & (${HELP}|${PLEASE} (wire|transfer))`,
      `(${AMOUNT}|fee/s|funds|money) & ${PLIGHT} & (need/s/ed|must pay|have to pay|require/s/d|urgent/ly|release|claim|my (love|dear|darling)|honey|darling|sweetheart|babe|baby)`,
      `((account/s|card/s|funds|assets) (is|are|got|was|has been|have been) [temporarily] (frozen|blocked|locked)|(stuck|held) (at|in|by) customs|oil rig|peacekeeping) & (${HELP}|my (love|dear|darling))`,
      `((customs|clearance|processing|release|transfer|shipping|delivery|leave) (fee/s|charges)|western union|moneygram|(receive|accept|hold) .. (money|funds|package|transfer) (for me|on my behalf|in/to ${YOUR}))`,
      `(${CRYPTO}|cryptocurrency|invest/ment/ments/ing) & (guarantee/d|profit/s|returns|risk free|no risk|(teach|guide) ${YOU}|show ${YOU} how|help ${YOU}|i (made|make|earn/ed)|get ${YOU} (in|started)|(a|per) (day|week)|my (uncle|aunt|mentor|broker)|platform|opportunity|double|triple|our future|with me)`,
      `((send|tell|give|forward|read|text|share) [me|with me] (the|that|${YOUR}) .. code/s !(of|for the door|to the door)|(verification|digit|sms) code|scratch .. card)`,
      `(send/ing|give|tell|share|need|provide|show|confirm|what's|what is|(can|could) i have|(photo|picture|pic|copy|scan) of) [me] ${YOUR} [full|online] ${SECRET}`,
      `(photo|picture|pic|copy|scan) of (${YOUR}|the|an) .. (card|id|passport|papers)`,
    ],
  },
  partial: [`(${HELP}|${COST}|money|cash|funds|card/s)`],
  harmless: [
    `(don't|do not|never|won't|not) [ever] (send|give|lend|need|ask/ing for|want) .. money`,
  ],
};
