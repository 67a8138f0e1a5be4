import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TrackedItem } from "@/hooks/useGarage";
import { kindName } from "@/utils/serviceText";
import { BookingActions } from "../Booking/BookingActions";
import { PillButton } from "../shared/PillButton";

export function ItemActions({ tracked, item }: TrackedItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BookingActions tracked={tracked} kind={item.kind} label={t("booking.book")}>
      <PillButton
        grow
        look="outlined"
        label={t("service.markDone")}
        hint={kindName(item.kind)}
        onPress={() => navigation.navigate("ServiceRecord", { itemId: item.id })}
      />
    </BookingActions>
  );
}
