// Colors of the Drive screen and the traffic report that are the same by day and by night.

export const driveColors = {
  routeCasing: '#12275A',
  /** The part of the route that lies behind the car. */
  drivenRoute: '#98A2B8',
  /** Behind a secondary row or control on the dark alert card. */
  alertCardOverlay: 'rgba(255, 255, 255, 0.12)',
  alertCardAccent: '#7AB4FF',
  neutralDisc: '#5A5B61',
  /** Ends in the last color of `reportGradient`. */
  transcriptFade: ['rgba(11, 21, 48, 0)', '#0B1530'],
  warningDisc: '#B86E00',
};
