// The cards of the Trip summary: reports, the choice of route, and remarks.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RouteIcon from 'lucide-react-native/icons/route';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';

import {
  Card,
  IconDisc,
  IncidentIcon,
  ListRow,
  preventOrphan,
} from '../../../components';
import type { TripSummary } from '../../../drive/tripSummary';
import { formatDrivers } from '../../../helpers/format';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Schemas } from '../../../services/schemas';
import { describeReportEffect, describeRouteChoice } from './tripWording';

interface TripHighlightsProps {
  summary: TripSummary;
  reports: Schemas['TripReport'][];
}

export function TripHighlights({ summary, reports }: TripHighlightsProps) {
  const isOffline = useIsOffline();
  const routeChoice = describeRouteChoice(summary);
  const { driversToday } = summary.route;
  return (
    <>
      {reports.map(report => (
        <Card key={report.incident.id} tone="success" isList>
          <ListRow
            {...describeReportEffect(report)}
            leading={<IncidentIcon type={report.incident.type} />}
          />
        </Card>
      ))}
      {routeChoice && (
        <Card isList>
          <ListRow
            title={routeChoice.title}
            subtitle={preventOrphan(routeChoice.subtitle)}
            leading={<IconDisc icon={Split} />}
          />
        </Card>
      )}
      {!summary.isComplete && (
        <Card isList>
          <ListRow
            title={`You drove ${Math.floor(summary.coveredShare * 100)}% of the route`}
            subtitle="This trip won’t change your usual time"
            leading={<IconDisc icon={RouteIcon} />}
          />
        </Card>
      )}
      {summary.hasSharedSpeed && (
        <Card isList>
          <ListRow
            title="You helped keep the map live"
            subtitle={
              driversToday === undefined
                ? 'Your speed was shared without your name'
                : `${formatDrivers(driversToday)} shared these roads today`
            }
            leading={<IconDisc icon={Users} />}
          />
        </Card>
      )}
      {isOffline && (
        <Card isList>
          <ListRow
            title="Saved on your phone"
            subtitle="This trip will upload when you’re back online"
            leading={<IconDisc icon={CloudOff} tone="warning" />}
          />
        </Card>
      )}
    </>
  );
}
