import type { MakerFacts } from "@ebike/core/battery/warranty";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { lookUpSerial } from "@/storage/makerCatalogue";
import { http, refusalOf } from "@/utils/httpClient";

export type LookupProblem = "unknown" | "unreachable" | "throttled";

export function useSerialLookup(): UseMutationResult<MakerFacts | LookupProblem, Error, string> {
  return useMutation({
    mutationFn: (serial: string) =>
      lookUpSerial(http, serial).then(
        (facts) => facts ?? ("unknown" as const),
        (error: unknown): LookupProblem => (refusalOf(error)?.status === 429 ? "throttled" : "unreachable"),
      ),
  });
}
