import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { usePreferences } from "@/context/preferences";
import type { RouteProps } from "@/types/navigation";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { IconLine } from "../shared/IconLine";
import { pageContent } from "../shared/PageFrame";
import { PillButton } from "../shared/PillButton";
import { Stack } from "../shared/Stack";

const PANELS = [
  { topic: "service", icon: "wrench-clock" },
  { topic: "battery", icon: "battery-heart-variant" },
  { topic: "impact", icon: "leaf" },
] as const;

export function OnboardingPage({ navigation }: RouteProps<"Onboarding">): ReactNode {
  const { t } = useTranslation();
  const [, changePreferences] = usePreferences();

  function leaveFor(...names: ("Tabs" | "BikeForm")[]): void {
    changePreferences({ isOnboarded: true });
    navigation.reset({ index: names.length - 1, routes: names.map((name) => ({ name })) });
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={pageContent}>
        <Stack gap={6} style={styles.hero}>
          <Icon name="bicycle-electric" size={88} />
          <AppText kind="label" tone="info" centered>
            {t("common.appName")}
          </AppText>
          <AppText kind="figure" level={1} centered>
            {t("onboarding.tagline")}
          </AppText>
        </Stack>
        {PANELS.map(({ topic, icon }) => (
          <Card key={topic} accessible>
            <IconLine icon={icon} title={t(`onboarding.${topic}`)} detail={t(`onboarding.${topic}Detail`)} />
          </Card>
        ))}
        <AppText kind="detail" centered>
          {t("onboarding.promise")}
        </AppText>
        <Stack gap={4}>
          <PillButton label={t("onboarding.start")} onPress={() => leaveFor("Tabs", "BikeForm")} />
          <PillButton look="text" label={t("onboarding.skip")} onPress={() => leaveFor("Tabs")} />
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 16 },
});
