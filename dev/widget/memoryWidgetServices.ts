import type { LinkSource, WidgetPublisher } from '../../src/services/WidgetServices';

function createMemoryPublisher() {
  const publishedJsons: string[] = [];
  const publisher: WidgetPublisher = {
    readSnapshot: async () => publishedJsons.at(-1) ?? null,
    publishSnapshot: async (snapshotJson) => void publishedJsons.push(snapshotJson),
  };
  return { ...publisher, publishedJsons };
}

function createMemoryLinkSource() {
  const listeners = new Set<() => void>();
  let pendingUrl: string | null = null;

  const linkSource: LinkSource = {
    consumePendingUrl() {
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },
    onUrlReceived(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  /** Delivers `url` as the system does. Before the app is launched, it is the link of a cold start. */
  function receiveUrl(url: string): void {
    pendingUrl = url;
    listeners.forEach((listener) => listener());
  }

  return { ...linkSource, receiveUrl };
}

export function createMemoryWidgetServices() {
  return { widgetPublisher: createMemoryPublisher(), linkSource: createMemoryLinkSource() };
}
