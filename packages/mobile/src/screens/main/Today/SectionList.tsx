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
  const { colors } = useTheme();
  return (
    <>
      <SectionLabel>What drivers are seeing</SectionLabel>
      <Card isList>
        {sections.map(section => (
          <ListRow
            key={section.offsetMi}
            title={formatRoad(section.road)}
            subtitle={formatDetails(section)}
            leading={
              <View
                style={[
                  styles.colorBar,
                  { backgroundColor: colors.traffic[section.color] },
                ]}
              />
            }
            trailing={<SectionSpeed section={section} />}
          />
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

interface SectionSpeedProps {
  section: Section;
}

function SectionSpeed({ section: { mph, drivers } }: SectionSpeedProps) {
  const color = mph === undefined ? 'textSecondary' : 'text';
  return (
    <View style={styles.speed}>
      <Text variant="headline" color={color} isNumeric>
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
