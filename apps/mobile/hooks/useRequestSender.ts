import type { ServiceRequest } from "@ebike/core/schemas/serviceRequest";
import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect, useState } from "react";
import { useStore } from "@/context/store";
import { postRequest, sendQueuedRequests } from "@/storage/requestQueue";
import { dropRequests } from "@/storage/requests";
import { http } from "@/utils/httpClient";
import { showFailure } from "@/utils/toast";
import { useAccountLink } from "./useAccountLink";
import { useBackgroundTask } from "./useBackgroundTask";
import { useGarage } from "./useGarage";
import { SENDING_REQUEST } from "./useRequests";

export function useRequestSender(): void {
  const store = useStore();
  const { session } = useAccountLink();
  const requests = useGarage().flatMap((tracked) => tracked.requests);
  const { mutateAsync: post } = useMutation({
    mutationKey: SENDING_REQUEST,
    mutationFn: (body: ServiceRequest) => postRequest({ store, http, session }, body),
    onSuccess: ({ state }) => state === "failed" && showFailure(t("booking.refusedToast")),
  });

  const waiting = requests.filter(({ state, kinds }) => state === "queued" && kinds.length > 0);
  useBackgroundTask(() => sendQueuedRequests(store, post), waiting.map(({ id }) => id).join());

  // A request whose items are all done is forgotten at the next launch, when Undo is no longer on offer.
  const [clearedIds] = useState(() => requests.filter(({ kinds }) => kinds.length === 0).map(({ id }) => id));
  useEffect(() => {
    if (clearedIds.length > 0) void store.write((tx) => dropRequests(tx, clearedIds));
  }, [store, clearedIds]);
}
