import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import type { IconName } from "@/types/icon";
import { tones, type Tone } from "@/utils/palette";
import { Card } from "./Card";
import { IconLine } from "./IconLine";
import { Row } from "./Row";

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** Read out as soon as it appears. */
  alert?: boolean;
  testID?: string;
}

/** A tinted message. Its children are its buttons. */
export function Notice({
  tone,
  icon,
  title,
  detail,
  alert,
  testID,
  children,
}: PropsWithChildren<Props>): ReactNode {
  // Only a browser reads an alert out by itself.
  useEffect(() => {
    if (alert) AccessibilityInfo.announceForAccessibility(title);
  }, [alert, title]);

  return (
    <Card tone={tone} role={alert ? "alert" : undefined} testID={testID}>
      <IconLine icon={icon} color={tones[tone].edge} title={title} detail={detail} />
      {children && <Row wrap>{children}</Row>}
    </Card>
  );
}
