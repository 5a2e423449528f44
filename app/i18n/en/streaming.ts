export const streaming = {};
