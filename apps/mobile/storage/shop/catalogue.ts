import type { Model } from "@ebike/core/schemas/catalogue";
import { paymentOptionsSchema, type PaymentOptions } from "@ebike/core/schemas/checkout";
import { productSchema, type Product } from "@ebike/core/schemas/product";
import type { AxiosInstance } from "axios";
import { fetchModels } from "../makerCatalogue";

export interface ShopCatalogue {
  products: Product[];
  models: Model[];
  payment: PaymentOptions;
}

/** All categories at once, so that a filter needs no request and a cart can be priced. */
export async function fetchShopCatalogue(http: AxiosInstance): Promise<ShopCatalogue> {
  const [products, models, payment] = await Promise.all([
    http.get("/products"),
    fetchModels(http),
    http.get("/payment-options"),
  ]);
  return {
    products: productSchema.array().parse(products.data),
    models,
    payment: paymentOptionsSchema.parse(payment.data),
  };
}
