// The first sign-in: sharing, the location permission, then home and work.
import { useState } from 'react';

import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { LocationStep } from './LocationStep';
import { PlacesStep } from './PlacesStep';
import { SharingStep } from './SharingStep';

const steps = [SharingStep, LocationStep, PlacesStep];

export function OnboardingScreen() {
  const [stepIndex, setStepIndex] = useState(0);
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(goBack);

  const Step = steps[stepIndex] ?? PlacesStep;
  return (
    <Step
      frame={{ stepIndex, stepCount: steps.length, onBack: goBack }}
      onNext={() => setStepIndex(stepIndex + 1)}
    />
  );
}
