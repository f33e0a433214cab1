// A report's votes and flags, and its reporter's history.
import { View } from 'react-native';

import {
  Badge,
  Card,
  IncidentIcon,
  ListRow,
  Row,
  SectionLabel,
  StatBox,
  Text,
} from '../../../components';
import { formatNumber, joinDetails } from '../../../helpers/format';
import { INCIDENT_LABELS } from '../../../helpers/incidentLabels';
import { formatDay } from '../../../helpers/time';
import { useNow } from '../../../hooks/useNow';
import type { Schemas } from '../../../services/schemas';
import { createStyles, radius } from '../../../theme';
import { CaseSummary } from './CaseSummary';
import { countFlags, FLAG_REASON_LABELS } from './labels';
import { ReporterCard } from './ReporterCard';

interface CaseEvidenceProps {
  detail: Schemas['ModerationCaseDetail'];
}

export function CaseEvidence({ detail }: CaseEvidenceProps) {
  const styles = useStyles();
  const nowMs = useNow();
  const { incident, flags, reporter } = detail.case;
  const flagCount = countFlags(detail.case);
  return (
    <>
      <CaseSummary item={detail.case} />
      <Row>
        <StatBox value={formatNumber(incident.confirms)} label="Still there" />
        <StatBox value={formatNumber(incident.dismisses)} label="Gone" />
        <StatBox value={formatNumber(flagCount)} label="Flags" />
      </Row>

      {flagCount > 0 && <SectionLabel>Flagged as</SectionLabel>}
      {flags.map(({ reason, count }) => (
        <Row
          key={reason}
          accessible
          aria-label={`${FLAG_REASON_LABELS[reason]}: ${count}`}
        >
          <Text style={styles.reason}>{FLAG_REASON_LABELS[reason]}</Text>
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${(100 * count) / flagCount}%` }]}
            />
          </View>
          <Text variant="bodyStrong" isNumeric>
            {count}
          </Text>
        </Row>
      ))}

      <SectionLabel>Reporter</SectionLabel>
      {reporter ? (
        <ReporterCard reporter={reporter} />
      ) : (
        <Text color="textSecondary">
          {incident.source === 'public'
            ? 'This is an official report.'
            : 'The reporter deleted their account.'}
        </Text>
      )}

      {detail.otherReports.length > 0 && (
        <>
          <SectionLabel>Their other reports</SectionLabel>
          <Card isList>
            {detail.otherReports.map(report => (
              <ListRow
                key={report.id}
                leading={<IncidentIcon type={report.type} size={34} />}
                title={INCIDENT_LABELS[report.type]}
                subtitle={joinDetails(
                  formatDay(report.createdAt, nowMs),
                  `${report.confirms} confirmed`,
                  report.note && `“${report.note}”`
                )}
                trailing={
                  report.isRemoved && <Badge label="Removed" tone="danger" />
                }
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  reason: { width: '32%' },
  track: {
    flex: 1,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  bar: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
}));
