import type { Model } from "@ebike/core/schemas/catalogue";
import type { Product } from "@ebike/core/schemas/product";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOwnModel } from "@/hooks/useShopCatalogue";
import { palette } from "@/utils/palette";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { IconLine } from "../shared/IconLine";

export function CompatibilityCard({ product, models }: { product: Product; models: Model[] }): ReactNode {
  const { t } = useTranslation();
  const ownModel = useOwnModel(models);
  const fitted = models.filter(({ compatibleProductIds }) => compatibleProductIds.includes(product.id));
  const names = fitted.map(({ brand, name }) => `${brand} ${name}`.trim()).join(", ");
  if (product.category === "bikes" && fitted.length === 0) return null;
  return (
    <Card>
      <AppText kind="heading" level={2}>
        {t("product.compatibility")}
      </AppText>
      {ownModel &&
        (fitted.includes(ownModel) ? (
          <IconLine
            icon="check-circle"
            color={palette.green}
            title={t("product.fitsYours", { model: ownModel.name })}
          />
        ) : (
          <IconLine
            icon="alert"
            color={palette.amber}
            title={t("product.missesYours", { model: ownModel.name })}
          />
        ))}
      <AppText tone="neutral">
        {fitted.length > 0 ? t("product.fits", { models: names }) : t("product.fitsNone")}
      </AppText>
    </Card>
  );
}
