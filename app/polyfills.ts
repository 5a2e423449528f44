// React Three Fiber's native build loads three's CommonJS entry, which calls `process.emitWarning` on
// import. React Native's `process` has no such function, so the app would crash at start.
process.emitWarning ??= () => {};

export {};
