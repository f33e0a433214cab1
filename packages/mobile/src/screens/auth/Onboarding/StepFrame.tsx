// The frame of one onboarding step, with the progress through all of them.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError, Row, Screen } from '../../../components';
import { Introduction } from '../../../components/account/Introduction';
import { getErrorMessage } from '../../../services/apiError';
import { createStyles, radius, spacing } from '../../../theme';

interface StepPosition {
  stepIndex: number;
  stepCount: number;
  onBack: (() => void) | undefined;
}

export interface StepProps {
  frame: StepPosition;
  onNext: () => void;
}

interface StepFrameProps extends StepPosition {
  title: string;
  message: string;
  children: ReactNode;
  actions: ReactNode;
  /** The failure of the last action. */
  error?: Error | null;
}

export function StepFrame({
  stepIndex,
  stepCount,
  onBack,
  title,
  message,
  children,
  actions,
  error,
}: StepFrameProps) {
  const styles = useStyles();
  const progress = (
    <Row
      gap={spacing.xs}
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.progress}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.bar, index <= stepIndex && styles.reachedBar]}
        />
      ))}
    </Row>
  );
  return (
    <Screen
      onBack={onBack}
      headerRight={progress}
      footer={
        <>
          <FieldError message={error ? getErrorMessage(error) : undefined} />
          {actions}
        </>
      }
    >
      <Introduction title={title} message={message} />
      {children}
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  progress: { paddingRight: spacing.md },
  bar: {
    width: 22,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.actionMuted,
  },
  reachedBar: { backgroundColor: colors.action },
}));
