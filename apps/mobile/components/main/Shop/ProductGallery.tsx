import type { Product } from "@ebike/core/schemas/product";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { palette } from "@/utils/palette";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { ProductImage } from "./ProductImage";

export function ProductGallery({ product: { name, imageUrls } }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(0);
  const labelOf = (index: number): string => t("product.picture", { name, number: index + 1 });
  if (imageUrls.length === 0) return null;
  return (
    <Stack gap={8} style={styles.gallery}>
      <ProductImage url={imageUrls[shown]} width="100%" label={labelOf(shown)} />
      {imageUrls.length > 1 && (
        <Row wrap role="radiogroup" aria-label={t("product.pictures")}>
          {imageUrls.map((url, index) => (
            <TouchableRipple
              key={index}
              role="radio"
              aria-checked={index === shown}
              aria-label={labelOf(index)}
              borderless
              onPress={() => setShown(index)}
              style={[styles.thumbnail, index === shown && styles.chosen]}
            >
              <ProductImage url={url} width={60} />
            </TouchableRipple>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  gallery: { maxWidth: 480 },
  thumbnail: { borderRadius: 8, borderWidth: 2, borderColor: palette.clear },
  chosen: { borderColor: palette.blueFill },
});
