const en = {};

const id: typeof en = {};

export const pendingWrites = { en, id };
