import Share from 'react-native-share';

import { shareCard } from '.';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (_, { format, result }) => `${result} of ${format}`,
}));

it('hands the captured image to the share sheet, where cancelling is no failure', async () => {
  await shareCard({}, 'review-2026');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['data-uri of png'],
      filenames: ['review-2026.png'],
      failOnCancel: false,
    }),
  );
});
