import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftPlan } from '@/lib/link/draftPlan';
import { swapSites } from '@/lib/link/editPlan';
import type { FieldPath } from '@/lib/link/fieldPaths';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { loadPersistedStore, type PersistedStore } from '@/lib/storage/persistedStore';

import { type Draft, draftSchema, EMPTY_DRAFT } from './draft';
import { updateFieldDataAfterMove } from './savedFieldData';

/** The state of the draft's fields, which is not persisted. */
export interface FormState {
  /**
   * Changes when another link is opened or the sites are swapped. It invalidates whatever referred
   * to the previous site A or B: field state, a pending GPS fix, an Undo.
   */
  draftKey: number;
  /** Empty required fields show an error only after a save was refused. */
  isSaveRejected: boolean;
  fieldToFocus: FieldPath | null;
}

export interface DraftActions {
  getDraft: () => Draft;
  getDraftKey: () => number;
  /** Opens another link, without asking about unsaved input. */
  replaceDraft: (draft: Draft) => void;
  updateDraft: (update: (draft: Draft) => Draft) => void;
  updatePlan: (update: (plan: DraftPlan) => DraftPlan) => void;
  swapSites: () => void;
  revealInvalidField: (fieldPath: FieldPath) => void;
  clearFieldToFocus: () => void;
}

export interface DraftEditor {
  draftStore: PersistedStore<Draft>;
  formStore: StoreApi<FormState>;
  actions: DraftActions;
}

function createFormState(draftKey: number): FormState {
  return { draftKey, isSaveRejected: false, fieldToFocus: null };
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

  // An update that changes nothing keeps the draft's identity, and so causes no write.
  function updatePlan(update: (plan: DraftPlan) => DraftPlan): void {
    updateDraft((draft) => {
      const plan = update(draft.plan);
      if (plan === draft.plan) return draft;
      return { ...draft, plan: updateFieldDataAfterMove(plan, draft.plan, draft.baseline) };
    });
  }

  function resetFormState(): void {
    formStore.setState(({ draftKey }) => createFormState(draftKey + 1));
  }

  const actions: DraftActions = {
    getDraft: () => draftStore.getState().value,
    getDraftKey: () => formStore.getState().draftKey,
    replaceDraft: (draft) => {
      draftStore.setState({ value: draft });
      resetFormState();
    },
    updateDraft,
    updatePlan,
    swapSites: () => {
      updatePlan(swapSites);
      resetFormState();
    },
    revealInvalidField: (fieldToFocus) =>
      formStore.setState({ isSaveRejected: true, fieldToFocus }),
    clearFieldToFocus: () => formStore.setState({ fieldToFocus: null }),
  };
  return { draftStore, formStore, actions };
}
