import type { RequestKind } from "@ebike/core/service/schedule";
import type { ServiceStatus } from "@ebike/core/service/status";
import type { IconName } from "@/types/icon";
import type { Tone } from "@/utils/palette";

export const STATUS_LOOKS: Record<ServiceStatus, { tone: Tone; icon: IconName; strong: boolean }> = {
  ok: { tone: "good", icon: "check-circle", strong: false },
  dueSoon: { tone: "warning", icon: "clock-outline", strong: false },
  due: { tone: "warning", icon: "bell-ring", strong: true },
  overdue: { tone: "danger", icon: "alert-circle", strong: true },
};

export const KIND_ICONS: Record<RequestKind, IconName> = {
  basic: "wrench",
  seasonal: "sun-snowflake-variant",
  brakePads: "car-brake-worn-linings",
  drivetrain: "cog",
  tires: "tire",
  batteryCheck: "battery-heart-variant",
};
