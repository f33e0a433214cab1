// The large Report button. It never moves.
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';

import { Icon, Text, Touchable } from '../../../components';
import { useDriveSession } from '../../../context/DriveContext';
import { selectCarPosition } from '../../../drive/selectors';
import { createStyles, shadow, touchTarget } from '../../../theme';

export function ReportButton() {
  const styles = useStyles();
  const drive = useDriveSession();

  function captureReport() {
    const state = drive.getState();
    if (!state) return;
    drive.dispatch({
      type: 'reportCaptured',
      point: selectCarPosition(state).point,
    });
  }

  return (
    <Touchable
      aria-label="Report"
      style={styles.button}
      onPress={captureReport}
    >
      <Icon
        icon={MessageSquarePlus}
        size={34}
        strokeWidth={2.2}
        color="black"
      />
      <Text variant="headline" color="black" allowFontScaling={false}>
        Report
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: touchTarget.report,
    height: touchTarget.report,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 26,
    backgroundColor: colors.reportButton,
    boxShadow: shadow.floating,
  },
}));
