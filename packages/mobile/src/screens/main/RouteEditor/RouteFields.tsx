// The fields for the route's name and color.
import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField, Icon, Row, Text, Touchable } from '../../../components';
import { formatMiles } from '../../../helpers/format';
import { radius, routeColors, touchTarget } from '../../../theme';
import type { DraftPath } from './usePlan';
import type { RouteForm } from './useRouteForm';

const MIN_MENTIONED_OFF_NETWORK_MI = 0.1;

interface RouteFieldsProps {
  form: RouteForm;
  path: DraftPath;
  onSubmit: () => void;
}

export function RouteFields({
  form: { control },
  path: { offNetworkMi = 0 },
  onSubmit,
}: RouteFieldsProps) {
  const { field: colorField } = useController({ control, name: 'color' });
  return (
    <>
      {offNetworkMi >= MIN_MENTIONED_OFF_NETWORK_MI && (
        <Text variant="caption" color="textSecondary">
          {`${formatMiles(offNetworkMi)} is on roads Covey doesn’t know. It’s saved as you drove it, without live traffic.`}
        </Text>
      )}
      <FormTextField
        control={control}
        name="name"
        label="Route name"
        placeholder="Commute, school run…"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <Row
        role="radiogroup"
        aria-label="Route color"
        gap={0}
        style={styles.swatches}
      >
        {routeColors.map(({ name, value }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={value === colorField.value}
            onPress={() => colorField.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: value }]}>
              {value === colorField.value && (
                <Icon icon={Check} size={18} color="white" strokeWidth={3} />
              )}
            </View>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  swatches: { justifyContent: 'space-between' },
  target: {
    ...centered,
    width: touchTarget.standard,
    height: touchTarget.standard,
  },
  swatch: { ...centered, width: 34, height: 34, borderRadius: radius.pill },
});
