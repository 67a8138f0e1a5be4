import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { DEFAULT_BODY_BYTES, MAX_NESTING } from "../src/http/jsonBody";
import { sampleRequest } from "./support/sampleRequest";
import { scratchFolder } from "./support/scratchFolder";
import { startTestServer, type TestServer } from "./support/testServer";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const post = (payload: string, type = "application/json") =>
  server.app.inject({ method: "POST", url: "/service-requests", payload, headers: { "content-type": type } });

describe("refusals", () => {
  const nested = (levels: number) => "[".repeat(levels) + "]".repeat(levels);

  it.each([
    [400, "malformed", '{"id":', undefined],
    [400, "malformed", '{"__proto__":{}}', undefined],
    [400, "invalidInput", "", undefined],
    [400, "invalidInput", nested(MAX_NESTING), undefined],
    [400, "tooDeep", nested(MAX_NESTING + 1), undefined],
    [413, "tooLarge", " ".repeat(DEFAULT_BODY_BYTES + 1), undefined],
    [415, "notJson", "{}", "text/plain"],
  ])("are %i %s (%#)", async (status, code, payload, type) => {
    const reply = await post(payload, type);
    expect([reply.statusCode, reply.json()]).toEqual([status, { code, message: expect.any(String) }]);
  });

  it("do not mistake brackets in a rider's text for nesting", async () => {
    const request = sampleRequest({ contactName: `\\"${"[".repeat(30)}` });
    expect((await post(JSON.stringify(request))).statusCode).toBe(201);
  });

  it.each([
    ["/nowhere", 404, "notFound"],
    ["/", 404, "notFound"],
    ["/registrations/%E0%A4%A", 400, "malformed"],
  ])("keep their shape for GET %s", async (url, status, code) => {
    const reply = await server.app.inject(url);
    expect([reply.statusCode, reply.json().code]).toEqual([status, code]);
  });
});

describe("the log", () => {
  it("says where a request failed, without what the rider sent", async () => {
    const broken = await startTestServer();
    onTestFinished(broken.close);
    await broken.db.execute(sql`alter table service_requests alter contact_email type uuid using null`);
    await broken.db.execute(sql`drop table registrations`);

    const headers = { authorization: "Bearer private-token" };
    const replies = [
      await broken.app.inject({
        method: "POST",
        url: "/service-requests",
        payload: sampleRequest(),
        headers,
      }),
      await broken.app.inject("/registrations/DEMO-0003"),
    ];
    expect(replies.map((reply) => reply.json().code)).toEqual(["internal", "internal"]);
    expect(broken.logs.map((line) => JSON.parse(line))).toMatchObject([
      { route: "POST /service-requests", err: { message: "22P02" } },
      { route: "GET /registrations/:serial", err: { message: "42P01" } },
    ]);
    expect([...broken.logs, ...replies.map(({ body }) => body)].join()).not.toMatch(
      /Test Rider|rider@|555 0101|DEMO-|private-token/,
    );
  });
});

describe("the OpenAPI document", () => {
  it("describes every route that the server has", async () => {
    const added: string[] = [];
    const noteRoutes = (message: unknown) =>
      (message as { fastify: FastifyInstance }).fastify.addHook("onRoute", ({ method, url }) => {
        if (method !== "HEAD")
          added.push(`${String(method).toLowerCase()} ${url.replace(/:(\w+)/g, "{$1}")}`);
      });
    subscribe("fastify.initialization", noteRoutes);
    const { app, close } = await startTestServer({ db: server.db });
    unsubscribe("fastify.initialization", noteRoutes);
    onTestFinished(close);

    type Paths = Record<string, Record<string, { summary?: string }>>;
    const { paths } = (await app.inject("/openapi.json")).json<{ paths: Paths }>();
    const described = Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).flatMap(([method, { summary }]) => (summary ? `${method} ${path}` : [])),
    );
    expect(added).toContain("put /sync/bikes");
    expect(described.sort()).toEqual(added.sort());
  });

  it("carries the schemas' rules", async () => {
    const { paths } = (await server.app.inject("/openapi.json")).json();
    const { requestBody, responses } = paths["/service-requests"].post;
    expect(requestBody.content["application/json"].schema.properties.contactName).toMatchObject({
      minLength: 1,
      maxLength: 80,
    });
    expect(Object.keys(responses)).toEqual(["200", "201", "default"]);
    expect(paths["/registrations/{serial}"].get.parameters).toMatchObject([{ in: "path", name: "serial" }]);
  });
});

describe("the web build", () => {
  const SCRIPT = `index-${"0f".repeat(16)}.js`;

  async function withWebBuild() {
    const root = await scratchFolder();
    // Installed packages often lie under a dot folder, such as ~/.npm.
    const webFolder = join(root, ".web");
    await mkdir(webFolder);
    await writeFile(join(root, "private.txt"), "private");
    await writeFile(join(webFolder, "index.html"), "<title>App</title>");
    await writeFile(join(webFolder, SCRIPT), "start()");
    await writeFile(join(webFolder, `${SCRIPT}.br`), brotliCompressSync("start()"));
    const { app, close } = await startTestServer({ db: server.db, webFolder });
    onTestFinished(close);
    return app;
  }

  it("opens at /, checked afresh each time, even with the offline switch on", async () => {
    const app = await withWebBuild();
    await app.inject({ method: "PUT", url: "/demo/switches", payload: { offline: true } });
    const page = await app.inject({ url: "/", headers: { "accept-encoding": "gzip, br" } });
    expect(page.body).toBe("<title>App</title>");
    expect(page.headers).toMatchObject({
      "cache-control": "no-cache",
      "x-content-type-options": "nosniff",
      "content-security-policy": expect.stringContaining("default-src 'self'"),
    });
    const again = await app.inject({ url: "/", headers: { "if-none-match": page.headers.etag } });
    expect([again.statusCode, again.headers["cache-control"]]).toEqual([304, "no-cache"]);
  });

  it("sends a hashed file compressed to those who accept it, to be kept for good", async () => {
    const app = await withWebBuild();
    const reply = await app.inject({ url: `/${SCRIPT}`, headers: { "accept-encoding": "gzip, br" } });
    expect(String(brotliDecompressSync(reply.rawPayload))).toBe("start()");
    expect(reply.headers).toMatchObject({
      "cache-control": expect.stringContaining("immutable"),
      "content-type": expect.stringContaining("javascript"),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect((await app.inject(`/${SCRIPT}`)).body).toBe("start()");
  });

  it.each(["/..%2fprivate.txt", "/%00", "/missing.js", "/index.html/", `/${"x".repeat(5_000)}`])(
    "refuses a path outside it (%#)",
    async (url) => {
      expect(String((await (await withWebBuild()).inject(url)).statusCode)).toMatch(/^4/);
    },
  );
});
