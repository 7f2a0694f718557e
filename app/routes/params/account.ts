export type AccountParams = {
  SyncState: undefined;
};
