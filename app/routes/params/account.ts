export type AccountParams = {
  SyncState: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};
