/** Calls the listener whenever the device joins a network, until the result is called. */
export type OnReconnect = (listener: () => void) => () => void;
