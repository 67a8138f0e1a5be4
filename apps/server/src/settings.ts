import { resolve } from "node:path";
import { z } from "zod";
import { OperatorError } from "./operatorError";

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "Expected IP addresses or CIDR ranges, separated by commas",
});

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z
    .string()
    .default(".data")
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Expected postgres://user:password@host:port/database")
    .optional(),
  TRUSTED_PROXY: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(z.array(proxySchema))
    .optional(),
  PAYMENT_MODULE: z
    .string()
    .transform((file) => resolve(file))
    .optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "Expected the server's public address, as in https://tracker.example.com",
    })
    .transform((url) => url.replace(/\/$/, ""))
    .optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new OperatorError(
    error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join("\n"),
  );
}
