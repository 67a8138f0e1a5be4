import { randomUUID } from "node:crypto";
import type { ServiceRequest } from "@ebike/core/schemas/serviceRequest";

export function sampleRequest(changes: Partial<ServiceRequest> = {}): ServiceRequest {
  return {
    id: randomUUID(),
    bikeId: randomUUID(),
    kind: "basic",
    extraKinds: ["tires"],
    preferredDate: "2027-02-01",
    contactName: "Test Rider",
    contactEmail: "rider@example.com",
    contactPhone: "+1 202 555 0101",
    bike: { brand: "Larkwheel", model: "Cargo 900", serial: "DEMO-0003", odometerKm: 1001.5 },
    ...changes,
  };
}

export function postRequest(serverUrl: string, request: ServiceRequest, headers = {}): Promise<Response> {
  return fetch(`${serverUrl}/service-requests`, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(request),
  });
}
