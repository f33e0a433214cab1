// Asks whether the user shares their speed. Neither answer is preselected.
import { Button } from '../../../components';
import { SharingFacts } from '../../../components/account/SharingFacts';
import { useUpdateUser } from '../../../hooks/useUpdateUser';
import { StepFrame, type StepProps } from './StepFrame';

export function SharingStep({ frame, onNext }: StepProps) {
  const update = useUpdateUser();
  const getAnswerProps = (sharingEnabled: boolean) => ({
    isDisabled: update.isPending,
    isLoading:
      update.isPending && update.variables.sharingEnabled === sharingEnabled,
    onPress: () => update.mutate({ sharingEnabled }, { onSuccess: onNext }),
  });
  return (
    <StepFrame
      {...frame}
      title={'Help the drivers behind\u00A0you'}
      message="Covey’s live traffic comes from people on your roads. You get every alert either way, and can change this in Settings."
      error={update.error}
      actions={
        <>
          <Button label="Share my speed" {...getAnswerProps(true)} />
          <Button
            label="Don’t share"
            variant="plain"
            size="compact"
            {...getAnswerProps(false)}
          />
        </>
      }
    >
      <SharingFacts />
    </StepFrame>
  );
}
