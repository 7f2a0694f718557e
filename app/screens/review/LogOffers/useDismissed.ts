import { useDeviceStorage, useDeviceValue } from '@hooks/useDeviceStorage';

const DISMISSED = 'review.dismissed';
const MOST_REMEMBERED = 50;

/** The keys of the offers dismissed on this device, and how to add one. */
export const useDismissed = (): [readonly string[], (key: string) => void] => {
  const storage = useDeviceStorage();
  const dismissed = useDeviceValue<string[]>(DISMISSED) ?? [];
  return [
    dismissed,
    key => {
      storage.set(DISMISSED, [...dismissed, key].slice(-MOST_REMEMBERED));
    },
  ];
};
