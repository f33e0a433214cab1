import { pronounceText } from './pronunciation';
import { describeLocation, expandRoadName } from './roadNames';

describe('road names in speech', () => {
  it.each([
    ['N 7th St', 'North Seventh Street'],
    ['St Johns Rd', 'Saint Johns Road'],
    [
      'Dr Martin Luther King Jr Blvd',
      'Doctor Martin Luther King Junior Boulevard',
    ],
    ['W St. Anne Ave.', 'West Saint Anne Avenue'],
    ['McClintock Dr', 'McClintock Drive'],
    ['E St', 'E Street'],
    ['51st Ave', 'Fifty-first Avenue'],
    ['40th St', 'Fortieth Street'],
    ['112th Ave', 'One hundred twelfth Avenue'],
    ['Germann Rd', 'Jermaine Road'],
    ['I-10', 'I ten'],
    ['I-17', 'I seventeen'],
    ['Loop 101', 'Loop one oh one'],
    ['Loop 202', 'Loop two oh two'],
    ['US 60', 'U S sixty'],
    ['SR 143', 'State Route one forty-three'],
  ])('says %s as "%s"', (name, expected) => {
    expect(pronounceText(expandRoadName(name))).toBe(expected);
  });

  it.each([
    ['US 60 7th Street', 'U S sixty, Seventh Street'],
    ['Loop 202 40th Street', 'Loop two oh two, Fortieth Street'],
    ['SR 51 at 32nd Street', 'State Route fifty-one at Thirty-second Street'],
  ])('never reads the two numbers of %s as one', (text, expected) => {
    expect(pronounceText(text)).toBe(expected);
  });

  it('leaves distances, speeds and prices as digits', () => {
    const text = 'In 1.8 miles, 14 miles an hour, $2 until 10 AM.';
    expect(pronounceText(text)).toBe(text);
  });
});

describe('describeLocation', () => {
  const crossStreet = 'Baseline Rd';

  it.each([
    ['freeway', 'I-10', 'on I-10 West at Baseline Road'],
    ['ramp', 'I-10', 'on the I-10 West ramp at Baseline Road'],
    ['arterial', 'Priest Dr', 'on Priest Drive at Baseline Road'],
    ['residential', '', 'at Baseline Road'],
  ] as const)(
    'locates a point on a road of class %s',
    (roadClass, name, expected) => {
      const road = { name, roadClass, crossStreet, direction: 'west' } as const;
      expect(describeLocation(road)).toBe(expected);
    }
  );
});
