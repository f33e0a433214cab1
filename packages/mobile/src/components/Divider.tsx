// A hairline between the rows of a card.
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../theme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = createStyles(colors => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
