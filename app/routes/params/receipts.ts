export type ReceiptsParams = {
  Paywall: undefined;
  Export: undefined;
};
