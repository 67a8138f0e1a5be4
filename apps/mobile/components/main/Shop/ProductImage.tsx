import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { palette } from "@/utils/palette";
import { serverLink } from "@/utils/serverLink";
import { Icon } from "../shared/Icon";

interface Props {
  url: string | undefined;
  width: DimensionValue;
  /** Without it, the picture is decoration. */
  label?: string;
}

export function ProductImage({ url, width, label }: Props): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  const meaning = label
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : { "aria-hidden": true };
  return (
    <View {...meaning} style={[styles.frame, { width }]}>
      {url === undefined || url === failedUrl ? (
        <Icon name="image-outline" size={32} color={palette.border} />
      ) : (
        <Image
          source={serverLink(url)}
          recyclingKey={url}
          accessibilityLabel=""
          contentFit="contain"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    overflow: "hidden",
    backgroundColor: palette.page,
  },
});
