export const pages = [];

export const text = {};
