// "Still there" and "Gone". The user's current vote is the filled one.
import Check from 'lucide-react-native/icons/check';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { StyleSheet } from 'react-native';

import { Button, Row, Text } from '../../../components';
import type { Schemas } from '../../../services/schemas';

type Vote = Schemas['Vote'];

const CHOICES = [
  { vote: 'still', label: 'Still there', icon: ThumbsUp },
  { vote: 'gone', label: 'Gone', icon: Check },
] as const;

interface VoteButtonsProps {
  currentVote: Vote | undefined;
  pendingVote: Vote | undefined;
  onVote: (vote: Vote) => void;
}

export function VoteButtons({
  currentVote,
  pendingVote,
  onVote,
}: VoteButtonsProps) {
  return (
    <>
      {currentVote && (
        <Text variant="caption" color="textSecondary" align="center">
          You said it’s {currentVote === 'still' ? 'still there' : 'gone'}.
          Thanks.
        </Text>
      )}
      <Row>
        {CHOICES.map(({ vote, ...buttonProps }) => (
          <Button
            key={vote}
            {...buttonProps}
            variant={
              vote === (currentVote ?? 'still') ? 'primary' : 'secondary'
            }
            isLoading={vote === pendingVote}
            style={styles.button}
            onPress={() => onVote(vote)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
