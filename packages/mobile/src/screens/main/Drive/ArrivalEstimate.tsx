// The time and distance that remain, colored by the delay against the usual time.
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../../components';
import { selectArrivalEstimate } from '../../../drive/selectors';
import {
  formatMiles,
  formatMinutes,
  joinDetails,
} from '../../../helpers/format';
import { formatTime } from '../../../helpers/time';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import { type ColorName, toneColors } from '../../../theme';
import { BAR_FONT_SCALE } from './cardStyles';

export function ArrivalEstimate() {
  const estimate = useDriveSelector(selectArrivalEstimate);
  if (!estimate) return <View style={styles.container} />;
  const { delay } = estimate;
  const arrivalTime = formatTime(estimate.arrivalMs);
  const distance = formatMiles(estimate.remainingMi);
  if (estimate.hasArrived) {
    return (
      <EstimateText title="Arrived" details={arrivalTime} color="success" />
    );
  }
  if (!estimate.isKnown) {
    return (
      <EstimateText
        title={distance}
        details="left on your route"
        color="text"
      />
    );
  }
  const duration = formatMinutes(estimate.remainingMin);
  return (
    <EstimateText
      title={duration}
      suffix={
        delay.tone === 'success' ? undefined : delay.label.replace(' min', '')
      }
      details={joinDetails(arrivalTime, distance)}
      color={toneColors[delay.tone].text}
      accessibilityLabel={`${duration} left, ${delay.label}, arriving ${arrivalTime}, ${distance}`}
    />
  );
}

interface EstimateTextProps {
  title: string;
  suffix?: string;
  details: string;
  color: ColorName;
  accessibilityLabel?: string;
}

function EstimateText({
  title,
  suffix,
  details,
  color,
  accessibilityLabel,
}: EstimateTextProps) {
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.container}>
      <Row gap={6} style={styles.titleRow}>
        <Text
          variant="largeTitle"
          color={color}
          isNumeric
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </Text>
        {suffix !== undefined && (
          <Text
            variant="bodyStrong"
            color={color}
            isNumeric
            allowFontScaling={false}
          >
            {suffix}
          </Text>
        )}
      </Row>
      <Text
        color="textSecondary"
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  titleRow: { alignItems: 'baseline' },
  title: { fontSize: 28, lineHeight: 32 },
});
