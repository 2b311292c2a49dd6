/** The words for 0 to 19, then for the tens, in French, German, Swiss German, Italian and English. */
const SMALL = [
  'zero null nul oh',
  'un une eins ein eis uno one',
  'deux zwei zwo zwoi due two',
  'trois drei dru tre three',
  'quatre vier quattro four',
  'cinq funf fuenf foif fuf cinque five',
  'six sechs sachs sei',
  'sept sieben sibe siebe sette seven',
  'huit acht otto eight',
  'neuf neun nun nove nine',
  'dix zehn dieci ten',
  'onze elf undici eleven',
  'douze zwolf dodici twelve',
  'treize dreizehn tredici thirteen',
  'quatorze vierzehn quattordici fourteen',
  'quinze funfzehn quindici fifteen',
  'seize sechzehn sedici sixteen',
  'siebzehn diciassette seventeen',
  'achtzehn diciotto eighteen',
  'neunzehn diciannove nineteen',
];
const TENS = [
  'vingt vingts zwanzig venti vent twenty',
  'trente dreissig trenta trent thirty',
  'quarante vierzig quaranta quarant forty',
  'cinquante funfzig cinquanta cinquant fifty',
  'soixante sechzig sessanta sessant sixty',
  'septante siebzig settanta settant seventy',
  'huitante octante achtzig ottanta ottant eighty',
  'nonante neunzig novanta novant ninety',
  'cent cents hundert cento hundred',
];

const VALUES = new Map([
  ...SMALL.flatMap((words, value) => words.split(' ').map((word) => [word, value] as const)),
  ...TENS.flatMap((words, row) => words.split(' ').map((word) => [word, 20 + row * 10] as const)),
]);
const JOINING = ['und', 'et'];
const PART = new RegExp(
  [...VALUES.keys(), ...JOINING].sort((a, b) => b.length - a.length).join('|'),
  'g',
);
const MAY_BE_NUMBER = new RegExp(`(?<![a-z])(?:${PART.source})[a-z]*`, 'g');

/** Pads the digits to the length of their words, so that positions in the text stay the same. */
export const FILLER = '\ue000';

/** Rewrites spoken numbers as digits: "zero six trente-quatre" becomes "0 6 34", padded. */
export function spellInDigits(plain: string): string {
  let output = '';
  let spoken: string[] = [];
  let start = 0;
  let end = 0;

  function flush(): void {
    if (spoken.length === 0) return;
    output +=
      plain.slice(output.length, start) +
      addUp(spoken)
        .join(' ')
        .padEnd(end - start, FILLER);
    spoken = [];
  }

  for (const { 0: word, index } of plain.matchAll(MAY_BE_NUMBER)) {
    const parts = VALUES.has(word) ? [word] : (word.match(PART) ?? []);
    if (parts.join('') !== word) continue;
    if (index !== end + 1 || !' -'.includes(plain.charAt(end))) flush();
    if (spoken.length === 0 && JOINING.includes(word)) continue;
    if (spoken.length === 0) start = index;
    spoken.push(...parts);
    end = index + word.length;
  }
  flush();
  return (output + plain.slice(output.length)).replace(/\bplus\b/g, '+'.padEnd(4, FILLER));
}

function addUp(parts: string[]): number[] {
  const numbers: number[] = [];
  parts.forEach((part, index) => {
    if (part === 'quatre' && parts[index + 1]?.startsWith('vingt')) return;
    const value = part.startsWith('vingt') && parts[index - 1] === 'quatre' ? 80 : VALUES.get(part);
    if (value === undefined) return;
    const last = numbers.pop();
    if (last === undefined) numbers.push(value);
    else if (value === 100 && last > 0 && last < 10) numbers.push(last * 100);
    else if (parts[index - 1] === 'und' || completes(last, value)) numbers.push(last + value);
    else numbers.push(last, value);
  });
  return numbers;
}

/** Whether the value fills the round number before it, as in "cent douze" or "soixante-dix". */
function completes(last: number, value: number): boolean {
  if (last === 0 || value === 0 || last % 10 !== 0) return false;
  if (last % 100 === 0) return value < 100;
  return value < (last % 100 === 60 || last % 100 === 80 ? 20 : 10);
}
