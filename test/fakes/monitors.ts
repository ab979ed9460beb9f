import { createEmitter } from '@/test/fakes/emitter';

/** `setOnline` emits the event only: whether requests succeed is a setting of the fake API. */
export function createFakeNetwork() {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setOnline: emit };
}

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setForeground: emit };
}
