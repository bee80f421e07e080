const en = {};

const id: typeof en = {};

export const notifications = { en, id };
