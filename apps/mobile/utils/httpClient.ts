import { apiErrorSchema } from "@ebike/core/schemas/apiError";
import { create, isAxiosError, type AxiosInstance } from "axios";
import { apiAddress } from "@/device/apiAddress";

const TIMEOUT_MS = 15_000;

export function createHttpClient(baseURL: string | undefined): AxiosInstance {
  const client = create({ baseURL, timeout: TIMEOUT_MS });
  client.interceptors.request.use((config) => {
    if (baseURL === undefined) throw new Error("This build has no server address");
    return config;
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
