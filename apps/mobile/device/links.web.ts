import type { BookingLink } from "@ebike/core/booking";

export async function openLink({ route, url }: BookingLink): Promise<void> {
  const opened = window.open(url, route === "web" ? "_blank" : "_self");
  if (opened === null) throw new Error("The browser blocked the link");
  if (route === "web") opened.opener = null;
}
