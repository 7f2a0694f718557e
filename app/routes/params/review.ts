export type ReviewParams = {
  Analyse: undefined;
};
