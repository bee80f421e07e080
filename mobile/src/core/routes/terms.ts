export type TermRoutes = {
  Terms: undefined;
  TermForm: { termId?: string };
};
