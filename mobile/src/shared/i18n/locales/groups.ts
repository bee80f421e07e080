const en = {};

const id: typeof en = {};

export const groups = { en, id };
