import { z } from "zod";

/** The body of every refusal: a stable code for programs and a sentence for people. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
