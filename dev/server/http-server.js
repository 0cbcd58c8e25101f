import { once } from "node:events";
import http from "node:http";

export const LOOPBACK_HOST = "127.0.0.1";

/** Serves the request `handler` and returns { url, port, close }. Port 0 picks a free port. */
export async function startHttpServer(handler, { host = LOOPBACK_HOST, port = 0 } = {}) {
  const server = http.createServer(handler).listen(port, host);
  await once(server, "listening");
  const boundPort = server.address().port;
  return {
    url: `http://${host}:${boundPort}`,
    port: boundPort,
    close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      return closed;
    }
  };
}
