import { apiAddress } from "@/device/apiAddress";

/** The server names its own pictures and pages by path. */
export function serverLink(pathOrLink: string): string {
  return pathOrLink.startsWith("/") ? `${apiAddress?.replace(/\/$/, "")}${pathOrLink}` : pathOrLink;
}
