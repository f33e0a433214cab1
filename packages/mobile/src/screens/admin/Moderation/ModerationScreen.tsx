// The moderator's three lists: reports to review, suspended users and past decisions.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  QueryList,
  Screen,
  SegmentedControl,
} from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { MINUTE_MS } from '../../../helpers/time';
import {
  getModerationLogQuery,
  getModerationQueueQuery,
  getSuspendedUsersQuery,
} from '../../../services/moderation';
import { spacing } from '../../../theme';
import { CaseCard } from './CaseCard';
import { LogEntryCard } from './LogEntryCard';
import { ReporterCard } from './ReporterCard';

const TABS = [
  { value: 'queue', label: 'Queue' },
  { value: 'suspended', label: 'Suspended' },
  { value: 'log', label: 'Log' },
] as const;

function QueueList() {
  const query = useQuery({
    ...getModerationQueueQuery(useApi()),
    refetchInterval: MINUTE_MS,
  });
  return (
    <QueryList
      query={query}
      items={query.data}
      getKey={item => item.incident.id}
      renderItem={item => <CaseCard key={item.incident.id} item={item} />}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="Nothing to review"
          message="Reports that drivers flag or dispute show up here."
        />
      }
    />
  );
}

function SuspendedList() {
  const query = useInfiniteQuery(getSuspendedUsersQuery(useApi()));
  return (
    <QueryList
      query={query}
      items={query.data}
      getKey={user => user.id}
      renderItem={user => <ReporterCard key={user.id} reporter={user} />}
      emptyState={
        <EmptyState
          icon={UserCheck}
          title="No one is suspended"
          message="To suspend a user, open one of their reports in the queue."
        />
      }
    />
  );
}

function LogList() {
  const query = useInfiniteQuery(getModerationLogQuery(useApi()));
  return (
    <QueryList
      query={query}
      items={query.data}
      getKey={entry => String(entry.id)}
      renderItem={entry => <LogEntryCard entry={entry} />}
      emptyState={
        <EmptyState
          icon={History}
          title="No decisions yet"
          message="Every moderator’s decisions are listed here."
        />
      }
    />
  );
}

const listsByTab = { queue: QueueList, suspended: SuspendedList, log: LogList };

export function ModerationScreen() {
  const [tab, setTab] = useState<keyof typeof listsByTab>('queue');
  const List = listsByTab[tab];
  return (
    <Screen title="Moderation" isScrollable={false}>
      <View style={styles.tabs}>
        <SegmentedControl
          label="List"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      </View>
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
