const en = {};

const id: typeof en = {};

export const discussions = { en, id };
