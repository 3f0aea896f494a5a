export const farms = {};
