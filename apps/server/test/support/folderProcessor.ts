import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, readlink, symlink, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { PaymentProcessor, PaymentResult } from "../../src/payments/processor";

export type Behaviour =
  "pay" | "page" | "down" | "nonsense" | "hang" | "loseReply" | "dieBefore" | "dieAfter";

export interface FolderProcessor {
  processor: PaymentProcessor;
  behave: (behaviour: Behaviour) => Promise<void>;
  /** As the buyer does on the processor's page. */
  decide: (ref: string, status: "paid" | "declined") => Promise<void>;
  /** The amount of each payment that took money, as in "4990 EUR". */
  charges: () => Promise<string[]>;
}

/** A processor that keeps its books in a folder, so that they outlive a server and are shared by several. */
export function folderProcessor(folder: string): FolderProcessor {
  const at = (name: string) => join(folder, name);
  // Making a link is atomic, content included, and fails if the name is taken.
  const writeOnce = (name: string, text: string) => symlink(text, at(name)).catch(() => undefined);
  const decide = (ref: string, status: string) => writeOnce(`${ref}.status`, status);

  async function behaviour(): Promise<string> {
    const now = existsSync(at("behaviour")) ? await readFile(at("behaviour"), "utf8") : "page";
    if (now === "down") throw new Error("The processor is down");
    if (now === "hang") await new Promise(() => undefined);
    return now;
  }

  async function check(ref: string): Promise<PaymentResult> {
    if ((await behaviour()) === "nonsense") return { status: "succeeded", ref } as never;
    const status = await readlink(at(`${ref}.status`)).catch(() => null);
    if (status === "paid" || status === "declined") return { status, ref };
    return { status: "pending", ref, pageUrl: `https://example.com/pay/${ref}` };
  }

  const processor: PaymentProcessor = {
    async charge({ orderId, totalCents, currency }) {
      const [now, ref] = [await behaviour(), `ref-${orderId}`];
      if (now === "dieBefore") process.kill(process.pid, "SIGKILL");
      await writeOnce(`${ref}.amount`, `${totalCents} ${currency}`);
      if (now !== "page") await decide(ref, "paid");
      if (now === "dieAfter") process.kill(process.pid, "SIGKILL");
      if (now === "loseReply") throw new Error("The connection was reset");
      return check(ref);
    },
    check,
    async cancel(ref) {
      await behaviour();
      await decide(ref, "declined");
      return check(ref);
    },
  };

  async function charges(): Promise<string[]> {
    const amounts: string[] = [];
    for (const name of (await readdir(folder)).filter((file) => file.endsWith(".status"))) {
      if ((await readlink(at(name))) === "paid")
        amounts.push(await readlink(at(name.replace(".status", ".amount"))));
    }
    return amounts;
  }
  return { processor, decide, charges, behave: (next) => writeFile(at("behaviour"), next) };
}

/** Writes a payment module into the folder, and gives the settings that name it. */
export async function installProcessor(
  parent: string,
): Promise<FolderProcessor & { env: Record<string, string> }> {
  const folder = join(parent, "processor");
  const PAYMENT_MODULE = join(folder, "module.mts");
  await mkdir(folder);
  await writeFile(
    PAYMENT_MODULE,
    `import { folderProcessor } from ${JSON.stringify(import.meta.filename)};
     export default folderProcessor(${JSON.stringify(folder)}).processor;`,
  );
  return { ...folderProcessor(folder), env: { PAYMENT_MODULE, PUBLIC_URL: "https://tracker.example.com/" } };
}
