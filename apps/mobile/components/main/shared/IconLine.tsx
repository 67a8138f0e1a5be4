import type { ReactNode } from "react";
import type { IconName } from "@/types/icon";
import { palette } from "@/utils/palette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Stack } from "./Stack";

interface Props {
  icon: IconName;
  color?: string;
  title: string;
  detail?: string;
  /** Shows that the card around it opens something. */
  chevron?: boolean;
}

export function IconLine({ icon, color, title, detail, chevron }: Props): ReactNode {
  return (
    <Row gap={12} top={detail !== undefined && !chevron}>
      <Icon name={icon} size={24} color={color} />
      <Stack grow gap={2}>
        <AppText kind="subheading">{title}</AppText>
        {detail !== undefined && <AppText kind="detail">{detail}</AppText>}
      </Stack>
      {chevron && <Icon name="chevron-right" size={24} color={palette.muted} />}
    </Row>
  );
}
