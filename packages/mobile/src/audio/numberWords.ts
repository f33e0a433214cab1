// Numbers as words, for the cases that speech engines read differently from drivers.

const UNITS = (
  'zero one two three four five six seven eight nine ten eleven twelve ' +
  'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const IRREGULAR_ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

/** Spells an integer from 0 to 999: 143 is "one hundred forty-three". */
function spellCardinal(value: number): string {
  if (value < 20) {
    return `${UNITS[value]}`;
  }
  if (value < 100) {
    const tens = `${TENS[Math.floor(value / 10) - 2]}`;
    return value % 10 === 0 ? tens : `${tens}-${spellCardinal(value % 10)}`;
  }
  const hundreds = `${spellCardinal(Math.floor(value / 100))} hundred`;
  return value % 100 === 0
    ? hundreds
    : `${hundreds} ${spellCardinal(value % 100)}`;
}

/** Spells an ordinal from 1 to 999: 51 is "fifty-first". */
export function spellOrdinal(value: number): string {
  return spellCardinal(value).replace(
    /[a-z]+$/,
    word => IRREGULAR_ORDINALS[word] ?? `${word.replace(/y$/, 'ie')}th`
  );
}

/** Spells a route number up to 999: 202 is "two oh two", 143 is "one forty-three". */
export function spellRouteNumber(value: number): string {
  const remainder = value % 100;
  if (value < 100 || remainder === 0) {
    return spellCardinal(value);
  }
  const separator = remainder < 10 ? ' oh ' : ' ';
  return (
    spellCardinal(Math.floor(value / 100)) +
    separator +
    spellCardinal(remainder)
  );
}
