export const watermarks = {};
