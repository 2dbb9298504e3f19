import { createMemoryWidgetServices } from './memoryWidgetServices';
import type { LinkSource, WidgetServices } from '../../src/services/WidgetServices';

/** The path `/projects/<id>` of the preview corresponds to `benchnote://projects/<id>`. */
const URL_PREFIX = 'benchnote:/';

const linkSource: LinkSource = {
  consumePendingUrl() {
    const { pathname, search } = window.location;
    if (pathname === '/') return null;
    window.history.replaceState(null, '', `/${search}`);
    return URL_PREFIX + pathname;
  },
  onUrlReceived(listener) {
    window.addEventListener('popstate', listener);
    return () => window.removeEventListener('popstate', listener);
  },
};

/** Delivers a `benchnote://` URL to the running preview. */
export function openBrowserLink(url: string): void {
  window.history.replaceState(null, '', url.slice(URL_PREFIX.length) + window.location.search);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

export function createBrowserWidgetServices(): WidgetServices {
  return { ...createMemoryWidgetServices(), linkSource };
}
