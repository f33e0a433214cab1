// Ends the drive. Android's back button always asks first; End asks while moving.
import { useConfirm } from '../../../context/ConfirmContext';
import { useDriveSession } from '../../../context/DriveContext';
import { isNearDestination } from '../../../drive/arrival';
import { DRIVING_ABOVE_MPH } from '../../../drive/motion';

export function useEndDrive() {
  const drive = useDriveSession();
  const confirm = useConfirm();

  function confirmEndDrive() {
    void confirm({
      title: 'End this drive?',
      message: 'Covey will stop warning you about the road ahead.',
      confirmLabel: 'End drive',
      cancelLabel: 'Keep driving',
      isDestructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) drive.end();
    });
  }

  /** A moving driver can have hit the button by accident. */
  function endDrive() {
    const state = drive.getState();
    const isMoving = (state?.motion.speedMph ?? 0) > DRIVING_ABOVE_MPH;
    if (state && isMoving && !isNearDestination(state)) confirmEndDrive();
    else drive.end();
  }

  return { endDrive, confirmEndDrive };
}
