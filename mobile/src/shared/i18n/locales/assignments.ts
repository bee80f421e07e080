const en = {};

const id: typeof en = {};

export const assignments = { en, id };
