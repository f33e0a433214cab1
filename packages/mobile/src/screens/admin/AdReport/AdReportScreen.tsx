// What an ad achieved, to show or send to the business.
import { useMutation, useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatAudienceCount } from '../../../ads/adLabels';
import {
  Button,
  Icon,
  QueryState,
  Row,
  Screen,
  SegmentedControl,
  StatBox,
  Text,
} from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useErrorToast } from '../../../context/ToastContext';
import { formatNumber } from '../../../helpers/format';
import type { ScreenProps } from '../../../navigation/types';
import { fetchAdReportCsv, getAdReportQuery } from '../../../services/adAdmin';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { DailyTable } from './DailyTable';
import { ReportChart } from './ReportChart';
import { buildCsvFileName, formatShare } from './reportFigures';

/** The long periods are whole weeks, because their charts have weekly bars. */
const periodOptions = [
  { value: '14', label: '14 days' },
  { value: '30', label: '30 days' },
  { value: '91', label: 'Quarter' },
  { value: '364', label: 'Year' },
] as const;

export function AdReportScreen({ route }: ScreenProps<'AdReport'>) {
  const { adId, title } = route.params;
  const api = useApi();
  const { fileExporter } = usePlatform();
  const showError = useErrorToast();
  const [period, setPeriod] =
    useState<(typeof periodOptions)[number]['value']>('14');
  const query = useQuery(getAdReportQuery(api, adId, Number(period)));
  const report = query.data;
  const csvExport = useMutation({
    mutationFn: async (fileName: string) =>
      fileExporter.exportCsv({
        fileName,
        content: await fetchAdReportCsv(api, adId, Number(period)),
      }),
    onError: showError,
  });

  return (
    <Screen
      title={title}
      footer={
        <Button
          label="Export CSV"
          icon={Share}
          isDisabled={!report}
          isLoading={csvExport.isPending}
          onPress={() => report && csvExport.mutate(buildCsvFileName(report))}
        />
      }
    >
      <SegmentedControl
        label="Period"
        options={periodOptions}
        value={period}
        onChange={setPeriod}
      />
      <QueryState query={query}>
        {data => <ReportContent report={data} />}
      </QueryState>
    </Screen>
  );
}

interface ReportContentProps {
  report: Schemas['AdReport'];
}

function ReportContent({ report }: ReportContentProps) {
  const { total } = report;
  return (
    <>
      <ReportChart report={report} />
      <Row>
        <StatBox
          label="Drivers"
          value={formatAudienceCount(total.driverCount)}
        />
        <StatBox label="Banners" value={formatNumber(total.bannerCount)} />
        <StatBox label="Taps" value={formatNumber(total.tapCount)} />
      </Row>
      <Row>
        <StatBox label="Audio plays" value={formatNumber(total.audioCount)} />
        <StatBox label="Completed" value={formatNumber(total.completedCount)} />
        <StatBox
          label="Completion"
          value={formatShare(total.completedCount, total.audioCount)}
        />
      </Row>
      <DailyTable days={report.days} />
      <Row style={styles.note}>
        <Icon icon={ShieldCheck} size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.noteText}>
          A banner counts after a second on screen, and audio when it starts.
          Drivers are never named.
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  noteText: { flex: 1 },
});
