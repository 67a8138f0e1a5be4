import type { FastifyReply } from "fastify";

const STYLE = `
  body { margin: 0; font: 1rem/1.4 system-ui, sans-serif; color: #212121; background: #fff; overflow-wrap: anywhere }
  main { display: grid; gap: 12px; max-width: 28rem; margin: auto; padding: 24px 16px }
  h1, p { margin: 0 }
  h1 { font-size: 1.375rem }
  .card { padding: 16px; border-radius: 6px; background: #f5f5f5 }
  .note { background: #e3f2fd; border-left: 3px solid #2196f3 }
  .pill { display: block; box-sizing: border-box; width: 100%; padding: 12px 18px; border: 1px solid #1976d2;
    border-radius: 24px; font: inherit; font-weight: 600; text-align: center; text-decoration: none;
    color: #fff; background: #1976d2; cursor: pointer }
  .outlined { color: #1565c0; background: #fff }`;

/** Nothing here is escaped, so no part may hold text that a buyer or staff typed. */
export function sendHtmlPage(reply: FastifyReply, title: string, body: string): FastifyReply {
  return reply.type("text/html; charset=utf-8").send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main>
</html>`);
}
