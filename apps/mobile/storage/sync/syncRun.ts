import { pageSchema, pushReplySchema, type Changes, type Stamp } from "@ebike/core/schemas/sync";
import { PUSH_BYTES } from "@ebike/core/sync/limits";
import { PUSH_PATHS } from "@ebike/core/sync/recordTypes";
import type { AxiosInstance, AxiosRequestConfig } from "axios";
import { eq, sql } from "drizzle-orm";
import { refusalOf } from "@/utils/httpClient";
import type { SignIn } from "../account/session";
import type { Db, Store, Tx } from "../store";
import { activeAccount, uncheckedBikes } from "../tables/account";
import { applyChanges, hasChanges, releaseParked } from "./incoming";
import { acknowledge, filledOutboxes, nextBatch, startAfresh, type Outbox } from "./outgoing";

// Half the server's limit, as a character can take several bytes.
const BATCH_CHARACTERS = PUSH_BYTES / 2;
// Finding each refused record takes several calls, so a run that meets many leaves the rest to the next.
const REFUSALS_PER_RUN = 20;

function blamesContent(error: unknown): boolean {
  const refusal = refusalOf(error);
  return refusal?.code === "invalidInput" || refusal?.status === 413;
}

/** One exchange with the server: it pulls what is new, then pushes what is unsent. */
export class SyncRun {
  private hasReceived = false;
  private refusals = 0;

  constructor(
    private readonly store: Store,
    private readonly http: AxiosInstance,
    private readonly signIn: SignIn,
    /** The versions that the server will not take. They are skipped, and newly found ones are added. */
    private readonly refused: Stamp[],
  ) {}

  async complete(): Promise<void> {
    try {
      await this.pull();
      await this.push();
      await this.write(({ db, now }) => db.update(activeAccount).set({ syncedAt: now }));
    } finally {
      // Screens and reminders are told once, so that they do not follow half of a bike's history.
      if (this.hasReceived) await this.store.write(async () => undefined);
    }
  }

  /** Names its own token: by now the client's may be another account's. */
  private async call(config: AxiosRequestConfig): Promise<unknown> {
    return (await this.http.request({ ...config, headers: { Authorization: this.signIn.header } })).data;
  }

  private async readCursor(db: Db): Promise<number> {
    const [account] = await db.select().from(activeAccount).where(eq(activeAccount.signInId, this.signIn.id));
    if (account === undefined) throw new Error("The rider signed out during the sync");
    return account.cursor;
  }

  private write(work: (tx: Tx) => Promise<unknown>): Promise<void> {
    return this.store.writeQuietly(async (tx) => {
      await this.readCursor(tx.db);
      if (await releaseParked(tx, this.signIn.userId)) this.hasReceived = true;
      await work(tx);
    });
  }

  private async receive(tx: Tx, changes: Changes): Promise<void> {
    this.hasReceived ||= hasChanges(changes);
    await applyChanges(tx, this.signIn.userId, changes);
  }

  private async pull(): Promise<void> {
    const { userId } = this.signIn;
    try {
      while (await this.pullPage());
    } catch (error) {
      if (refusalOf(error)?.code !== "cursorAhead") throw error;
      await this.write((tx) => startAfresh(tx, userId));
      while (await this.pullPage());
    }
  }

  /** Resolves to whether there is more. */
  private async pullPage(): Promise<boolean> {
    const after = await this.store.read((db) => this.readCursor(db));
    const page = pageSchema.parse(await this.call({ url: "/sync", params: { after } }));
    await this.write(async (tx) => {
      await this.receive(tx, page);
      await tx.db.update(activeAccount).set({ cursor: page.cursor });
      const isOwn = sql`bikeId in (select id from bikes where ownerId = ${this.signIn.userId})`;
      if (!page.hasMore) await tx.db.delete(uncheckedBikes).where(isOwn);
    });
    return page.hasMore;
  }

  private async push(): Promise<void> {
    const { userId } = this.signIn;
    for (const outbox of await this.store.read((db) => filledOutboxes(db, userId))) {
      const next = (): Promise<Stamp[]> =>
        this.store.read((db) => nextBatch(db, userId, outbox, this.refused));
      for (let batch = await next(); batch.length > 0; batch = await next())
        await this.pushBatch(outbox, batch);
    }
  }

  /** Halves a batch that is too large or is refused, until only the records at fault are left. */
  private async pushBatch(outbox: Outbox, batch: Stamp[]): Promise<void> {
    const isWorthSending = batch.length === 1 || JSON.stringify(batch).length <= BATCH_CHARACTERS;
    if (isWorthSending && (await this.wasAccepted(outbox, batch))) return;
    if (batch.length > 1) {
      await this.pushBatch(outbox, batch.slice(0, batch.length >> 1));
      await this.pushBatch(outbox, batch.slice(batch.length >> 1));
      return;
    }
    this.refused.push(...batch);
    if (++this.refusals >= REFUSALS_PER_RUN) throw new Error("The server is refusing many records");
  }

  private async wasAccepted(outbox: Outbox, batch: Stamp[]): Promise<boolean> {
    let answer: unknown;
    try {
      answer = await this.call({
        method: "PUT",
        url: PUSH_PATHS[outbox.type],
        data: { [outbox.list]: batch },
      });
    } catch (error) {
      if (blamesContent(error)) return false;
      throw error;
    }
    const reply = pushReplySchema.parse(answer);
    await this.write(async (tx) => {
      await acknowledge(tx, this.signIn.userId, outbox, batch);
      await this.receive(tx, reply);
      // If no other device wrote in between, this one need not pull back what it has just sent.
      await tx.db
        .update(activeAccount)
        .set({ cursor: reply.cursor })
        .where(eq(activeAccount.cursor, reply.cursorBefore));
    });
    return true;
  }
}
