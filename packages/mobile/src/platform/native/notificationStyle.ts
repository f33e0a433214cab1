// What the app's Android notifications have in common.

import type { NotificationAndroid } from '@notifee/react-native';
import { lightColors } from '../../theme/colors';

export const ANDROID_NOTIFICATION_STYLE: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: lightColors.brand,
  // The default action opens the app.
  pressAction: { id: 'default' },
};
