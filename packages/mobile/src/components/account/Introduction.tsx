// The large heading and the sentence that open a sign-up or onboarding page.
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { preventOrphan } from '../lineBreaks';
import { Text } from '../Text';

interface IntroductionProps {
  title: string;
  message: string;
}

export function Introduction({ title, message }: IntroductionProps) {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant={isNarrow ? 'mediumTitle' : 'largeTitle'}>
        {title}
      </Text>
      <Text color="textSecondary">{preventOrphan(message)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginBottom: spacing.sm },
});
