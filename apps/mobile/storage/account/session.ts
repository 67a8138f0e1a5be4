import type { Session } from "@ebike/core/schemas/account";
import type { AxiosInstance } from "axios";
import type { TokenVault } from "@/types/tokenVault";
import { refusalOf, setAuthoriser } from "@/utils/httpClient";
import type { Store, Tx } from "../store";
import { startAfresh } from "../sync/outgoing";
import { activeAccount, parkedRecords } from "../tables/account";
import { releaseToGuest } from "./ownership";

export interface SignIn {
  id: string;
  userId: string;
  /** The Authorization header. */
  header: string;
}

export type Ending = "signedOut" | "accountGone";

export interface AccountSession {
  /** Null for a guest. The first call reads the keychain. */
  current(): Promise<SignIn | null>;
  begin(session: Session): Promise<void>;
  /** Works offline. Bikes and unsent changes stay on the device, still the account's. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

async function forgetAccount(tx: Tx): Promise<void> {
  await tx.db.delete(activeAccount);
  await tx.db.delete(parkedRecords);
}

function signInOf({ signInId, userId }: typeof activeAccount.$inferInsert, token: string): SignIn {
  return { id: signInId, userId, header: `Bearer ${token}` };
}

/** Keeps the database, the keychain and the HTTP client agreed on who is signed in. */
export function openSession(
  store: Store,
  http: AxiosInstance,
  vault: TokenVault,
  onEndedByServer: (ending: Ending) => void,
): AccountSession {
  let known: Promise<SignIn | null> | undefined;

  function remember(next: Promise<SignIn | null>): Promise<SignIn | null> {
    // After a failure, as from a locked keychain, the next call starts again from what is stored.
    next.catch(() => known === next && (known = undefined));
    return (known = next);
  }

  /** Changes take turns, and calls wait for them. */
  async function change(work: (signIn: SignIn | null) => Promise<SignIn | null>): Promise<void> {
    await remember(current().then(work, () => work(null)));
  }

  async function clearToken(): Promise<null> {
    // Without its row a token is never used, and the next launch tries again.
    await vault.clear().catch(() => undefined);
    return null;
  }

  async function end(deletedUserId?: string): Promise<null> {
    await store.write(async (tx) => {
      await forgetAccount(tx);
      if (deletedUserId !== undefined) await releaseToGuest(tx, deletedUserId);
    });
    return clearToken();
  }

  async function load(): Promise<SignIn | null> {
    const [account] = await store.read((db) => db.select().from(activeAccount));
    // A token can outlive an uninstall, and a phone's backup brings the database without the token.
    if (account === undefined) return clearToken();
    const token = await vault.read();
    return token === null ? end() : signInOf(account, token);
  }

  function current(): Promise<SignIn | null> {
    return known ?? remember(load());
  }

  /** Ends that sign-in only, and not one made since. Resolves to whether it was still the current one. */
  async function endOnly(header: string | undefined, ending: Ending): Promise<boolean> {
    let wasCurrent = false;
    await change(async (signIn) => {
      if (signIn === null || signIn.header !== header) return signIn;
      wasCurrent = true;
      return end(ending === "accountGone" ? signIn.userId : undefined);
    });
    return wasCurrent;
  }

  const header = async (): Promise<string | undefined> => (await current())?.header;

  setAuthoriser(http, {
    header,
    async onRefused(refusedHeader, { code }): Promise<void> {
      const ending = code === "accountGone" ? code : "signedOut";
      if (await endOnly(refusedHeader, ending)) onEndedByServer(ending);
    },
  });

  return {
    current,
    begin: ({ token, userId, email }) =>
      change(async () => {
        await vault.save(token);
        return store.write(async (tx) => {
          const account = { userId, email, signInId: tx.newId(), cursor: 0 };
          await forgetAccount(tx);
          await tx.db.insert(activeAccount).values(account);
          await startAfresh(tx, userId);
          return signInOf(account, token);
        });
      }),
    signOut: () =>
      change(async (signIn) => {
        await end();
        // Offline, the server's copy is left to expire; this device no longer has the token.
        const headers = signIn && { Authorization: signIn.header };
        if (headers) http.post("/auth/sign-out", {}, { headers }).catch(() => undefined);
        return null;
      }),
    async deleteAccount(): Promise<void> {
      const Authorization = await header();
      await http.delete("/account", { headers: { Authorization } }).catch((error: unknown) => {
        if (refusalOf(error)?.code !== "accountGone") throw error;
      });
      await endOnly(Authorization, "accountGone");
    },
  };
}
