// A path's freeways as shields, or its streets by name, and its length.
import { StyleSheet } from 'react-native';

import { formatMiles, joinDetails } from '../../helpers/format';
import type { Schemas } from '../../services/schemas';
import { RoadShield } from '../RoadShield';
import { Row } from '../Row';
import { Text } from '../Text';

const MAX_STREET_NAME_COUNT = 2;

interface RouteRoadsProps {
  path: Pick<Schemas['Route'], 'mainRoads' | 'lengthMi'>;
}

export function RouteRoads({ path: { mainRoads, lengthMi } }: RouteRoadsProps) {
  const refs = [...new Set(mainRoads.flatMap(road => road.ref ?? []))];
  const streetNames = [
    ...new Set(mainRoads.flatMap(road => road.name || [])),
  ].slice(0, MAX_STREET_NAME_COUNT);
  return (
    <Row gap={5} isWrapping>
      {refs.map(ref => (
        <RoadShield key={ref} roadRef={ref} />
      ))}
      <Text
        variant="caption"
        color="textSecondary"
        style={[styles.text, refs.length > 0 && styles.afterShields]}
      >
        {joinDetails(
          refs.length === 0 && streetNames.join(', '),
          formatMiles(lengthMi)
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  afterShields: { marginLeft: 3 },
});
