// The question under the top card, if there is one. Route advice goes first.
import { useUser } from '../../../context/AuthContext';
import { selectAdvice } from '../../../drive/selectors';
import type { DriveState } from '../../../drive/types';
import { useDriveSelector } from '../../../hooks/useDriveSelector';
import { AdviceCard } from './AdviceCard';
import { StillThereCard } from './StillThereCard';

const selectPassPrompt = (state: DriveState) => state.passPrompt;

export function DrivePrompt() {
  const advice = useDriveSelector(selectAdvice);
  const passPrompt = useDriveSelector(selectPassPrompt);
  const canVote = !useUser().suspended;
  if (advice) return <AdviceCard advice={advice} />;
  if (!passPrompt || !canVote) return null;
  return <StillThereCard key={passPrompt.incident.id} prompt={passPrompt} />;
}
