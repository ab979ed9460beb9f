import { Share } from 'react-native';

import { deviceShare } from './share';

test('shares text as the message, the only field that both platforms send', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceShare.shareText('Site A: 10.77652, 106.70098');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Site A: 10.77652, 106.70098' });
});
