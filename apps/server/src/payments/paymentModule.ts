import { pathToFileURL } from "node:url";
import { rootCause } from "../database/failures";
import { OperatorError } from "../operatorError";
import { paymentResultSchema, type PaymentProcessor, type PaymentResult } from "./processor";

/** Short of the app's 15 seconds, so that the buyer is told "pending" rather than nothing. */
export const PROCESSOR_TIMEOUT_MS = 10_000;

const METHODS = ["charge", "check", "cancel"] as const;

async function soundAnswer(answer: Promise<unknown>): Promise<PaymentResult> {
  let timer: NodeJS.Timeout | undefined;
  const tooLate = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error("The processor did not answer in time")), PROCESSOR_TIMEOUT_MS);
  });
  return paymentResultSchema.parse(await Promise.race([answer, tooLate]).finally(() => clearTimeout(timer)));
}

/** The operator's module. A late or malformed answer from it rejects, and so settles nothing. */
export async function loadPaymentModule(path: string): Promise<PaymentProcessor> {
  const { default: processor } = (await import(pathToFileURL(path).href).catch((error: unknown) => {
    throw new OperatorError(`PAYMENT_MODULE: cannot load ${path}: ${rootCause(error).message}`);
  })) as { default?: PaymentProcessor };
  const missing = METHODS.filter((method) => typeof processor?.[method] !== "function");
  if (!processor || missing.length > 0) {
    throw new OperatorError(`PAYMENT_MODULE: the default export of ${path} lacks ${missing.join(", ")}`);
  }
  return {
    charge: async (payment) => soundAnswer(processor.charge(payment)),
    check: async (ref) => soundAnswer(processor.check(ref)),
    cancel: async (ref) => soundAnswer(processor.cancel(ref)),
  };
}
