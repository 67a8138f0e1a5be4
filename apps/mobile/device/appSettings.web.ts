import { t } from "i18next";
import { showFailure } from "@/utils/toast";

/** A page cannot open the browser's settings, so it says where they are. */
export function openAppSettings(): void {
  showFailure(t("common.browserSettings"));
}
