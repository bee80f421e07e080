const en = {};

const id: typeof en = {};

export const imports = { en, id };
