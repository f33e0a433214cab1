// Ads Admin: every ad, by status and by search.
import { useInfiniteQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import {
  ActionMenu,
  Button,
  EmptyState,
  QueryList,
  Screen,
} from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { getAdListQuery } from '../../../services/adAdmin';
import type { Schemas } from '../../../services/schemas';
import { AdFilters } from './AdFilters';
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

  const hasNoAds =
    !search &&
    !status &&
    !query.isPlaceholderData &&
    query.data?.pages[0]?.items.length === 0;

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
      {!hasNoAds && (
        <AdFilters
          searchText={searchText}
          onSearchTextChange={setSearchText}
          status={status}
          onStatusChange={setStatus}
          statusCounts={statusCounts}
        />
      )}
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
              label: 'View report',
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
