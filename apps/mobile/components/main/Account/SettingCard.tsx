import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Stack } from "../shared/Stack";

export function SettingCard({
  topic,
  children,
}: PropsWithChildren<{ topic: "units" | "data" | "cloud" }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap={2}>
        <AppText kind="heading" level={2}>
          {t(`account.${topic}.title`)}
        </AppText>
        <AppText kind="detail">{t(`account.${topic}.detail`)}</AppText>
      </Stack>
      {children}
    </Card>
  );
}
