// The title of a screen: large on a tab, otherwise centered beside a back button.
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** A large title has no back button. */
  isTitleLarge?: boolean;
  /** The small line over a large title. */
  overline?: string;
  headerRight?: ReactNode;
  /** Replaces the default of going back in the stack. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  isTitleLarge,
  overline,
  headerRight,
  onBack,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  if (isTitleLarge) {
    return (
      <Row style={styles.largeHeader}>
        <View style={styles.largeTitles}>
          {!!overline && (
            <Text variant="overline" color="textSecondary" numberOfLines={1}>
              {overline}
            </Text>
          )}
          <Text role="heading" variant="largeTitle">
            {title}
          </Text>
        </View>
        {headerRight}
      </Row>
    );
  }
  const sideStyle = [styles.side, !!headerRight && styles.wideSide];
  return (
    <Row gap={0} style={styles.header}>
      <View style={sideStyle}>
        {(onBack || navigation.canGoBack()) && (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant="plain"
            color="action"
            size={52}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {!!title && (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.rightSide]}>{headerRight}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  largeHeader: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  largeTitles: { flex: 1 },
  header: { minHeight: 52 },
  side: { flex: 1, minWidth: 52 },
  wideSide: { minWidth: 76 },
  rightSide: { alignItems: 'flex-end', paddingRight: spacing.xs },
  title: { flexShrink: 1 },
});
