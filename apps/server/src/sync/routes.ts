import { pageSchema, pullQuerySchema, pushReplySchema, pushSchema } from "@ebike/core/schemas/sync";
import { PUSH_BYTES, PUSH_RECORDS } from "@ebike/core/sync/limits";
import { PUSH_PATHS, RECORD_TYPES } from "@ebike/core/sync/recordTypes";
import { NEEDS_TOKEN, refuseGuests, signedInUserId } from "../accounts/signedIn";
import type { Api, AppContext } from "../domain";
import { ApiError } from "../http/apiError";
import { pageReader } from "./reading";
import { sendJsonText } from "./storedJson";
import { acceptPush } from "./writing";

// Room for a full batch of bikes, the record with the most fields.
const PUSH_VALUES = 25 * PUSH_RECORDS;

function countValues(value: unknown): number {
  if (typeof value !== "object" || value === null) return 1;
  return Object.values(value).reduce<number>((count, part) => count + countValues(part), 1);
}

/** Validation words every fault that it finds, so a body packed with tiny values is refused before that. */
async function refuseCrowdedBody({ body }: { body: unknown }): Promise<void> {
  const hasLongList = Object.values(body ?? {}).some(
    (list) => Array.isArray(list) && list.length > PUSH_RECORDS,
  );
  if (hasLongList || countValues(body) > PUSH_VALUES) {
    throw new ApiError(413, "tooLarge", `Send at most ${PUSH_RECORDS} records and ${PUSH_VALUES} values`);
  }
}

export function addSyncRoutes(api: Api, context: AppContext): void {
  const onRequest = refuseGuests(context.db);
  const readPage = pageReader(context.db);

  api.get(
    "/sync",
    {
      onRequest,
      schema: {
        summary: "The page of changes that follows a cursor",
        security: NEEDS_TOKEN,
        querystring: pullQuerySchema,
        response: { 200: pageSchema },
      },
    },
    async (request, reply) =>
      sendJsonText(reply, await readPage(signedInUserId(request), request.query.after)),
  );

  for (const type of RECORD_TYPES) {
    api.put(
      PUSH_PATHS[type],
      {
        onRequest,
        bodyLimit: PUSH_BYTES,
        preValidation: refuseCrowdedBody,
        schema: {
          summary: `Store or delete ${type}. The reply holds whatever was not kept exactly as sent.`,
          security: NEEDS_TOKEN,
          body: pushSchema(type),
          response: { 200: pushReplySchema },
        },
      },
      async (request, reply) =>
        sendJsonText(reply, await acceptPush(context, signedInUserId(request), type, request.body)),
    );
  }
}
