import { z } from "zod";
import { READING_KM } from "../limits";
import { REQUEST_KINDS, SERVICE_KINDS } from "../service/schedule";
import { contactSchema } from "./contact";
import { daySchema, idSchema, numberWithin } from "./fields";
import { bikeSchema } from "./records";

/** The body of `POST /service-requests`. Its id comes from the device, which makes resending harmless. */
export const serviceRequestSchema = z.object({
  id: idSchema,
  bikeId: idSchema,
  kind: z.enum(REQUEST_KINDS),
  /** Other items to see to in the same visit. */
  extraKinds: z.array(z.enum(SERVICE_KINDS)).max(SERVICE_KINDS.length).default([]),
  preferredDate: daySchema,
  ...contactSchema.shape,
  /** The server does not know a guest's bike. */
  bike: bikeSchema
    .pick({ brand: true, model: true, serial: true })
    .extend({ odometerKm: numberWithin(READING_KM) }),
});
export type ServiceRequest = z.infer<typeof serviceRequestSchema>;
