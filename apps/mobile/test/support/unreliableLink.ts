import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";

export interface UnreliableLink {
  url: string;
  fault: "offline" | "replyLost" | "serverError" | "signInPage" | null;
  /** How many calls have reached the server. */
  passed: number;
  close: () => void;
}

/** A loopback relay in front of a test server, which fails as a phone's connection does. */
export async function startUnreliableLink(serverUrl: string): Promise<UnreliableLink> {
  const relay = createServer((call, reply) => {
    if (link.fault === "offline") return reply.destroy();
    if (link.fault === "serverError") return reply.writeHead(500).end();
    if (link.fault === "signInPage") return reply.end("<h1>Sign in to the Wi-Fi</h1>");
    link.passed += 1;
    const onward = request(serverUrl + call.url, { method: call.method, headers: call.headers }, (answer) => {
      if (link.fault === "replyLost") answer.resume().on("end", () => reply.destroy());
      else answer.pipe(reply.writeHead(answer.statusCode ?? 500, answer.headers));
    });
    return call.pipe(onward);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const link: UnreliableLink = {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    fault: null,
    passed: 0,
    close: () => relay.close().closeAllConnections(),
  };
  return link;
}
