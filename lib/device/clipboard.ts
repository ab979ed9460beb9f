import { getStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  /** Resolves to '' when the clipboard holds no text, or the user refuses iOS's paste prompt. */
  readText: () => Promise<string>;
}

export const deviceClipboard: ClipboardService = {
  readText: () => getStringAsync(),
};
