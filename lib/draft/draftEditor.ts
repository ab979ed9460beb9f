import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftPlan } from '@/lib/link/draftPlan';
import type { FieldPath } from '@/lib/link/fieldPaths';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { loadPersistedStore, type PersistedStore } from '@/lib/storage/persistedStore';

import { type Draft, draftSchema, EMPTY_DRAFT } from './draft';

/** The state of the draft's fields, which is not persisted. */
export interface FormState {
  /** Changes when another link is opened. As a React key, it resets what belonged to the last. */
  draftKey: number;
  /** Empty required fields show an error only after a save was refused. */
  isSaveRefused: boolean;
  fieldToFocus: FieldPath | null;
}

export interface DraftActions {
  getDraft: () => Draft;
  getDraftKey: () => number;
  /** Opens another link, without asking about unsaved input. */
  replaceDraft: (draft: Draft) => void;
  updateDraft: (update: (draft: Draft) => Draft) => void;
  updatePlan: (update: (plan: DraftPlan) => DraftPlan) => void;
  revealInvalidField: (fieldPath: FieldPath) => void;
  clearFieldToFocus: () => void;
}

export interface DraftEditor {
  draftStore: PersistedStore<Draft>;
  formStore: StoreApi<FormState>;
  actions: DraftActions;
}

function createFormState(draftKey: number): FormState {
  return { draftKey, isSaveRefused: false, fieldToFocus: null };
}

export async function loadDraftEditor(storage: KeyValueStorage): Promise<DraftEditor> {
  const draftStore = await loadPersistedStore({
    storage,
    key: 'draft',
    schema: draftSchema,
    defaultValue: EMPTY_DRAFT,
  });
  const formStore = createStore(() => createFormState(0));

  function updateDraft(update: (draft: Draft) => Draft): void {
    draftStore.setState(({ value }) => ({ value: update(value) }));
  }

  const actions: DraftActions = {
    getDraft: () => draftStore.getState().value,
    getDraftKey: () => formStore.getState().draftKey,
    replaceDraft: (draft) => {
      draftStore.setState({ value: draft });
      formStore.setState(({ draftKey }) => createFormState(draftKey + 1));
    },
    updateDraft,
    updatePlan: (update) => updateDraft((draft) => ({ ...draft, plan: update(draft.plan) })),
    revealInvalidField: (fieldToFocus) => formStore.setState({ isSaveRefused: true, fieldToFocus }),
    clearFieldToFocus: () => formStore.setState({ fieldToFocus: null }),
  };
  return { draftStore, formStore, actions };
}
