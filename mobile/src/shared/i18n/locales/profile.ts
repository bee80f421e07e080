const en = {};

const id: typeof en = {};

export const profile = { en, id };
