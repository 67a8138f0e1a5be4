import { t } from "i18next";
import { useStore } from "@/context/store";
import { tokenVault } from "@/device/tokenVault";
import { openSession, type AccountSession } from "@/storage/account/session";
import type { Store } from "@/storage/store";
import { createSyncer, type Syncer } from "@/storage/sync/syncer";
import { http } from "@/utils/httpClient";
import { showFailure } from "@/utils/toast";

export interface AccountLink {
  session: AccountSession;
  sync: Syncer;
}

const links = new WeakMap<Store, AccountLink>();

function openLink(store: Store): AccountLink {
  const session = openSession(store, http, tokenVault, (ending) => showFailure(t(`account.ended.${ending}`)));
  const link = { session, sync: createSyncer(store, http, session) };
  links.set(store, link);
  return link;
}

/** One for the whole app. It is made while rendering, so that calls from the very first effects carry the token. */
export function useAccountLink(): AccountLink {
  const store = useStore();
  return links.get(store) ?? openLink(store);
}
