// React Three Fiber's native build loads three's CommonJS entry, which calls `process.emitWarning` on
// import. React Native's `process` has no such function, so the app would crash at start.
process.emitWarning ??= () => {};

// three's renderer constructs a `FinalizationRegistry`, which Hermes lacks. The specification allows one that
// never calls back, and three also releases its entries on `dispose`.
globalThis.FinalizationRegistry ??= class {
  register(): void {}

  unregister(): boolean {
    return false;
  }
} as unknown as FinalizationRegistryConstructor;

// partysocket constructs a `MessageEvent` for every message, and React Native has no such global.
globalThis.MessageEvent ??= class extends Event {
  readonly data: unknown;

  constructor(type: string, init?: MessageEventInit) {
    super(type);
    this.data = init?.data;
  }
} as unknown as typeof MessageEvent;

export {};
