const en = {};

const id: typeof en = {};

export const admin = { en, id };
