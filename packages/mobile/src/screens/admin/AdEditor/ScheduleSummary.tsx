// When the ad will run, in one line, for when the schedule is scrolled out of sight.
import { useWatch } from 'react-hook-form';

import {
  formatDateRange,
  formatTimeWindow,
  getPhoenixMidnightMs,
} from '../../../ads/adLabels';
import { preventWrapping, Text } from '../../../components';
import { joinDetails } from '../../../helpers/format';
import { formatWeekdays } from '../../../helpers/time';
import type { AdFormValues } from './adForm';

export function ScheduleSummary() {
  const [weekdays, timeWindow, startsAt, endsAt] = useWatch<
    AdFormValues,
    ['weekdays', 'timeWindow', 'startsAt', 'endsAt']
  >({ name: ['weekdays', 'timeWindow', 'startsAt', 'endsAt'] });
  const dates = formatDateRange(
    getPhoenixMidnightMs(startsAt),
    getPhoenixMidnightMs(endsAt)
  );
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {joinDetails(
        formatWeekdays(weekdays),
        formatTimeWindow(timeWindow),
        preventWrapping(dates)
      )}
    </Text>
  );
}
