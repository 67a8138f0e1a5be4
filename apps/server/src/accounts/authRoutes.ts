import {
  issuedCodeSchema,
  passwordCheckSchema,
  recoverySchema,
  sessionSchema,
  sessionWithCodeSchema,
  signInSchema,
  signUpSchema,
} from "@ebike/core/schemas/account";
import { z } from "zod";
import type { Api, AppContext } from "../domain";
import { recover, replaceRecoveryCode, requireUser, signIn, signUp } from "./access";
import { attemptLimits } from "./attempts";
import { NEEDS_TOKEN, refuseGuests, signedInUserId } from "./signedIn";
import { bearerToken, revokeToken } from "./tokens";

export function addAuthRoutes(api: Api, context: AppContext): void {
  const { db } = context;
  const limits = attemptLimits(context);

  api.post(
    "/auth/sign-up",
    {
      schema: {
        summary: "Create an account and sign in. The recovery code is given only here.",
        body: signUpSchema,
        response: { 201: sessionWithCodeSchema },
      },
    },
    async (request, reply) => {
      await limits.count(request);
      return reply.code(201).send(await signUp(context, request.body));
    },
  );

  api.post(
    "/auth/sign-in",
    { schema: { summary: "Sign in", body: signInSchema, response: { 200: sessionSchema } } },
    (request) => limits.guess(request, request.body.email, () => signIn(context, request.body)),
  );

  api.post(
    "/auth/recover",
    {
      schema: {
        summary: "Set a new password with the recovery code, sign every device out, and sign in",
        body: recoverySchema,
        response: { 200: sessionWithCodeSchema },
      },
    },
    async (request) => {
      // A code is too long to guess, and a rider who used up the password's tries must still get in.
      await limits.count(request);
      return recover(context, request.body);
    },
  );

  api.post(
    "/auth/recovery-code",
    {
      onRequest: refuseGuests(db),
      schema: {
        summary: "Replace the recovery code",
        security: NEEDS_TOKEN,
        body: passwordCheckSchema,
        response: { 200: issuedCodeSchema },
      },
    },
    async (request) => {
      const user = await requireUser(db, signedInUserId(request));
      const replace = (): Promise<string> => replaceRecoveryCode(db, user, request.body.password);
      return { recoveryCode: await limits.guess(request, user.email, replace) };
    },
  );

  api.post(
    "/auth/sign-out",
    {
      schema: {
        summary: "End this token. One that has already ended is no error.",
        security: NEEDS_TOKEN,
        response: { 204: z.null().describe("Signed out") },
      },
    },
    async (request, reply) => {
      const token = bearerToken(request);
      if (token !== undefined) await revokeToken(db, token);
      return reply.code(204).send(null);
    },
  );
}
