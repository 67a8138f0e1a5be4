import { apiErrorSchema } from "@ebike/core/schemas/apiError";
import { create, isAxiosError, type AxiosInstance } from "axios";
import { apiAddress } from "@/device/apiAddress";

const TIMEOUT_MS = 15_000;

export interface Authoriser {
  /** The Authorization header, or nothing for a guest. */
  header(): Promise<string | undefined>;
  /** Told which header earned a 401, before the call rejects. */
  onRefused(header: string, refusal: Refusal): Promise<void>;
}

const authorisers = new WeakMap<AxiosInstance, Authoriser>();

export function setAuthoriser(client: AxiosInstance, authoriser: Authoriser): void {
  authorisers.set(client, authoriser);
}

export function createHttpClient(baseURL: string | undefined): AxiosInstance {
  const client = create({ baseURL, timeout: TIMEOUT_MS });
  client.interceptors.request.use(async (config) => {
    if (baseURL === undefined) throw new Error("This build has no server address");
    const header = config.headers.Authorization ?? (await authorisers.get(client)?.header());
    if (header) config.headers.setAuthorization(header);
    return config;
  });
  client.interceptors.response.use(null, async (error: unknown) => {
    const refusal = refusalOf(error);
    const header = isAxiosError(error) && error.config?.headers.Authorization;
    if (refusal?.status === 401 && header) await authorisers.get(client)?.onRefused(String(header), refusal);
    throw error;
  });
  return client;
}

/** The app's one HTTP client. Screens reach it only through hooks. */
export const http: AxiosInstance = createHttpClient(apiAddress);

export interface Refusal {
  status: number;
  code?: string;
  message?: string;
}

/** A 4xx answer. Null means that the server was slow, away or failing, so trying again may work. */
export function refusalOf(error: unknown): Refusal | null {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response === undefined || response.status < 400 || response.status >= 500) return null;
  return { status: response.status, ...apiErrorSchema.safeParse(response.data).data };
}
