import { existsSync } from "node:fs";
import type { Database, OpenDatabase } from "../database/database";
import { embeddedFolder, openDatabase } from "../database/open";
import type { Purpose } from "../demo/purpose";
import { readSettings } from "../settings";
import type { Desk } from "./desk";

/** The desk of a command that runs in its own process. */
export class TerminalDesk implements Desk {
  purpose: Purpose = "live";
  readonly clock = Date.now;
  readonly cwd = process.cwd();
  readonly print = (text: string): void => void process.stdout.write(text);
  readonly remark = (text: string): void => void process.stderr.write(text);
  private opened?: OpenDatabase;

  readonly database = async (): Promise<Database> => (this.opened ??= await this.open()).db;

  async close(): Promise<void> {
    await this.opened?.close();
  }

  private async open(): Promise<OpenDatabase> {
    const settings = readSettings(process.env);
    if (this.purpose === "live" && !settings.DATABASE_URL && existsSync(embeddedFolder(settings, "demo"))) {
      this.remark("Working on the real data. Add --demo for the demo's, which `npm start` serves.\n");
    }
    const opened = await openDatabase(settings, this.purpose);
    // An empty list from the wrong folder's database looks just like a day without requests.
    if (opened.hold) {
      const folder = embeddedFolder(settings, this.purpose);
      this.remark(`Using ${folder}, where no server is running. DATA_DIR or DATABASE_URL names another.\n`);
    }
    return opened;
  }
}
