// Everything that launch does not wait for. It is one chunk, fetched right after the first screen, so
// every part of it is there when the connection goes.
export { BackgroundWork } from "./Launch/BackgroundWork";

// Bikes and service
export { BatteryPage } from "./Battery/BatteryPage";
export { ChargingAssumptionsPage } from "./Battery/ChargingAssumptionsPage";
export { BikeFormPage } from "./Bike/BikeFormPage";
export { BikesPage } from "./Bike/BikesPage";
export { ServiceRequestPage } from "./Booking/ServiceRequestPage";
export { OdometerLogPage } from "./Odometer/OdometerLogPage";
export { ReadingSheet } from "./Odometer/ReadingSheet";
export { ScanPage } from "./Scan/ScanPage";
export { IntervalsPage } from "./Service/IntervalsPage";
export { ServiceDetailPage } from "./Service/ServiceDetailPage";
export { ServiceRecordPage } from "./Service/ServiceRecordPage";

// Impact
export { ImpactPage } from "./Impact/ImpactPage";
export { ImpactSettingsPage } from "./Impact/ImpactSettingsPage";

// Shop
export { CartPage } from "./Shop/CartPage";
export { CheckoutPage } from "./Shop/CheckoutPage";
export { OrderPage } from "./Shop/OrderPage";
export { OrdersPage } from "./Shop/OrdersPage";
export { ProductPage } from "./Shop/ProductPage";
export { ShopPage } from "./Shop/ShopPage";

// Account
export { AccountPage } from "./Account/AccountPage";
export { RecoveryCodePage } from "./Account/RecoveryCodePage";
export { ReplaceRecoveryCodePage } from "./Account/ReplaceRecoveryCodePage";
export { ResetPasswordPage } from "./Account/ResetPasswordPage";
export { SignInPage } from "./Account/SignInPage";
export { SignUpPage } from "./Account/SignUpPage";
