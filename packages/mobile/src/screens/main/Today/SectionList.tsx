// The route as named stretches of road, with their drivers' speed and trend.
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, SectionLabel, Text } from '../../../components';
import {
  formatDrivers,
  formatMph,
  formatRoad,
  joinDetails,
} from '../../../helpers/format';
import type { Schemas } from '../../../services/schemas';
import { radius, useTheme } from '../../../theme';
import { groupSections, type SectionGroup } from './groupSections';

type Section = Schemas['CommunitySection'];

const TREND_LABELS: Record<Schemas['SpeedTrend'], string | undefined> = {
  slowing: 'slowing',
  steady: undefined,
  improving: 'speeding up',
};

interface SectionListProps {
  sections: readonly Section[];
}

export function SectionList({ sections }: SectionListProps) {
  return (
    <>
      <SectionLabel>What drivers are seeing</SectionLabel>
      <Card isList>
        {groupSections(sections).map(group => (
          <SectionRow key={group[0].offsetMi} group={group} />
        ))}
        {sections.length === 0 && (
          <ListRow
            title="Neighborhood streets only"
            subtitle="Drivers are never counted near homes."
          />
        )}
      </Card>
    </>
  );
}

interface SectionRowProps {
  group: SectionGroup;
}

function SectionRow({ group }: SectionRowProps) {
  const { colors } = useTheme();
  const [section] = group;
  return (
    <ListRow
      title={formatTitle(group)}
      subtitle={formatDetails(section)}
      isMuted={section.mph === undefined}
      leading={
        <View
          style={[
            styles.colorBar,
            { backgroundColor: colors.traffic[section.color] },
          ]}
        />
      }
      trailing={section.mph !== undefined && <SectionSpeed section={section} />}
    />
  );
}

interface SectionSpeedProps {
  section: Section;
}

function SectionSpeed({ section: { mph, drivers } }: SectionSpeedProps) {
  return (
    <View style={styles.speed}>
      <Text variant="headline" isNumeric>
        {formatMph(mph)}
      </Text>
      {drivers !== undefined && (
        <Text variant="caption" color="textSecondary">
          {formatDrivers(drivers)}
        </Text>
      )}
    </View>
  );
}

/** "I-10 West", or "Ray Rd to I-10" for a group of several roads. */
function formatTitle([first, ...others]: SectionGroup): string {
  const lastName = others.at(-1)?.road.name;
  return first.road.name && lastName && lastName !== first.road.name
    ? `${first.road.name} to ${lastName}`
    : formatRoad(first.road);
}

function formatDetails(section: Section): string {
  const { drivers, trend } = section;
  return drivers === undefined
    ? formatDrivers(drivers)
    : joinDetails(formatExtent(section), trend && TREND_LABELS[trend]);
}

/** "Elliot Rd to US 60" or "At Elliot Rd" */
function formatExtent({ fromStreet, toStreet }: Section): string | undefined {
  if (fromStreet && toStreet && fromStreet !== toStreet) {
    return `${fromStreet} to ${toStreet}`;
  }
  const street = fromStreet ?? toStreet;
  return street && `At ${street}`;
}

const styles = StyleSheet.create({
  colorBar: { width: 6, alignSelf: 'stretch', borderRadius: radius.pill },
  speed: { alignItems: 'flex-end' },
});
