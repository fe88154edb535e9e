import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import isolationHeaders from './isolationHeaders.json';

interface StaticServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Whether to send the headers that enable wasm threads. */
  crossOriginIsolated?: boolean;
}

/** Serves a web build on the loopback interface. */
export async function startStaticServer(
  directory: string,
  { port = 0, crossOriginIsolated = true }: StaticServerOptions = {},
) {
  const serveFile = sirv(directory, { single: true, etag: true, dev: true });
  const server = createServer((request, response) => {
    if (crossOriginIsolated) response.setHeaders(new Map(Object.entries(isolationHeaders)));
    serveFile(request, response);
  });
  await once(server.listen(port, 'localhost'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
