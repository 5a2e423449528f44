import type { ClientMessage, ServerMessage } from '@/types/realtime';

export const FAKE_HEARTBEAT_INTERVAL_MS = 10_000;

/** The client's end of a connection, with the members of `WebSocket` that partysocket uses. */
class FakeSocket extends EventTarget {
  readyState = 0;
  readonly sentMessages: ClientMessage[] = [];

  constructor(
    readonly url: string,
    private readonly emitter: FakeRealtimeEmitter,
  ) {
    super();
    emitter.sockets.push(this);
    setTimeout(() => (emitter.isReachable ? this.open() : this.drop(1006)), 0);
  }

  send(text: string): void {
    const message: ClientMessage = JSON.parse(text);
    this.sentMessages.push(message);
    if (message.type === 'auth') this.authenticate(message.token);
    if (message.type === 'auth:pairing') this.authenticate(message.pairingToken);
  }

  close(): void {
    this.readyState = 3;
  }

  receive(message: ServerMessage): void {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
  }

  drop(code: number): void {
    this.close();
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }

  private open(): void {
    if (this.readyState !== 0) return;
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
  }

  private authenticate(token: string): void {
    setTimeout(() => {
      if (this.emitter.refusedTokens.has(token)) this.drop(4401);
      else this.receive({ type: 'ready', heartbeatIntervalMs: FAKE_HEARTBEAT_INTERVAL_MS });
    }, 0);
  }
}

/** Plays the server's side of `/realtime`. Pass its `WebSocket` to a `RealtimeClient`. */
export class FakeRealtimeEmitter {
  /** Every connection attempt, oldest first. */
  readonly sockets: FakeSocket[] = [];
  readonly refusedTokens = new Set<string>();
  readonly WebSocket: new (url: string) => FakeSocket;
  isReachable = true;

  constructor() {
    const connect = (url: string): ConstructorParameters<typeof FakeSocket> => [url, this];
    this.WebSocket = class extends FakeSocket {
      constructor(url: string) {
        super(...connect(url));
      }
    };
  }

  get openSockets(): FakeSocket[] {
    return this.sockets.filter(({ readyState }) => readyState === 1);
  }

  /** What the client has sent on its latest connection. */
  get sentMessages(): ClientMessage[] {
    return this.sockets.at(-1)?.sentMessages ?? [];
  }

  emit(message: ServerMessage): void {
    this.openSockets.forEach((socket) => socket.receive(message));
  }

  disconnect(code = 1006): void {
    this.openSockets.forEach((socket) => socket.drop(code));
  }
}
