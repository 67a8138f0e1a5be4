import type { FastifyInstance, LightMyRequestResponse } from "fastify";

type Reply = Promise<LightMyRequestResponse>;

export interface Shopper {
  checkOut: (payload: object) => Reply;
  askOutcome: (attemptKey: string) => Reply;
  readOrder: (id: string, token?: string) => Reply;
  cancel: (id: string, token?: string) => Reply;
  /** Presses a button on the stand-in's page. */
  decide: (pageUrl: string, decision: "approve" | "refuse") => Reply;
}

/** The shop's routes, called as a guest or with a session's token. */
export function shopper(app: FastifyInstance, session?: string): Shopper {
  const headersWith = (token?: string) => ({
    ...(session && { authorization: `Bearer ${session}` }),
    ...(token && { "order-token": token }),
  });
  return {
    checkOut: (payload) => app.inject({ method: "POST", url: "/checkout", payload, headers: headersWith() }),
    askOutcome: (attemptKey) =>
      app.inject({ method: "POST", url: "/checkout/outcome", payload: { attemptKey } }),
    readOrder: (id, token) => app.inject({ url: `/orders/${id}`, headers: headersWith(token) }),
    cancel: (id, token) =>
      app.inject({ method: "POST", url: `/orders/${id}/cancel`, headers: headersWith(token) }),
    decide: (pageUrl, decision) =>
      app.inject({
        method: "POST",
        url: `${pageUrl}/${decision}`,
        headers: { "content-type": "application/x-www-form-urlencoded" },
        payload: "",
      }),
  };
}
