// Rewrites a readable sentence into the text that the speech engine receives.
import { capitalizeFirst } from '../helpers/format';
import { spellOrdinal, spellRouteNumber } from './numberWords';

const ROUTE_PREFIXES: Record<string, string> = {
  I: 'I',
  US: 'U S',
  SR: 'State Route',
  AZ: 'State Route',
  Loop: 'Loop',
};

// "I 10" with a space is excluded: it is also a pronoun followed by a number.
const ROUTE_PATTERN =
  /\b(I(?=-)|US|SR|AZ|Loop)[- ](\d{1,3})\b(?=(\s+(?:\d|I-\d))?)/g;
const ORDINAL_PATTERN = /\b(\d{1,3})(?:st|nd|rd|th)\b/g;

/** Local names that speech engines mispronounce, with phonetic spellings. */
const RESPELLINGS: Record<string, string> = {
  Ahwatukee: 'Ah-wuh-too-kee',
  Germann: 'Jermaine',
  Gila: 'Heela',
  Ocotillo: 'Oh-kuh-tee-yo',
  Tempe: 'Tem-pee',
};
const RESPELLING_PATTERN = new RegExp(
  `\\b(?:${Object.keys(RESPELLINGS).join('|')})\\b`,
  'g'
);

/**
 * Spells out route numbers and numbered streets. A comma separates a route
 * number from a following number, so that the two are not read as one.
 */
export function pronounceText(text: string): string {
  return text
    .replace(
      ROUTE_PATTERN,
      (_match, prefix: string, digits: string, followingNumber?: string) =>
        `${ROUTE_PREFIXES[prefix]} ${spellRouteNumber(Number(digits))}` +
        (followingNumber ? ',' : '')
    )
    .replace(ORDINAL_PATTERN, (_match, digits: string) =>
      capitalizeFirst(spellOrdinal(Number(digits)))
    )
    .replace(RESPELLING_PATTERN, name => RESPELLINGS[name] ?? name);
}
