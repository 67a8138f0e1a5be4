import { t } from "i18next";
import type { FieldValues, Path, UseFormSetError } from "react-hook-form";
import { refusalOf } from "@/utils/httpClient";
import { showFailure } from "@/utils/toast";

const FIELDS_AT_FAULT = [
  { code: "emailTaken", field: "email" },
  { code: "wrongCredentials", field: "password" },
  { code: "wrongPassword", field: "password" },
  { code: "wrongRecoveryCode", field: "recoveryCode" },
] as const;

export function reportFailedCall(error: unknown): void {
  const status = refusalOf(error)?.status;
  // Being signed out has its own message.
  if (status !== 401) showFailure(t(`account.refusal.${status === 429 ? "rateLimited" : "unreachable"}`));
}

/** Puts the server's refusal under the field that caused it. */
export function showRefusal<Typed extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Typed>,
): void {
  const fault = FIELDS_AT_FAULT.find(({ code }) => code === refusalOf(error)?.code);
  if (fault === undefined) return reportFailedCall(error);
  setError(
    fault.field as Path<Typed>,
    { message: t(`account.refusal.${fault.code}`) },
    { shouldFocus: true },
  );
}
