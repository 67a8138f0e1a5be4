import type { ApiErrorBody } from "@ebike/core/schemas/apiError";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseAway } from "../database/failures";
import { ApiError } from "./apiError";

const PROBLEMS_SHOWN = 5;
const MESSAGE_LENGTH = 500;

function inputRefusal(error: FastifyError, request: FastifyRequest): ApiError | null {
  const { statusCode = 500, validation, validationContext } = error;
  if (validation) {
    const problems = validation
      .slice(0, PROBLEMS_SHOWN)
      .map(({ instancePath, message }) => `${instancePath.slice(1) || validationContext}: ${message}`);
    return new ApiError(400, "invalidInput", problems.join("; "));
  }
  if (statusCode === 413) {
    return new ApiError(413, "tooLarge", `The body is over ${request.routeOptions.bodyLimit} bytes`);
  }
  if (statusCode === 415) return new ApiError(415, "notJson", "Send the body as application/json");
  return statusCode >= 400 && statusCode < 500 ? new ApiError(statusCode, "malformed", error.message) : null;
}

function serverFailure(error: FastifyError, request: FastifyRequest): ApiError {
  // The route's pattern, because the URL itself can hold a serial or a token.
  request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, "Request failed");
  return isDatabaseAway(error)
    ? new ApiError(503, "unavailable", "The service is unavailable. Try again soon.", { "retry-after": "5" })
    : new ApiError(500, "internal", "Something went wrong on the server");
}

function refuse(reply: FastifyReply, { status, headers, code, message }: ApiError): void {
  const body: ApiErrorBody = { code, message: message.slice(0, MESSAGE_LENGTH) };
  // Sent as text, so that a route's own schema for this status cannot turn a refusal into a failure.
  void reply.code(status).headers(headers).type("application/json").send(JSON.stringify(body));
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof ApiError) refuse(reply, error);
  else refuse(reply, inputRefusal(error, request) ?? serverFailure(error, request));
}

export function answerNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  refuse(reply, new ApiError(404, "notFound", "There is nothing at this address"));
}
