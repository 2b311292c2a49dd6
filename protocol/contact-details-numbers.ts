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
  'vingt zwanzig venti vent twenty',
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
const PART = new RegExp(
  [...VALUES.keys(), 'und', 'et'].sort((a, b) => b.length - a.length).join('|'),
  'g',
);

/** Rewrites spoken numbers as digits: "zero six trente-quatre" becomes "0 6 34". */
export function spellInDigits(plain: string): string {
  const text = plain.replace(/quatre[ -]?vingts?/g, 'huitante');
  const output: string[] = [];
  let spoken: string[] = [];
  for (const piece of [...(text.match(/[a-z]+|[^a-z]+/g) ?? []), '!']) {
    const parts = piece.match(PART);
    if (parts?.join('') === piece) {
      spoken.push(...parts);
    } else if (spoken.length === 0 || !/^[ -]$/.test(piece)) {
      if (spoken.length > 0) output.push(` ${addUp(spoken).join(' ')} `);
      output.push(piece === 'plus' ? '+' : piece);
      spoken = [];
    }
  }
  return output.join('');
}

function addUp(parts: string[]): number[] {
  const numbers: number[] = [];
  parts.forEach((part, index) => {
    const value = VALUES.get(part);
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
