import type { ChangeEvents, ChangeTopic } from '../types/services';

export function createChangeEvents(): ChangeEvents {
  const subscriptions = new Set<{ topics: readonly ChangeTopic[]; listener: () => void }>();
  return {
    subscribe(topics, listener) {
      const subscription = { topics, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit(...changedTopics) {
      for (const { topics, listener } of [...subscriptions]) {
        if (topics.some((topic) => changedTopics.includes(topic))) listener();
      }
    },
  };
}
