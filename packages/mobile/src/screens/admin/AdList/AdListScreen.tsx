// Ads Admin: every ad, by status and by search.
import { useInfiniteQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AD_STATUSES, statusBadges } from '../../../ads/adLabels';
import {
  ActionMenu,
  Button,
  Chip,
  EmptyState,
  QueryList,
  Screen,
  TextField,
} from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { formatNumber } from '../../../helpers/format';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import {
  getAdListQuery,
  MAX_AD_SEARCH_LENGTH,
} from '../../../services/adAdmin';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { AdListCard } from './AdListCard';
import { useAdActions } from './useAdActions';

export function AdListScreen({ navigation }: ScreenProps<'AdList'>) {
  const [status, setStatus] = useState<Schemas['AdStatus']>();
  const [searchText, setSearchText] = useState('');
  // The ad stays while the menu animates out.
  const [menu, setMenu] = useState<{
    ad: Schemas['AdSummary'];
    isOpen: boolean;
  }>();
  const search = useDebouncedValue(searchText.trim());
  const query = useInfiniteQuery(getAdListQuery(useApi(), status, search));
  const listActions = useAdActions();
  const statusCounts = query.data?.pages[0]?.statusCounts;

  function renderEmptyState() {
    if (search)
      return (
        <EmptyState
          icon={Search}
          title="No matching ads"
          message="Try a business name, an offer or a road."
        />
      );
    return (
      <EmptyState
        icon={Megaphone}
        title={status ? `No ${status} ads` : 'No ads yet'}
        message="Choose the roads and hours a business cares about, and its ad reaches the drivers who use them."
      />
    );
  }

  return (
    <Screen
      title="Ads"
      isScrollable={false}
      footer={
        <Button
          label="New ad"
          icon={Plus}
          onPress={() => navigation.navigate('AdEditor')}
        />
      }
    >
      <View style={styles.search}>
        <TextField
          label="Search ads"
          isLabelHidden
          icon={Search}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_AD_SEARCH_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          <Chip
            label="All"
            isSelected={!status}
            onPress={() => setStatus(undefined)}
          />
          {AD_STATUSES.map(option => (
            <Chip
              key={option}
              label={`${statusBadges[option].label}${statusCounts ? ` ${formatNumber(statusCounts[option])}` : ''}`}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ScrollView>
      </View>
      <QueryList
        query={query}
        items={query.data?.pages.flatMap(page => page.items)}
        getKey={ad => ad.id}
        renderItem={ad => (
          <AdListCard
            ad={ad}
            onOpen={() => navigation.navigate('AdEditor', { adId: ad.id })}
            onOpenMenu={() => setMenu({ ad, isOpen: true })}
          />
        )}
        emptyState={renderEmptyState()}
      />
      {menu && (
        <ActionMenu
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          title={menu.ad.title}
          actions={[
            {
              label: 'Report',
              icon: ChartColumn,
              onPress: () =>
                navigation.navigate('AdReport', {
                  adId: menu.ad.id,
                  title: menu.ad.title,
                }),
            },
            ...listActions(menu.ad),
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  filters: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
