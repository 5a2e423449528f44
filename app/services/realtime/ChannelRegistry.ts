import type { ClientMessage, StreamOptions } from '@/types/realtime';

export interface ChannelSubscription extends StreamOptions {
  kind: 'room' | 'workstation';
  channelId: string;
}

/** Merges any number of subscribers to a channel into the one subscription that the server holds. */
export class ChannelRegistry {
  private readonly subscriptions = new Set<ChannelSubscription>();

  get isEmpty(): boolean {
    return this.subscriptions.size === 0;
  }

  add(subscription: ChannelSubscription): void {
    this.subscriptions.add(subscription);
  }

  remove(subscription: ChannelSubscription): void {
    this.subscriptions.delete(subscription);
  }

  listChannelIds(): string[] {
    return [...new Set([...this.subscriptions].map(({ channelId }) => channelId))];
  }

  /** The message that gives the server the current subscription of `channelId`. */
  createMessage(channelId: string): ClientMessage {
    const subscriptions = [...this.subscriptions].filter((entry) => entry.channelId === channelId);
    if (subscriptions.length === 0) return { type: 'room:leave', channelId };
    if (subscriptions[0].kind === 'workstation') return { type: 'workstation:join', channelId };
    return {
      type: 'room:join',
      channelId,
      receivesPoses: subscriptions.some(({ receivesPoses }) => receivesPoses),
      receivesFrames: subscriptions.some(({ receivesFrames }) => receivesFrames),
    };
  }
}
