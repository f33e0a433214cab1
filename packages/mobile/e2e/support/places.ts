// Places on the bundled road network.

export { HOME } from '../../dev/DriveSimulator';

/** Downtown Phoenix, about 23 miles from `HOME` by Loop 202 and I-10. */
export const WORK = { lat: 33.45, lng: -112.074 };
