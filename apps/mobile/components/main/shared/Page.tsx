import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { pageContent, PageFrame, type PageProps } from "./PageFrame";

export function Page({ children, ...frame }: PageProps): ReactNode {
  return (
    <PageFrame {...frame}>
      <ScrollView contentContainerStyle={pageContent}>{children}</ScrollView>
    </PageFrame>
  );
}
