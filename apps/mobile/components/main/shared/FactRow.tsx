import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Row } from "./Row";

export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row spread accessible>
      <AppText kind="detail">{label}</AppText>
      <AppText kind="label" selectable>
        {value}
      </AppText>
    </Row>
  );
}
