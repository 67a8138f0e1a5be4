import type { PropsWithChildren, ReactNode } from "react";
import { AppText } from "../shared/AppText";
import { Row } from "../shared/Row";
import { Stack } from "../shared/Stack";
import { ProductImage } from "./ProductImage";

/** A product's picture and name. Its children go under the name. */
export function PicturedRow({
  name,
  imageUrl,
  children,
}: PropsWithChildren<{ name: string; imageUrl: string | undefined }>): ReactNode {
  return (
    <Row gap={12}>
      <ProductImage url={imageUrl} width={96} />
      <Stack grow gap={4}>
        <AppText kind="subheading">{name}</AppText>
        <Row wrap>{children}</Row>
      </Stack>
    </Row>
  );
}
