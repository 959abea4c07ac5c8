export const lodging = {};
