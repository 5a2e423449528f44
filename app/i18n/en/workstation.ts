export const workstation = {};
