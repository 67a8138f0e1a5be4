import type { MakerFacts } from "@ebike/core/battery/warranty";
import type { Milestone } from "@ebike/core/impact/milestones";
import type { RequestKind } from "@ebike/core/service/schedule";
import type { Unit } from "@ebike/core/units";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  Home: undefined;
  Services: undefined;
  Battery: undefined;
  Shop: undefined;
  Account: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  // Bikes and service
  Bikes: undefined;
  BikeForm: { bikeId?: string; maker?: MakerFacts } | undefined;
  Scan: { bikeId?: string } | undefined;
  OdometerLog: { bikeId: string };
  ServiceDetail: { itemId: string };
  ServiceRecord: { itemId: string; recordId?: string };
  Intervals: { itemId: string };
  ServiceRequest: { bikeId: string; kind: RequestKind; requestId?: string };
  ChargingAssumptions: { bikeId: string };

  // Impact
  Impact: { bikeId: string; shareMilestone?: Milestone };
  ImpactSettings: { riddenKm: number; unit: Unit };

  // Shop
  Product: { productId: string };
  Cart: undefined;
  Checkout: undefined;
  Order: { orderId: string; isNew?: boolean };
  Orders: undefined;

  // Account
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  ReplaceRecoveryCode: undefined;
  RecoveryCode: { recoveryCode: string };
};

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParams {}
  }
}
