import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";

const runningServers: Server[] = [];

/** Starts an HTTP server on a free loopback port and returns its URL. */
export async function startServer(handleRequest: RequestListener) {
  const server = createServer((request, response) => {
    // Unlike a phone's XMLHttpRequest, the one in jsdom enforces CORS.
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Headers", "Content-Type");
    if (request.method === "OPTIONS") response.end();
    else handleRequest(request, response);
  });
  runningServers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");

  const address = server.address();
  if (address === null || typeof address === "string") throw new Error("server has no TCP port");
  return `http://127.0.0.1:${address.port}/`;
}

export async function stopServers() {
  for (const server of runningServers.splice(0)) {
    server.close();
    server.closeAllConnections();
    await once(server, "close");
  }
}
