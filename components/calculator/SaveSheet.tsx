import { useForm, useSelector } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';

import { useSaveDraft } from '@/components/draft/useSaveDraft';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { NameField } from '@/components/ui/NameField';
import { WriteErrorMessage } from '@/components/ui/WriteErrorMessage';
import { useDraft } from '@/context/draft';
import { useLinkStore } from '@/context/links';
import { useAccount } from '@/context/session';
import { type LinkPlan, nameSchema } from '@/lib/link/schema';
import { findOverwriteTarget, suggestName } from '@/lib/savedLinks/saveDraft';
import type { WriteError } from '@/lib/storage/writeResult';

import { NameInUseNotice } from './NameInUseNotice';

interface SaveSheetProps {
  plan: LinkPlan;
  onClose: () => void;
}

interface SaveChoicesProps {
  isOpenLink: boolean;
  onOverwrite: () => void;
  onCreate: () => void;
}

/** The first button never replaces a link that the user did not open. */
function SaveChoices({ isOpenLink, onOverwrite, onCreate }: SaveChoicesProps): ReactElement {
  return isOpenLink ? (
    <>
      <Button label="Overwrite" onPress={onOverwrite} />
      <Button variant="secondary" label="Save as new" onPress={onCreate} />
    </>
  ) : (
    <>
      <Button label="Save as new" onPress={onCreate} />
      <Button variant="danger" label="Overwrite" onPress={onOverwrite} />
    </>
  );
}

export function SaveSheet({ plan, onClose }: SaveSheetProps): ReactElement {
  const saveDraft = useSaveDraft();
  const draftName = useDraft((draft) => draft.name);
  const openLinkId = useDraft((draft) => draft.baseline?.id ?? null);
  const userId = useAccount()?.userId ?? null;
  // A snapshot: a save in progress would otherwise find the link that it has just created.
  const [links] = useState(useLinkStore().getLinks);
  const [writeError, setWriteError] = useState<WriteError | null>(null);

  const form = useForm({
    defaultValues: { name: suggestName(draftName, plan) },
    onSubmitMeta: { targetId: null as string | null },
    onSubmit: async ({ value, meta }) => {
      const result = await saveDraft(value.name, meta.targetId);
      if (result.ok) onClose();
      else setWriteError(result.error);
    },
  });
  const { values, isDefaultValue, isSubmitting } = useSelector(form.store, (state) => state);
  const existingLink = findOverwriteTarget(links, values.name, { openLinkId, userId });
  const isOpenLink = existingLink?.id === openLinkId;

  function submitForm(targetId: string | null): void {
    if (!form.state.isSubmitting) void form.handleSubmit({ targetId });
  }

  return (
    <FormSheet title="Save link" hasUnsavedInput={!isDefaultValue} onClose={onClose}>
      <form.Field name="name" validators={{ onChange: nameSchema }}>
        {(field) => (
          <NameField
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            autoFocus={field.state.value === ''}
            onChangeText={field.handleChange}
            onSubmitEditing={existingLink ? undefined : () => submitForm(null)}
          />
        )}
      </form.Field>
      {existingLink && <NameInUseNotice link={existingLink} isOpenLink={isOpenLink} />}
      {writeError && <WriteErrorMessage error={writeError} />}
      {existingLink ? (
        <SaveChoices
          isOpenLink={isOpenLink}
          onOverwrite={() => submitForm(existingLink.id)}
          onCreate={() => submitForm(null)}
        />
      ) : (
        <Button label="Save link" isLoading={isSubmitting} onPress={() => submitForm(null)} />
      )}
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </FormSheet>
  );
}
