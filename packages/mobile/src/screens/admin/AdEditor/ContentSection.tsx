// What the ad says and shows.
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, FormTextField, SectionLabel } from '../../../components';
import { spacing } from '../../../theme';
import { type AdFormValues, MAX_AUDIO_LENGTH } from './adForm';
import { ImageField } from './ImageField';

export function ContentSection() {
  const { control } = useFormContext<AdFormValues>();
  const scriptLength = useWatch({ control, name: 'audioText' }).trim().length;
  return (
    <>
      <SectionLabel>Content</SectionLabel>
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="title"
          label="Business name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="offerText"
          label="Offer"
          hint="One short line for the banner."
        />
        <FormTextField
          control={control}
          name="audioText"
          label="Audio script"
          multiline
          numberOfLines={5}
          hint={
            scriptLength === 0
              ? 'Read aloud after “Sponsored.” Leave it empty for a banner only.'
              : `${scriptLength} of ${MAX_AUDIO_LENGTH} characters`
          }
        />
        <FormTextField
          control={control}
          name="linkUrl"
          label="Website (optional)"
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ImageField />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
