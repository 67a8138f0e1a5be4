import type { Api } from "../domain";
import { ApiError } from "./apiError";

/** A route that needs more sets its own `bodyLimit`. */
export const DEFAULT_BODY_BYTES = 16 * 1024;
export const MAX_NESTING = 16;

function isNestedTooDeeply(json: string): boolean {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < json.length && depth <= MAX_NESTING; at++) {
    const mark = json[at];
    if (mark === '"') inString = !inString;
    else if (inString) at += mark === "\\" ? 1 : 0;
    else if (mark === "{" || mark === "[") depth++;
    else if (mark === "}" || mark === "]") depth--;
  }
  return depth > MAX_NESTING;
}

export function acceptOnlyJson(app: Api): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
    // HTTP clients name the type even on calls that have no body.
    if (body === "") done(null, undefined);
    else if (isNestedTooDeeply(body))
      done(new ApiError(400, "tooDeep", `The body nests over ${MAX_NESTING} levels`));
    else void parse(request, body, done);
  });
}
