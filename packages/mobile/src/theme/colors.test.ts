import {
  type ColorName,
  darkColors,
  lightColors,
  routeColors,
  toneColors,
} from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type Pair = [text: ColorName, background: ColorName];

const textColors = [
  'text',
  'textSecondary',
  'action',
  'success',
  'warning',
  'danger',
] as const;
const pairs: Pair[] = [
  ...textColors.flatMap(text =>
    (['page', 'sheet', 'card'] as const).map((background): Pair => [
      text,
      background,
    ])
  ),
  ...Object.values(toneColors).map(({ text, background }): Pair => [
    text,
    background,
  ]),
  ['textSecondary', 'actionTint'],
  ['textSecondary', 'fillStrong'],
  ['text', 'selectedOption'],
  ['action', 'warningTint'],
  ['actionOnFill', 'fill'],
  ['danger', 'fill'],
  ['onAction', 'action'],
  ['onBrandSecondary', 'brand'],
  ['white', 'toast'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme has a contrast of at least 4.5', (_, colors) => {
  const failingPairs = pairs.filter(
    ([text, background]) =>
      getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST
  );
  expect(failingPairs).toEqual([]);
});

test('no route color is a traffic color', () => {
  const trafficColors = Object.values(lightColors.traffic);
  expect(
    routeColors.filter(({ value }) => trafficColors.includes(value))
  ).toEqual([]);
});
