import { Share } from 'react-native';

export interface ShareService {
  /** Opens the share sheet. Android does not report a cancellation, so neither does this. */
  shareText: (text: string) => Promise<void>;
}

export const deviceShare: ShareService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
