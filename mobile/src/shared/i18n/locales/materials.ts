const en = {};

const id: typeof en = {};

export const materials = { en, id };
