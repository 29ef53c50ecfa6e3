import type { Delivery } from "./topics";

export interface Subscriber {
  sendText(text: string): void;
}

/** This process's subscribers, by topic. */
export class Subscriptions<T extends Subscriber> {
  private readonly subscribersByTopic = new Map<string, Set<T>>();

  add(topic: string, subscriber: T): void {
    const subscribers = this.subscribersByTopic.get(topic) ?? new Set();
    this.subscribersByTopic.set(topic, subscribers.add(subscriber));
  }

  delete(topic: string, subscriber: T): void {
    const subscribers = this.subscribersByTopic.get(topic);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByTopic.delete(topic);
  }

  listSubscribers(topic: string): T[] {
    return [...(this.subscribersByTopic.get(topic) ?? [])];
  }

  deliverEvent({ topics, event }: Delivery): void {
    for (const topic of topics) {
      const subscribers = this.subscribersByTopic.get(topic);
      if (!subscribers) continue;
      const text = JSON.stringify({ ...event, topic });
      for (const subscriber of subscribers) subscriber.sendText(text);
    }
  }
}
