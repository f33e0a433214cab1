// Road names in full words, as they appear in spoken sentences and transcripts.
import { capitalizeFirst } from '../helpers/format';
import type { Schemas } from '../services/schemas';

type Road = Schemas['Road'];

const COMPASS_POINTS = new Map([
  ['N', 'North'],
  ['S', 'South'],
  ['E', 'East'],
  ['W', 'West'],
]);

/** Abbreviations that are titles at the start of a name and street types after it. */
const TITLES = new Map([
  ['St', 'Saint'],
  ['Dr', 'Doctor'],
]);

const ABBREVIATIONS = new Map([
  ['Ave', 'Avenue'],
  ['Blvd', 'Boulevard'],
  ['Cir', 'Circle'],
  ['Ct', 'Court'],
  ['Dr', 'Drive'],
  ['Expy', 'Expressway'],
  ['Ft', 'Fort'],
  ['Fwy', 'Freeway'],
  ['Hwy', 'Highway'],
  ['Jr', 'Junior'],
  ['Ln', 'Lane'],
  ['Mt', 'Mount'],
  ['Pkwy', 'Parkway'],
  ['Pl', 'Place'],
  ['Rd', 'Road'],
  ['St', 'Street'],
  ['Ter', 'Terrace'],
  ['Trl', 'Trail'],
]);

/** Expands abbreviations: `N 7th St` is "North 7th Street", `St Johns Rd` is "Saint Johns Road". */
export function expandRoadName(name: string): string {
  const words = name.replace(/\./g, '').trim().split(/\s+/);
  // In "E St" the letter is the street's name, not a compass point.
  const isLetterStreet =
    words.length === 2 && ABBREVIATIONS.has(words[1] ?? '');
  const compassPoint = isLetterStreet
    ? undefined
    : COMPASS_POINTS.get(words[0] ?? '');
  const nameWords = compassPoint ? words.slice(1) : words;
  const expandedWords = nameWords.map((word, index) => {
    const isTitle = index === 0 && nameWords.length > 1;
    return (isTitle && TITLES.get(word)) || ABBREVIATIONS.get(word) || word;
  });
  return [compassPoint, ...expandedWords].filter(Boolean).join(' ');
}

/**
 * Names a road: "I-10 West", "the Loop 202 East ramp" or "Baseline Road".
 * A street has no direction, because the driver is only told about their own.
 * Returns an empty string for an unnamed road.
 */
export function describeRoad({ name, direction, roadClass }: Road): string {
  const fullName = expandRoadName(name);
  if (roadClass !== 'freeway' && roadClass !== 'ramp') {
    return fullName;
  }
  const signedName =
    fullName && direction
      ? `${fullName} ${capitalizeFirst(direction)}`
      : fullName;
  if (roadClass === 'freeway') {
    return signedName;
  }
  return signedName ? `the ${signedName} ramp` : 'the ramp';
}

/** Locates a point: "on I-10 West at Baseline Road". Empty when nothing is named. */
export function describeLocation(road: Road): string {
  const roadName = describeRoad(road);
  const crossStreet = expandRoadName(road.crossStreet ?? '');
  return [roadName && `on ${roadName}`, crossStreet && `at ${crossStreet}`]
    .filter(Boolean)
    .join(' ');
}
