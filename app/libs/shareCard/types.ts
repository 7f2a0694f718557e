import type { View } from 'react-native';

/** Renders a view as a PNG named `name`, and hands it to the user. Cancelling is no failure. */
export type ShareCard = (view: View, name: string) => Promise<void>;
