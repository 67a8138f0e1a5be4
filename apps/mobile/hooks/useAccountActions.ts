import {
  issuedCodeSchema,
  sessionSchema,
  sessionWithCodeSchema,
  type Credentials,
  type Recovery,
  type Session,
} from "@ebike/core/schemas/account";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/context/confirmation";
import { useStore } from "@/context/store";
import { hasGuestData, mergeGuestData } from "@/storage/account/ownership";
import { http } from "@/utils/httpClient";
import { useAccountLink } from "./useAccountLink";
import { reportFailedSave } from "./useAction";

export interface AccountActions {
  signIn(credentials: Credentials): Promise<void>;
  /** These three resolve to the new recovery code. */
  signUp(credentials: Credentials): Promise<string>;
  resetPassword(recovery: Recovery): Promise<string>;
  replaceRecoveryCode(check: Pick<Credentials, "password">): Promise<string>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useConfirmation();
  const { session } = useAccountLink();

  async function offerMerge(email: string): Promise<void> {
    if (!(await store.read(hasGuestData))) return;
    const agreed = await ask({
      title: t("account.merge.title"),
      detail: t("account.merge.detail", { email }),
      confirmLabel: t("account.merge.confirm"),
      declineLabel: t("account.merge.decline"),
    });
    if (agreed) await store.write(mergeGuestData);
  }

  async function enter<Reply extends Session>(reply: Reply): Promise<Reply> {
    await session.begin(reply);
    await offerMerge(reply.email).catch(reportFailedSave);
    return reply;
  }

  const post = async (path: string, body: object): Promise<unknown> => (await http.post(path, body)).data;

  async function enterWithCode(path: string, body: object): Promise<string> {
    return (await enter(sessionWithCodeSchema.parse(await post(path, body)))).recoveryCode;
  }

  return {
    signIn: async (credentials) =>
      void (await enter(sessionSchema.parse(await post("/auth/sign-in", credentials)))),
    signUp: (credentials) => enterWithCode("/auth/sign-up", credentials),
    resetPassword: (recovery) => enterWithCode("/auth/recover", recovery),
    replaceRecoveryCode: async (check) =>
      issuedCodeSchema.parse(await post("/auth/recovery-code", check)).recoveryCode,
    signOut: session.signOut,
    deleteAccount: session.deleteAccount,
  };
}
