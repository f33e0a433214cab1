// Asks, silently and for a few seconds, about the incident just passed.
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { View } from 'react-native';

import { Button, IncidentIcon, Row, Text } from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { useDriveSession } from '../../../context/DriveContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useErrorToast } from '../../../context/ToastContext';
import type { PassPrompt } from '../../../drive/types';
import { joinDetails } from '../../../helpers/format';
import { getIncidentLabel } from '../../../helpers/incidentLabels';
import { voteOnIncident } from '../../../services/incidents';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { DRIVE_FONT_SCALE, useCardStyles } from './cardStyles';

interface StillThereCardProps {
  prompt: PassPrompt;
}

export function StillThereCard({ prompt }: StillThereCardProps) {
  const { incident, canConfirm } = prompt;
  const cardStyles = useCardStyles();
  const api = useApi();
  const drive = useDriveSession();
  const { haptics } = usePlatform();
  const showError = useErrorToast();
  const { mutate: sendVote } = useMutation({
    mutationFn: (vote: Schemas['Vote']) =>
      voteOnIncident(api, incident.id, vote),
    onMutate: () => {
      haptics.trigger('success');
      drive.dispatch({ type: 'dismissPassPrompt' });
    },
    onError: showError,
  });

  return (
    <View style={cardStyles.promptCard}>
      <Row gap={spacing.md}>
        <IncidentIcon
          type={incident.type}
          isClosure={incident.isClosure}
          size={44}
        />
        <View style={cardStyles.fill}>
          <Text variant="title" maxFontSizeMultiplier={DRIVE_FONT_SCALE}>
            Still there?
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={DRIVE_FONT_SCALE}>
            {joinDetails(getIncidentLabel(incident), 'just passed')}
          </Text>
        </View>
      </Row>
      <Row>
        {canConfirm && (
          <Button
            label="Still there"
            icon={ThumbsUp}
            size="driving"
            style={cardStyles.fill}
            onPress={() => sendVote('still')}
          />
        )}
        <Button
          label="Gone"
          icon={Check}
          variant="secondary"
          size="driving"
          style={cardStyles.fill}
          onPress={() => sendVote('gone')}
        />
      </Row>
    </View>
  );
}
