// The second tap of a report: choosing a type sends it.
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useUser } from '../../context/AuthContext';
import { useSubmitReport } from '../../context/ReportContext';
import { MAX_NOTE_LENGTH } from '../../services/incidents';
import type { ReportCapture } from '../../services/ReportQueue';
import type { Schemas } from '../../services/schemas';
import { spacing, touchTarget } from '../../theme';
import { SuspendedNotice } from '../account/SuspendedNotice';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { ReportTypeGrid } from './ReportTypeGrid';

/** The fastest speed at which the note can be typed. */
export const MAX_TYPING_MPH = 5;
/** A shorter screen gets smaller tiles, so that all types show without scrolling. */
const MIN_FULL_SIZE_HEIGHT = 780;

interface ReportSheetProps {
  /** The sheet is open while there is one. */
  capture: ReportCapture | null;
  /** Names the captured position. */
  locationLabel?: string;
  isNoteAllowed: boolean;
  onClose: () => void;
}

export function ReportSheet({
  capture,
  locationLabel,
  isNoteAllowed,
  onClose,
}: ReportSheetProps) {
  const submitReport = useSubmitReport();
  const { suspended } = useUser();
  const isScreenShort = useSafeAreaFrame().height < MIN_FULL_SIZE_HEIGHT;
  const [note, setNote] = useState('');

  async function sendReport(type: Schemas['IncidentType']) {
    if (!capture) return;
    onClose();
    const shownNote = isNoteAllowed ? note.trim() : '';
    const { status } = await submitReport({
      ...capture,
      type,
      note: shownNote,
    });
    // After a refusal the note stays for the next attempt.
    if (status !== 'refused') setNote('');
  }

  return (
    <Sheet
      isOpen={capture !== null}
      onClose={onClose}
      title="What do you see?"
      subtitle={locationLabel ?? 'At your current location'}
      closeButtonSize={touchTarget.driving}
    >
      <SuspendedNotice />
      {!suspended && (
        <>
          {isNoteAllowed && (
            <TextField
              label="Add a note (optional)"
              isLabelHidden
              icon={MessageSquareText}
              value={note}
              onChangeText={setNote}
              maxLength={MAX_NOTE_LENGTH}
              returnKeyType="done"
              trailing={
                note !== '' && (
                  <Text variant="caption" color="textSecondary" isNumeric>
                    {MAX_NOTE_LENGTH - note.length}
                  </Text>
                )
              }
            />
          )}
          <ReportTypeGrid
            isCompact={isScreenShort}
            onSelect={type => void sendReport(type)}
          />
          {!isNoteAllowed && (
            <Row gap={spacing.xs} style={styles.lockedNote}>
              <Icon icon={Lock} size={14} color="textSecondary" />
              <Text variant="caption" color="textSecondary">
                Notes are off while you’re moving
              </Text>
            </Row>
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lockedNote: { justifyContent: 'center' },
});
