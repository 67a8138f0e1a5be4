import type { ComponentType } from "react";
import { HomePage } from "@/components/main/Home/HomePage";
import { OnboardingPage } from "@/components/main/Onboarding/OnboardingPage";
import { ServicesPage } from "@/components/main/Service/ServicesPage";
import { deferredPage } from "@/components/main/shared/deferred";
import type { IconName } from "@/types/icon";
import type { RouteProps, StackParams, TabParams } from "@/types/navigation";

export const tabRoutes: { name: keyof TabParams; icon: IconName; page: ComponentType }[] = [
  { name: "Home", icon: "home", page: HomePage },
  { name: "Services", icon: "wrench", page: ServicesPage },
  { name: "Battery", icon: "battery-heart-variant", page: deferredPage("BatteryPage") },
  { name: "Shop", icon: "shopping", page: deferredPage("ShopPage") },
  { name: "Account", icon: "account", page: deferredPage("AccountPage") },
];

export const stackRoutes: { [Name in Exclude<keyof StackParams, "Tabs">]: ComponentType<RouteProps<Name>> } =
  {
    Onboarding: OnboardingPage,

    // Bikes and service
    Bikes: deferredPage("BikesPage"),
    BikeForm: deferredPage("BikeFormPage"),
    Scan: deferredPage("ScanPage"),
    OdometerLog: deferredPage("OdometerLogPage"),
    ServiceDetail: deferredPage("ServiceDetailPage"),
    ServiceRecord: deferredPage("ServiceRecordPage"),
    Intervals: deferredPage("IntervalsPage"),
    ServiceRequest: deferredPage("ServiceRequestPage"),
    ChargingAssumptions: deferredPage("ChargingAssumptionsPage"),

    // Impact
    Impact: deferredPage("ImpactPage"),
    ImpactSettings: deferredPage("ImpactSettingsPage"),

    // Shop
    Product: deferredPage("ProductPage"),
    Cart: deferredPage("CartPage"),
    Checkout: deferredPage("CheckoutPage"),
    Order: deferredPage("OrderPage"),
    Orders: deferredPage("OrdersPage"),

    // Account
    RecoveryCode: deferredPage("RecoveryCodePage"),
    ReplaceRecoveryCode: deferredPage("ReplaceRecoveryCodePage"),
    ResetPassword: deferredPage("ResetPasswordPage"),
    SignIn: deferredPage("SignInPage"),
    SignUp: deferredPage("SignUpPage"),
  };
