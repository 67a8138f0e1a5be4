import type { RecordSet } from "@ebike/core/schemas/sync";
import { RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import { issueToken } from "@ebike/server/accounts/tokens";
import { addRider, type TestRider } from "@ebike/server/test/support/testRider";
import { startTestServer } from "@ebike/server/test/support/testServer";
import { getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { mergeGuestData } from "@/storage/account/ownership";
import { openSession } from "@/storage/account/session";
import { selectRecordSet } from "@/storage/sync/bulk";
import { readSyncProgress } from "@/storage/sync/progress";
import { createSyncer } from "@/storage/sync/syncer";
import { createHttpClient } from "@/utils/httpClient";
import { atHour, openTestPhone, TODAY } from "./testPhone";

/** Stands between a phone and the server. `send` passes the call on. */
export type Wire = (
  send: () => Promise<AxiosResponse>,
  call: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export const SOUND: Wire = (send) => send();
export const OFFLINE: Wire = () => Promise.reject(new Error("offline"));
export const REPLY_LOST: Wire = (send, call) => send().then(() => OFFLINE(send, call));

const sendOverHttp = getAdapter("http");

/** The five lists only, each in one order, for comparing. */
export function inIdOrder(set: RecordSet): RecordSet {
  const lists = RECORD_TYPES.map((type) => [type, set[type].toSorted((a, b) => (a.id < b.id ? -1 : 1))]);
  return Object.fromEntries(lists);
}

/** A phone that runs the app's own storage, session and HTTP client. */
export async function openSyncingPhone(serverUrl: string, now: number, file?: Buffer) {
  const device = Object.assign(await openTestPhone({ now, file }), {
    wire: SOUND,
    keychain: null as string | null,
    endings: [] as string[],
  });
  const vault = {
    read: async () => device.keychain,
    save: async (token: string) => void (device.keychain = token),
    clear: async () => void (device.keychain = null),
  };

  function launch() {
    const http = createHttpClient(serverUrl);
    http.defaults.proxy = false;
    http.defaults.adapter = (call) => device.wire(() => sendOverHttp(call), call);
    const session = openSession(device.store, http, vault, (ending) => device.endings.push(ending));
    return { http, session, sync: createSyncer(device.store, http, session) };
  }

  return Object.assign(device, launch(), {
    vault,
    async restart() {
      await device.relaunch();
      Object.assign(device, launch());
    },
    records: async () => inIdOrder(await device.store.read(selectRecordSet)),
    progress: () => device.store.read(readSyncProgress),
  });
}

/** The real server on loopback, with a clock that stands still, and phones that reach it. */
export async function startSyncRig() {
  const time = { now: atHour(TODAY) };
  const server = await startTestServer({ clock: () => time.now });
  const url = await server.listen();

  async function openPhone() {
    const phone = await openSyncingPhone(url, time.now);
    return Object.assign(phone, {
      async signIn({ userId, email }: TestRider, { merge = true } = {}) {
        await phone.session.begin({ userId, email, token: await issueToken(server.db, userId, time.now) });
        if (merge) await phone.store.write(mergeGuestData);
      },
    });
  }

  return {
    time,
    server,
    openPhone,
    addRider: () => addRider(server, time.now),
    /** A new phone, signed in and synced. */
    async phoneOf(rider: TestRider) {
      const phone = await openPhone();
      await phone.signIn(rider);
      await phone.sync();
      return phone;
    },
    cloudOf: async (rider: TestRider) => inIdOrder((await rider.call("GET", "/export")).json()),
  };
}

export type SyncRig = Awaited<ReturnType<typeof startSyncRig>>;
export type SyncingPhone = Awaited<ReturnType<SyncRig["openPhone"]>>;

/** Twice round, so that each has what the others sent. */
export async function syncAll(...phones: SyncingPhone[]) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
