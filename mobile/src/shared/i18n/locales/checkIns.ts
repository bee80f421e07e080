const en = {};

const id: typeof en = {};

export const checkIns = { en, id };
