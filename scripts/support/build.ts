import { buildServer } from "./buildServer";
import { buildWeb } from "./buildWeb";

/** Brings dist/ up to date: the `ebike-tracker` command and the app that it serves. */
export async function build(): Promise<void> {
  await buildServer();
  await buildWeb();
}
