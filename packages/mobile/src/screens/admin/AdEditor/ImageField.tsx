// Picks the ad's picture and uploads it at once, so that a refusal shows here.
import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, FieldError, Row } from '../../../components';
import { AdArtwork } from '../../../components/ads/AdArtwork';
import { useApi } from '../../../context/AuthContext';
import { usePlatform } from '../../../context/PlatformContext';
import { uploadAdImage } from '../../../services/adAdmin';
import { getErrorMessage } from '../../../services/apiError';
import { spacing } from '../../../theme';
import type { AdFormValues } from './adForm';

export const IMAGE_UPLOAD_KEY = ['adImageUpload'];

export function ImageField() {
  const api = useApi();
  const { imagePicker } = usePlatform();
  const { field, fieldState } = useController<AdFormValues, 'imageUrl'>({
    name: 'imageUrl',
  });
  const upload = useMutation({
    mutationKey: IMAGE_UPLOAD_KEY,
    mutationFn: async () => {
      const image = await imagePicker.pickImage();
      if (image) field.onChange(await uploadAdImage(api, image.base64));
    },
  });
  return (
    <>
      <Row gap={spacing.md}>
        <AdArtwork imageUrl={field.value} />
        <Button
          label={field.value ? 'Change picture' : 'Add a picture'}
          icon={field.value ? undefined : ImagePlus}
          size="compact"
          variant="secondary"
          isLoading={upload.isPending}
          onPress={() => upload.mutate()}
          style={styles.button}
        />
        {!!field.value && (
          <Button
            label="Remove picture"
            icon={Trash}
            isIconOnly
            size="compact"
            variant="secondary"
            onPress={() => field.onChange('')}
          />
        )}
      </Row>
      <FieldError
        message={
          upload.isError
            ? getErrorMessage(upload.error)
            : fieldState.error?.message
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
