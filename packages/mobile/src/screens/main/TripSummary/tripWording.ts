// The sentences of the Trip summary.
import type { TripSummary } from '../../../drive/tripSummary';
import {
  formatDrivers,
  formatMinutes,
  formatRoad,
  joinDetails,
  roundMinutes,
} from '../../../helpers/format';
import { getIncidentLabel } from '../../../helpers/incidentLabels';
import { TIE_MARGIN_MIN } from '../../../helpers/routeRanking';
import type { Schemas } from '../../../services/schemas';

export interface Highlight {
  title: string;
  subtitle: string;
}

/** "31 min, 2 under usual". Part of a route is not compared with the whole. */
export function describeTripTime({
  actualMin,
  isComplete,
  route,
}: TripSummary): string {
  const duration = formatMinutes(actualMin);
  if (!isComplete)
    return actualMin < 1 ? 'Under a minute' : `${duration} on the road`;
  const differenceMin =
    roundMinutes(actualMin) - roundMinutes(route.typicalMin);
  if (differenceMin === 0) return `${duration}, as usual`;
  return `${duration}, ${Math.abs(differenceMin)} ${differenceMin < 0 ? 'under' : 'over'} usual`;
}

export function describeReportEffect({
  incident,
  warnedCount,
}: Schemas['TripReport']): Highlight {
  return {
    title:
      warnedCount === undefined
        ? 'Thanks for your report'
        : `Your report warned ${formatDrivers(warnedCount)}`,
    subtitle: joinDetails(
      `${getIncidentLabel(incident)} on ${formatRoad(incident.road)}`,
      incident.confirms > 0 && `${incident.confirms} confirmed it`,
      warnedCount === undefined && `${formatDrivers(warnedCount)} warned so far`
    ),
  };
}

export function describeRouteChoice({
  actualMin,
  bestAlternate,
}: TripSummary): Highlight | null {
  if (!bestAlternate) return null;
  const savingMin =
    roundMinutes(bestAlternate.estimateMin) - roundMinutes(actualMin);
  const subtitle = `${bestAlternate.name} would have taken about ${formatMinutes(bestAlternate.estimateMin)}`;
  if (Math.abs(savingMin) <= TIE_MARGIN_MIN)
    return { title: 'Either route would have done', subtitle };
  return {
    title:
      savingMin > 0
        ? 'You picked the right route'
        : 'Another route looked faster',
    subtitle,
  };
}
