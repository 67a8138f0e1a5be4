import type { ItemOutlook } from "@ebike/core/service/outlook";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { kindName } from "@/utils/serviceText";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Row } from "../shared/Row";
import { StatusPill } from "../shared/StatusPill";
import { KIND_ICONS, STATUS_LOOKS } from "./serviceLooks";

interface Props {
  item: ItemOutlook;
  title?: string;
  iconColor?: string;
}

export function ItemHeading({ item, title, iconColor }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row spread>
      <Row>
        <Icon name={KIND_ICONS[item.kind]} size={22} color={iconColor} />
        <AppText kind="heading">{title ?? kindName(item.kind)}</AppText>
      </Row>
      <StatusPill {...STATUS_LOOKS[item.status]} label={t(`service.statuses.${item.status}`)} />
    </Row>
  );
}
