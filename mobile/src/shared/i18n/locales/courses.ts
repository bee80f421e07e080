const en = {};

const id: typeof en = {};

export const courses = { en, id };
