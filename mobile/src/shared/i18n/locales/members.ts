const en = {};

const id: typeof en = {};

export const members = { en, id };
