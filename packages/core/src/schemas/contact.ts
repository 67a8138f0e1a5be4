import { z } from "zod";
import { LABEL_LENGTH } from "../limits";
import { requiredText } from "./fields";

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());

/** At least five digits, with the marks that people put between them. */
export const phoneSchema = z
  .string()
  .trim()
  .min(1)
  .max(32)
  .check(z.stringFormat("phone", /^\(?\+?(?:[\s()./-]*\d){5,}\)?$/));

export const contactSchema = z.object({
  contactName: requiredText(LABEL_LENGTH),
  contactEmail: emailSchema,
  contactPhone: phoneSchema,
});
export type Contact = z.infer<typeof contactSchema>;
