import { useForm, useSelector } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { useLinkStore } from '@/context/links';
import { type Link, nameSchema } from '@/lib/link/schema';
import { findLinkByName } from '@/lib/links/saveDraft';
import type { WriteError } from '@/lib/storage/writeResult';

import { LinkNameField } from './LinkNameField';
import { WriteErrorMessage } from './WriteErrorMessage';

interface RenameSheetProps {
  link: Link;
  onClose: () => void;
}

export function RenameSheet({ link, onClose }: RenameSheetProps): ReactElement {
  const store = useLinkStore();
  const [writeError, setWriteError] = useState<WriteError | null>(null);
  const freeNameSchema = nameSchema.refine((name) => {
    const namedLink = findLinkByName(store.getLinks(), name, link.id);
    return namedLink === null || namedLink.id === link.id;
  }, 'Another link has this name');

  const form = useForm({
    defaultValues: { name: link.name },
    onSubmit: async ({ value }) => {
      const name = value.name.trim();
      const result = await store.updateLink(link.id, (storedLink) => ({ ...storedLink, name }));
      if (result.ok) onClose();
      else setWriteError(result.error);
    },
  });
  const { isDefaultValue, isSubmitting } = useSelector(form.store, (state) => state);
  const submitForm = (): void => void form.handleSubmit();

  return (
    <FormSheet title="Rename link" hasUnsavedInput={!isDefaultValue} onClose={onClose}>
      <form.Field name="name" validators={{ onChange: freeNameSchema }}>
        {(field) => (
          <LinkNameField
            autoFocus
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChangeText={field.handleChange}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      {writeError && <WriteErrorMessage error={writeError} />}
      <Button label="Rename" isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </FormSheet>
  );
}
