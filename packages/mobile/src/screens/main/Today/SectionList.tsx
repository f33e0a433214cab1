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
            subtitle={joinDetails(
              formatExtent(section),
              formatDrivers(section.drivers),
              section.trend && TREND_LABELS[section.trend]
            )}
            leading={
              <View
                style={[
                  styles.colorBar,
                  { backgroundColor: colors.traffic[section.color] },
                ]}
              />
            }
            trailing={
              <Text variant="headline" isNumeric>
                {formatMph(section.mph)}
              </Text>
            }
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
});
