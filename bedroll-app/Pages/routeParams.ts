import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = Record<"Garage" | "News" | "Extras" | "Services" | "Account", undefined>;

export type CoverRoute =
  | "Control"
  | "LightSettings"
  | "Accessibility"
  | "Security"
  | "ChangeCoverPin"
  | "Maintenance"
  | "DeviceInfo";

export type RouteParams = Record<CoverRoute, { vehicleId: string }> & {
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddCover: undefined;
  ConnectionHelp: undefined;
  Article: { newsId: string };
  Video: { title: string; url: string; youtubeId: string };
  Dealers: undefined;
  Contact: undefined;
  ChangePassword: undefined;
  AppPin: undefined;
  DeleteAccount: undefined;
};

export type PageProps<Route extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Route>;

export type Navigation = NativeStackNavigationProp<RouteParams>;
