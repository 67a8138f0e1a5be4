import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { postRequest, sampleRequest } from "./support/sampleRequest";
import { scratchDataDir, scratchFolder } from "./support/scratchFolder";
import { scratchServer } from "./support/scratchServer";
import { runCli } from "./support/serverProcess";

// These choose their own database, so the run on PostgreSQL would only repeat them.
describe.skipIf(process.env.TEST_DATABASE_URL)(
  "ebike-tracker on the embedded database",
  { timeout: 180_000 },
  () => {
    it("runs staff commands through the server that holds the database, and by itself afterwards", async () => {
      const env = { DATA_DIR: await scratchDataDir() };
      const server = await scratchServer(env);
      const request = sampleRequest();
      await postRequest(server.url, request);

      const listed = await runCli(["requests", "--demo"], env);
      expect(listed).toEqual({ exitCode: 0, stdout: expect.stringContaining(request.id), stderr: "" });

      const cwd = await scratchFolder();
      const importSales = () =>
        runCli(["catalogue", "import", "--demo", "--registrations", "sales.csv"], env, cwd);
      await writeFile(join(cwd, "sales.csv"), "serial,modelId,saleDate\nLW-1,tandem,2025-05-01\n");
      expect(await importSales()).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining("row 2: modelId"),
      });
      await writeFile(join(cwd, "sales.csv"), "serial,modelId,saleDate\nLW-1,city,2025-05-01\n");
      expect(await importSales()).toMatchObject({ exitCode: 0, stdout: "Imported registrations: 1\n" });
      expect((await fetch(`${server.url}/registrations/LW-1`)).status).toBe(200);

      expect(await server.stop()).toBe(0);
      const stderr = expect.stringContaining(`${join(env.DATA_DIR, "demo")}, where no server is running`);
      expect(await Promise.all([1, 2].map(() => runCli(["requests", "--demo"], env)))).toEqual([
        { ...listed, stderr },
        { ...listed, stderr },
      ]);
    });

    it("refuses a second server on the same data or the same port", async () => {
      const env = { DATA_DIR: await scratchDataDir(["demo", "live"]) };
      const { url } = await scratchServer(env);
      expect(await runCli(["serve", "--demo"], env)).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining("Another server is running"),
      });
      expect(await runCli(["serve"], { ...env, PORT: new URL(url).port })).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining("is in use"),
      });
      expect((await fetch(`${url}/health`)).status).toBe(200);
    });

    it("keeps the demo's data apart from real data in one DATA_DIR", async () => {
      const env = { DATA_DIR: await scratchDataDir(["demo", "live"]) };
      await (await scratchServer(env)).stop();
      const { url } = await scratchServer(env, []);
      expect(await (await fetch(`${url}/models`)).json()).toEqual([]);
      expect(await runCli(["requests"], env)).toEqual({
        exitCode: 0,
        stdout: "No service requests.\n",
        stderr: expect.stringContaining("Add --demo"),
      });
    });

    it("names each wrong setting, without showing a password", async () => {
      const { exitCode, stderr } = await runCli(["serve"], {
        PORT: "eighty",
        DATABASE_URL: "mysql://staff:secret@db.example.com/bikes",
        TRUSTED_PROXY: "true",
      });
      expect(exitCode).toBe(1);
      expect(stderr).toMatch(/PORT: .*\nDATABASE_URL: .*\nTRUSTED_PROXY: .*\n$/);
      expect(stderr).not.toContain("secret");
    });
  },
);
