const en = {};

const id: typeof en = {};

export const enrollments = { en, id };
