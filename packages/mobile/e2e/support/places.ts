// Places on the bundled road network.

export { HOME } from '../../dev/DriveSimulator';

/** Downtown Phoenix, about 21 miles from `HOME`. */
export const WORK = { lat: 33.45, lng: -112.074 };
