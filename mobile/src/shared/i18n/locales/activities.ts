const en = {};

const id: typeof en = {};

export const activities = { en, id };
