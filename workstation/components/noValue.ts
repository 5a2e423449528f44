/** Stands in for a figure or a name that does not exist. */
export const NO_VALUE = '–';
