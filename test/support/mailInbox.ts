import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface MailInbox {
  port: number;
  /** Waits for the next unread code that was sent to `email`, and takes the newest. */
  readCode(email: string): Promise<string>;
  /** While set, the inbox refuses every recipient. */
  setRefusing(isRefusing: boolean): void;
  close(): Promise<void>;
}

function extractCode(message: string): string {
  const body = message.slice(message.indexOf('\r\n\r\n'));
  const decodedBody = body.replaceAll('=\r\n', '').replace(/=[0-9A-F]{2}/g, ' ');
  return /\d{6}/.exec(decodedBody)?.[0] ?? '';
}

/** Starts a real SMTP server on a free loopback port. */
export async function startMailInbox(): Promise<MailInbox> {
  const unreadCodes = new Map<string, string>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  let isRefusing = false;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, callback) =>
      callback(isRefusing ? new Error('Mailbox unavailable') : undefined),
    onData: (stream, session, callback) => {
      text(stream).then((message) => {
        for (const { address } of session.envelope.rcptTo) {
          unreadCodes.set(address, extractCode(message));
          arrivals.emit(address);
        }
        callback();
      }, callback);
    },
  });
  // A test that kills the API server resets its SMTP connections.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.server.address() as AddressInfo).port,
    async readCode(email) {
      const address = email.toLowerCase();
      if (!unreadCodes.has(address)) {
        await once(arrivals, address);
      }
      const code = unreadCodes.get(address) ?? '';
      unreadCodes.delete(address);
      return code;
    },
    setRefusing(value) {
      isRefusing = value;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
