import ReconnectingWebSocket from 'partysocket/ws';

import type { TokenSource } from '@/app/services/api/client';
import { hasErrorKind } from '@/app/services/api/errors';
import type { ClientMessage, ConnectionStatus, ServerMessage, StreamOptions } from '@/types/realtime';
import type { Unsubscribe } from '@/types/spatialSession';

import { ChannelRegistry, type ChannelSubscription } from './ChannelRegistry';

export type Credentials =
  { kind: 'account'; tokens: TokenSource } | { kind: 'pairing'; pairingToken: string; displayName: string };

export interface RealtimeOptions {
  /** The server's HTTP or HTTPS address. */
  serverUrl: string;
  deviceId: string;
  credentials: Credentials;
  /** Defaults to the platform's constructor. */
  WebSocket?: unknown;
}

const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_HEARTBEAT_INTERVAL_MS = 10_000;
const MAX_MISSED_HEARTBEATS = 3;

/**
 * One socket to `/realtime` (docs/realtime.md). With an account it is open while any channel is
 * joined; with a pairing token, from construction. Either way `close` ends it.
 */
export class RealtimeClient {
  private readonly channels = new ChannelRegistry();
  private readonly messageListeners = new Set<(message: ServerMessage) => void>();
  private readonly statusListeners = new Set<(status: ConnectionStatus) => void>();
  private socket: ReconnectingWebSocket | null = null;
  private status: ConnectionStatus = 'idle';
  private heartbeatIntervalMs = INITIAL_HEARTBEAT_INTERVAL_MS;
  private heartbeatTimeout: ReturnType<typeof setTimeout> | undefined;
  private lastMessageAtMs = 0;
  private isTokenRefused = false;

  constructor(private readonly options: RealtimeOptions) {
    if (options.credentials.kind === 'pairing') this.openSocket('connecting');
  }

  readonly getStatus = (): ConnectionStatus => this.status;

  /** On `connected` the channels have been joined again, so a listener may send to them. */
  readonly subscribeToStatus = (listener: (status: ConnectionStatus) => void): Unsubscribe => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  subscribe(listener: (message: ServerMessage) => void): Unsubscribe {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  /** Every call makes the server send a snapshot and repeat the live runs. */
  joinRoom(roomId: string, options: StreamOptions = {}): Unsubscribe {
    return this.joinChannel({ ...options, kind: 'room', channelId: roomId });
  }

  joinWorkstation(workstationId: string): Unsubscribe {
    return this.joinChannel({ kind: 'workstation', channelId: workstationId });
  }

  /** Returns false, and drops `message`, unless the status is `connected`. */
  send(message: ClientMessage): boolean {
    return this.status === 'connected' && this.transmit(message);
  }

  /** Replaces the socket without waiting for a timeout or the backoff: the network has changed. */
  reconnect(): void {
    if (this.socket) this.openSocket('reconnecting');
  }

  /** Reconnects if a heartbeat is overdue. Timers stop while an app is suspended, so call it on resuming. */
  verifyConnection(): void {
    const isOverdue = Date.now() - this.lastMessageAtMs > 1.5 * this.heartbeatIntervalMs;
    if (this.status === 'reconnecting' || (this.status === 'connected' && isOverdue)) this.reconnect();
  }

  close(): void {
    this.closeSocket();
    this.setStatus('idle');
  }

  private joinChannel(subscription: ChannelSubscription): Unsubscribe {
    const { channelId } = subscription;
    this.channels.add(subscription);
    if (this.status === 'idle') this.openSocket('connecting');
    this.send(this.channels.createMessage(channelId));
    return () => {
      const previousMessage = this.channels.createMessage(channelId);
      this.channels.remove(subscription);
      const message = this.channels.createMessage(channelId);
      if (this.channels.isEmpty) this.close();
      else if (JSON.stringify(message) !== JSON.stringify(previousMessage)) this.send(message);
    };
  }

  private openSocket(status: ConnectionStatus): void {
    this.closeSocket();
    let authMessage: ClientMessage;
    // A rejection here, as when a token cannot be renewed offline, counts as a failed attempt.
    const prepareAttempt = async (): Promise<string> => {
      try {
        authMessage = await this.createAuthMessage();
      } catch (error) {
        if (this.socket === socket) this.handleTokenFailure(error);
        throw error;
      }
      return `${this.options.serverUrl.replace(/^http/, 'ws')}/realtime`;
    };
    const socket = new ReconnectingWebSocket(prepareAttempt, null, {
      WebSocket: this.options.WebSocket,
      maxEnqueuedMessages: 0,
      connectionTimeout: 10_000,
      // The jitter spreads a class's phones after a server restart.
      minReconnectionDelay: 500 + 1000 * Math.random(),
      reconnectionDelayGrowFactor: 1.5,
    });
    socket.onopen = () => {
      this.restartHeartbeatTimeout();
      this.transmit(authMessage);
    };
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
    this.setStatus(status);
  }

  private closeSocket(): void {
    clearTimeout(this.heartbeatTimeout);
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private async createAuthMessage(): Promise<ClientMessage> {
    const { credentials, deviceId } = this.options;
    if (credentials.kind === 'pairing') {
      const { pairingToken, displayName } = credentials;
      return { type: 'auth:pairing', pairingToken, displayName, deviceId };
    }
    const { tokens } = credentials;
    const token = await (this.isTokenRefused ? tokens.renewAccessToken() : tokens.getAccessToken());
    return { type: 'auth', token, deviceId };
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'ready') this.handleReady(message.heartbeatIntervalMs);
    if (message.type === 'ping') this.transmit({ type: 'pong' });
    this.restartHeartbeatTimeout();
    this.messageListeners.forEach((listener) => listener(message));
  }

  private handleReady(heartbeatIntervalMs: number): void {
    this.heartbeatIntervalMs = heartbeatIntervalMs;
    this.isTokenRefused = false;
    for (const channelId of this.channels.listChannelIds()) {
      this.transmit(this.channels.createMessage(channelId));
    }
    this.setStatus('connected');
  }

  private handleClose(code: number): void {
    clearTimeout(this.heartbeatTimeout);
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      if (this.isTokenRefused || this.options.credentials.kind === 'pairing')
        return this.stopAsUnauthorized();
      this.isTokenRefused = true;
    }
    this.setStatus('reconnecting');
  }

  private handleTokenFailure(error: unknown): void {
    if (hasErrorKind(error, 'unauthorized', 'signedOut')) this.stopAsUnauthorized();
    else this.setStatus('reconnecting');
  }

  private stopAsUnauthorized(): void {
    this.closeSocket();
    this.setStatus('unauthorized');
  }

  private restartHeartbeatTimeout(): void {
    this.lastMessageAtMs = Date.now();
    clearTimeout(this.heartbeatTimeout);
    this.heartbeatTimeout = setTimeout(
      () => this.reconnect(),
      MAX_MISSED_HEARTBEATS * this.heartbeatIntervalMs,
    );
  }

  private transmit(message: ClientMessage): boolean {
    return this.socket?.send(JSON.stringify(message)) ?? false;
  }

  private setStatus(status: ConnectionStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.statusListeners.forEach((listener) => listener(status));
  }
}
