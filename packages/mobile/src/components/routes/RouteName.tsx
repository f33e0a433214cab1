// A route's dot and name, optionally followed by a badge.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../services/schemas';
import { Row } from '../Row';
import { Text } from '../Text';
import { RouteColorDot } from './RouteColorDot';

interface RouteNameProps {
  route: Pick<Schemas['Route'], 'name' | 'color'>;
  badge?: ReactNode;
}

export function RouteName({ route, badge }: RouteNameProps) {
  return (
    <Row>
      <RouteColorDot color={route.color} />
      <Text variant="headline" numberOfLines={2} style={styles.name}>
        {route.name}
      </Text>
      {badge}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
