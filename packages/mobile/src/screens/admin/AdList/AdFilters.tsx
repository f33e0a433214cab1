// The ad list's search field and status chips.
import Search from 'lucide-react-native/icons/search';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AD_STATUSES, statusBadges } from '../../../ads/adLabels';
import { Chip, TextField } from '../../../components';
import { formatNumber } from '../../../helpers/format';
import { MAX_AD_SEARCH_LENGTH } from '../../../services/adAdmin';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';

interface AdFiltersProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  /** Undefined selects every status. */
  status: Schemas['AdStatus'] | undefined;
  onStatusChange: (status: Schemas['AdStatus'] | undefined) => void;
  statusCounts: Schemas['AdPage']['statusCounts'] | undefined;
}

export function AdFilters({
  searchText,
  onSearchTextChange,
  status,
  onStatusChange,
  statusCounts,
}: AdFiltersProps) {
  return (
    <View>
      <View style={styles.search}>
        <TextField
          label="Search ads"
          isLabelHidden
          icon={Search}
          value={searchText}
          onChangeText={onSearchTextChange}
          maxLength={MAX_AD_SEARCH_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.statuses}
      >
        <Chip
          label="All"
          isSelected={!status}
          onPress={() => onStatusChange(undefined)}
        />
        {AD_STATUSES.map(option => (
          <Chip
            key={option}
            label={`${statusBadges[option].label}${statusCounts ? ` ${formatNumber(statusCounts[option])}` : ''}`}
            isSelected={option === status}
            onPress={() => onStatusChange(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  statuses: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
