import { useForm, useSelector } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { LinkNameField } from '@/components/links/LinkNameField';
import { WriteErrorMessage } from '@/components/links/WriteErrorMessage';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useSitePosition } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { type Landmark, nameSchema } from '@/lib/link/schema';
import type { SiteId } from '@/lib/link/sites';
import { formatDistanceAndAzimuth } from '@/lib/map/formatDistanceAndAzimuth';
import type { WriteError } from '@/lib/storage/writeResult';

import { useSetLandmark } from './useSetLandmark';

interface LandmarkSheetProps {
  siteId: SiteId;
  /** A new landmark has an empty name. */
  landmark: Landmark;
  onSaved?: () => void;
  onClose: () => void;
}

/** Asks for the name of a landmark, and saves it. */
export function LandmarkSheet({
  siteId,
  landmark,
  onSaved,
  onClose,
}: LandmarkSheetProps): ReactElement {
  const settings = useSettings();
  const sitePosition = useSitePosition(siteId);
  const setLandmark = useSetLandmark();
  const [writeError, setWriteError] = useState<WriteError | null>(null);

  const form = useForm({
    defaultValues: { name: landmark.name },
    onSubmit: async ({ value }) => {
      const result = await setLandmark(siteId, { ...landmark, name: value.name.trim() });
      if (!result.ok) {
        setWriteError(result.error);
        return;
      }
      onClose();
      onSaved?.();
    },
  });
  const { isDefaultValue, isSubmitting } = useSelector(form.store, (state) => state);
  const submitForm = (): void => void form.handleSubmit();

  return (
    <FormSheet
      title={`Landmark for Site ${siteId}`}
      hasUnsavedInput={!isDefaultValue}
      onClose={onClose}
    >
      {sitePosition && (
        <Text color="muted">
          {formatDistanceAndAzimuth(sitePosition, landmark, settings)} from Site {siteId}
        </Text>
      )}
      <form.Field name="name" validators={{ onChange: nameSchema }}>
        {(field) => (
          <LinkNameField
            autoFocus
            placeholder="Such as Church tower"
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChangeText={field.handleChange}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      {writeError && <WriteErrorMessage error={writeError} />}
      <Button label="Save landmark" isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </FormSheet>
  );
}
