import { clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import isolationHeaders from '../scripts/isolationHeaders.json';
import { CONTENT_SECURITY_POLICY } from './contentSecurityPolicy';

declare const PRECACHE_ENTRIES: PrecacheEntry[];

// A plain static server sends neither: workers take their policy from their own response, and
// wasm threads need cross-origin isolation.
const SECURITY_HEADERS = {
  ...isolationHeaders,
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
};

addPlugins([
  {
    async handlerWillRespond({ request, response }) {
      // A copied response would lose the browser's compiled-code cache.
      if (request.destination === 'script') return response;
      const securedResponse = new Response(response.body, response);
      Object.entries(SECURITY_HEADERS).forEach(([name, value]) =>
        securedResponse.headers.set(name, value),
      );
      return securedResponse;
    },
  },
]);
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
clientsClaim();
