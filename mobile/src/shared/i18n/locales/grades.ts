const en = {};

const id: typeof en = {};

export const grades = { en, id };
