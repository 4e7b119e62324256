export const overdrafts = {};
