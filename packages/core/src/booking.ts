export type BookingLink = { route: "web" | "phone"; url: string };
export type BookingTarget = BookingLink | { route: "form" };

/** Only http, https and tel links are ever opened; anything else leads to the request form. */
export function bookingTarget(bookingUrl: string | null | undefined): BookingTarget {
  // Android matches schemes by case.
  const url = (bookingUrl ?? "").trim().replace(/^\w+:/, (scheme) => scheme.toLowerCase());
  if (/^https?:\/\/[^\s/]\S*$/.test(url)) return { route: "web", url };
  if (/^tel:[+( ]*\d[\d ().-]*$/.test(url)) return { route: "phone", url: url.replace(/ /g, "") };
  return { route: "form" };
}
