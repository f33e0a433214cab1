// Remove and Keep, side by side.
import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import type { useDecision } from './useModerationActions';

interface DecisionButtonsProps {
  getButtonProps: ReturnType<typeof useDecision>;
  isCompact?: boolean;
}

export function DecisionButtons({
  getButtonProps,
  isCompact,
}: DecisionButtonsProps) {
  const size = isCompact ? 'compact' : 'regular';
  return (
    <Row>
      <Button
        label="Remove"
        icon={Trash2}
        variant="danger"
        size={size}
        style={styles.button}
        {...getButtonProps('remove')}
      />
      <Button
        label="Keep"
        icon={Check}
        variant={isCompact ? 'tinted' : 'primary'}
        size={size}
        style={styles.button}
        {...getButtonProps('keep')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
