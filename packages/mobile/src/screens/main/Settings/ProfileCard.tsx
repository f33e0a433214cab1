// Who is signed in. Opens the form for the first name.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';

import { Card, Icon, Row, Text } from '../../../components';
import { useUser } from '../../../context/AuthContext';
import { useStackNavigation } from '../../../navigation/stack';
import { createStyles, radius, spacing } from '../../../theme';

export function ProfileCard() {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { displayName, email } = useUser();
  const [initial] = displayName.toUpperCase();
  const title = displayName || 'Add your first name';
  return (
    <Card
      accessibilityLabel={`Profile: ${title}, ${email}`}
      onPress={() => navigation.navigate('Profile')}
    >
      <Row gap={spacing.md}>
        <View style={styles.avatar}>
          {initial ? (
            <Text variant="title" color="onBrand" allowFontScaling={false}>
              {initial}
            </Text>
          ) : (
            <Icon icon={User} size={24} color="onBrand" />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  texts: { flex: 1 },
}));
