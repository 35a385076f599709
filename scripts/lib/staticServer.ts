import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

interface StaticServer {
  address: string;
  stop(): void;
}

/** Serves a folder to this computer only. Port 0 takes any free one. */
export async function serveFolder(folder: string, port = 0): Promise<StaticServer> {
  const server = createServer(sirv(folder, { dev: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
