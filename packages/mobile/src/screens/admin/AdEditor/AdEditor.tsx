// The ad form: where, when, what, how often, and what it has achieved so far.
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  type FieldErrors,
  FormProvider,
  useController,
  useForm,
  useWatch,
} from 'react-hook-form';

import { Button, Screen, SectionLabel } from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { useConfirm } from '../../../context/ConfirmContext';
import { usePlatform } from '../../../context/PlatformContext';
import { useToast } from '../../../context/ToastContext';
import { setServerErrors } from '../../../helpers/formErrors';
import { formatDate } from '../../../helpers/time';
import { useStackNavigation } from '../../../navigation/stack';
import { type Ad, cacheAd, saveAd } from '../../../services/adAdmin';
import { ApiError, getErrorMessage } from '../../../services/apiError';
import { AdTargetPicker } from '../AdTargetPicker/AdTargetPicker';
import {
  adFormSchema,
  type AdFormValues,
  buildAdInput,
  buildFormValues,
} from './adForm';
import { ContentSection } from './ContentSection';
import { IMAGE_UPLOAD_KEY } from './ImageField';
import { LimitsSection } from './LimitsSection';
import { ManageSection } from './ManageSection';
import { PreviewSection } from './PreviewSection';
import { ResultsCard } from './ResultsCard';
import { ScheduleCard } from './ScheduleCard';
import { ScheduleSummary } from './ScheduleSummary';
import { TargetCard } from './TargetCard';

interface AdEditorProps {
  /** Absent for a new ad. */
  ad?: Ad;
}

function describePublication({ title, status, startsAt }: Ad): string {
  if (status === 'scheduled') return `${title} starts ${formatDate(startsAt)}.`;
  return `${title} ${status === 'live' ? 'is live' : 'has already ended'}.`;
}

export function AdEditor({ ad }: AdEditorProps) {
  const api = useApi();
  const { clock } = usePlatform();
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isPickingTargets, setIsPickingTargets] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const [defaultValues] = useState(() => buildFormValues(ad, clock.now()));
  const form = useForm<AdFormValues>({
    resolver: zodResolver(adFormSchema),
    defaultValues,
  });
  const { control, formState } = form;
  const { isDirty, isSubmitting } = formState;
  const targets = useController({ control, name: 'targets' });
  const title = useWatch({ control, name: 'title' });
  const isUploading = useIsMutating({ mutationKey: IMAGE_UPLOAD_KEY }) > 0;

  usePreventRemove(!isFinished && (isDirty || isPickingTargets), ({ data }) => {
    if (isPickingTargets) return setIsPickingTargets(false);
    void confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  // Leaving waits for the render in which it is no longer prevented.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function saveValues(values: AdFormValues) {
    try {
      const savedAd = await saveAd(api, buildAdInput(values, ad), ad?.id);
      cacheAd(queryClient, api, savedAd);
      showToast(
        ad ? `${savedAd.title} saved.` : describePublication(savedAd),
        'success'
      );
      setIsFinished(true);
    } catch (error) {
      setServerErrors(form, error);
      const [fieldMessage] =
        error instanceof ApiError ? Object.values(error.fieldErrors) : [];
      showToast(fieldMessage ?? getErrorMessage(error), 'error');
    }
  }

  // The invalid field can be scrolled out of sight.
  function announceFirstError(errors: FieldErrors<AdFormValues>) {
    const [firstError] = Object.values(errors);
    if (firstError?.message) showToast(firstError.message, 'error');
  }

  const submitProps = {
    isDisabled: isUploading,
    isLoading: isSubmitting,
    onPress: () => void form.handleSubmit(saveValues, announceFirstError)(),
  };

  if (isPickingTargets) {
    return (
      <AdTargetPicker
        targets={targets.field.value}
        onChange={targets.field.onChange}
        onDone={() => setIsPickingTargets(false)}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <Screen
        title={title.trim() || (ad ? 'Edit ad' : 'New ad')}
        headerRight={
          ad && <Button label="Save" variant="plain" {...submitProps} />
        }
        footer={
          !ad && (
            <>
              <ScheduleSummary />
              <Button label="Publish ad" {...submitProps} />
            </>
          )
        }
      >
        <TargetCard
          targets={targets.field.value}
          error={targets.fieldState.error?.message}
          onChange={targets.field.onChange}
          onPick={() => setIsPickingTargets(true)}
        />
        {ad ? (
          <>
            <ScheduleCard isInitiallyExpanded={false} />
            <PreviewSection />
            <ResultsCard ad={ad} />
            <ContentSection />
          </>
        ) : (
          <>
            <ContentSection />
            <PreviewSection />
            <SectionLabel>Schedule</SectionLabel>
            <ScheduleCard isInitiallyExpanded />
          </>
        )}
        <LimitsSection />
        {ad && <ManageSection ad={ad} onDeleted={() => setIsFinished(true)} />}
      </Screen>
    </FormProvider>
  );
}
