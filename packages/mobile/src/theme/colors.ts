// Every color of the app, for the light and the dark theme.

const traffic = {
  green: '#22B455',
  yellow: '#FFC400',
  red: '#F0382D',
  darkRed: '#8F1024',
  grey: '#B9BCC4',
};

const incident = {
  crash: '#E5352B',
  stalledVehicle: '#E8710A',
  debris: '#8E6B3E',
  roadwork: '#C98A00',
  police: '#3451D1',
  heavySlowdown: '#9B1C31',
  weatherHazard: '#0E8FA3',
};

/** Colors that are the same in both themes. */
const fixedColors = {
  incident,
  white: '#FFFFFF',
  black: '#111114',
  transparent: 'transparent',
  brand: '#0761E0',
  /** The gradient of the best-route card, and the colors drawn over it. */
  brandGradient: ['#0761E0', '#0A3FA8'],
  onBrand: '#FFFFFF',
  onBrandSecondary: '#E3EDFF',
  brandOverlay: 'rgba(255, 255, 255, 0.14)',
  /** The gradient of the traffic report, and its inactive text. */
  reportGradient: ['#0A3FA8', '#0B1530'],
  onReportSecondary: '#AFC2EA',
  reportButton: '#FFB300',
  /** The alert card of a drive is dark in both themes. */
  onAlertCard: '#FFFFFF',
  onAlertCardSecondary: '#C9CCD3',
  allClear: '#1E8A46',
  interstateBlue: '#1F48B5',
  interstateRed: '#D92D20',
  scrim: 'rgba(0, 0, 0, 0.45)',
  locationHalo: 'rgba(7, 97, 224, 0.2)',
};

export const lightColors = {
  ...fixedColors,
  traffic,
  page: '#F5F5F8',
  sheet: '#FCFCFC',
  card: '#FFFFFF',
  fill: '#F2F2F7',
  /** A field, button or skeleton that lies directly on the page. */
  fillStrong: '#E6E6EC',
  border: '#E4E4EA',
  handle: '#C9CAD1',
  text: '#111114',
  textSecondary: '#63666E',
  action: '#0761E0',
  actionOnFill: '#0761E0',
  actionTint: '#EAF2FF',
  actionMuted: '#B8D2FB',
  onAction: '#FFFFFF',
  success: '#146C34',
  successTint: '#E2F6E8',
  warning: '#8A5300',
  warningTint: '#FFF1CC',
  danger: '#C4231A',
  dangerTint: '#FDE9E7',
  alertCard: '#17181C',
  toast: '#17181C',
  mapBackground: '#F0EEE7',
  routeCasing: '#FFFFFF',
  /** A road without live data on the regional map. */
  roadWithoutData: traffic.grey,
  selectedOption: '#FFFFFF',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fixedColors,
  // The light theme's dark red looks like a gap on a dark surface.
  traffic: { ...traffic, darkRed: '#B0142F' },
  page: '#111114',
  sheet: '#1C1C1E',
  card: '#2C2C2E',
  fill: '#3A3A3C',
  fillStrong: '#3A3A3C',
  border: '#3A3A3C',
  handle: '#5A5B61',
  text: '#FFFFFF',
  textSecondary: '#A9ACB4',
  action: '#5AA2FF',
  actionOnFill: '#7AB4FF',
  actionTint: '#16294A',
  actionMuted: '#2F5085',
  onAction: '#06142E',
  success: '#5BD983',
  successTint: '#14351F',
  warning: '#FFCB52',
  warningTint: '#3D2F0B',
  danger: '#FF8A80',
  dangerTint: '#451A17',
  alertCard: '#2C2C2E',
  toast: '#48484A',
  mapBackground: '#171B24',
  routeCasing: '#0B0E14',
  roadWithoutData: '#5B6478',
  selectedOption: '#5A5B61',
};

/** The names of the tokens that hold a single color. */
export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

export type Tone = 'neutral' | 'action' | 'success' | 'warning' | 'danger';

/** The text and background tokens of a tinted badge, card or notice. */
export const toneColors = {
  neutral: { text: 'textSecondary', background: 'fill' },
  action: { text: 'action', background: 'actionTint' },
  success: { text: 'success', background: 'successTint' },
  warning: { text: 'warning', background: 'warningTint' },
  danger: { text: 'danger', background: 'dangerTint' },
} as const satisfies Record<Tone, { text: ColorName; background: ColorName }>;

/** The colors that a user can give a route. None resembles a traffic color. */
export const routeColors = [
  { name: 'Blue', value: '#0761E0' },
  { name: 'Purple', value: '#8A4FD8' },
  { name: 'Teal', value: '#0E8FA3' },
  { name: 'Pink', value: '#D6409F' },
  { name: 'Sky', value: '#3BA7F0' },
  { name: 'Brown', value: '#9A6B4F' },
] as const;
