import type { Api } from "../domain";

const CONTENT_POLICY = [
  "default-src 'self'",
  // SQLite and the QR decoder are WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Staff may keep product pictures on another host.
  "img-src 'self' data: blob: https:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'self'",
].join("; ");

const HEADERS = {
  "content-security-policy": CONTENT_POLICY,
  "x-content-type-options": "nosniff",
  "referrer-policy": "no-referrer",
  // A route whose answer may be kept says so itself.
  "cache-control": "no-store",
};

export function addSecurityHeaders(app: Api): void {
  app.addHook("onRequest", (_request, reply, done) => {
    void reply.headers(HEADERS);
    done();
  });
}
