export const addressAutofill = {
  line1: { autoComplete: "address-line1" },
  line2: { autoComplete: "address-line2" },
  city: { autoComplete: "address-level2" },
  region: { autoComplete: "address-level1" },
  postcode: { autoComplete: "postal-code" },
  country: { autoComplete: "country-name" },
};
