// How often one driver, and all drivers together, may get the ad in a day.
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Card,
  Divider,
  FieldError,
  FormTextField,
  IconButton,
  ListRow,
  Row,
  SectionLabel,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { type AdFormValues, MAX_AUDIO_CAP, MAX_BANNER_CAP } from './adForm';

export function LimitsSection() {
  const { control } = useFormContext<AdFormValues>();
  return (
    <>
      <SectionLabel>Limits</SectionLabel>
      <Card style={styles.card}>
        <CapStepper
          name="bannerCap"
          title="Banners"
          maxValue={MAX_BANNER_CAP}
        />
        <CapStepper
          name="audioCap"
          title="Audio plays"
          maxValue={MAX_AUDIO_CAP}
        />
        <Divider />
        <FormTextField
          control={control}
          name="dailyLimit"
          label="Daily limit"
          placeholder="No limit"
          inputMode="numeric"
          hint="Banners and audio plays per day, for all drivers together."
        />
      </Card>
    </>
  );
}

interface CapStepperProps {
  name: 'bannerCap' | 'audioCap';
  title: string;
  maxValue: number;
}

function CapStepper({ name, title, maxValue }: CapStepperProps) {
  const { field, fieldState } = useController<AdFormValues, typeof name>({
    name,
  });
  const { value, onChange } = field;
  const noun = title.toLowerCase();
  return (
    <>
      <ListRow
        title={title}
        subtitle="Per driver, per day"
        trailing={
          <Row gap={spacing.xs}>
            <IconButton
              icon={Minus}
              label={`Fewer ${noun}`}
              variant="filled"
              isDisabled={value <= 0}
              onPress={() => onChange(value - 1)}
            />
            <Text
              variant="headline"
              align="center"
              isNumeric
              aria-live="polite"
              style={styles.value}
            >
              {value}
            </Text>
            <IconButton
              icon={Plus}
              label={`More ${noun}`}
              variant="filled"
              isDisabled={value >= maxValue}
              onPress={() => onChange(value + 1)}
            />
          </Row>
        }
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  value: { minWidth: 28 },
});
