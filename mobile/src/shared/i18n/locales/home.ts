const en = {};

const id: typeof en = {};

export const home = { en, id };
