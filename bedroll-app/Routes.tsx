import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Icon } from "./Components/Icon";
import { PillTabs } from "./Components/PillTabs";
import { Account } from "./Pages/Account/Account";
import { AppPin } from "./Pages/Account/AppPin";
import { ChangePassword } from "./Pages/Account/ChangePassword";
import { DeleteAccount } from "./Pages/Account/DeleteAccount";
import { Accessibility } from "./Pages/Cover/Accessibility";
import { ConnectionHelp } from "./Pages/Cover/ConnectionHelp";
import { Control } from "./Pages/Cover/Control/Control";
import { DeviceInfo } from "./Pages/Cover/DeviceInfo";
import { forVehicle } from "./Pages/Cover/forVehicle";
import { LightSettings } from "./Pages/Cover/LightSettings";
import { Maintenance } from "./Pages/Cover/Maintenance";
import { ChangeCoverPin } from "./Pages/Cover/Security/ChangeCoverPin";
import { Security } from "./Pages/Cover/Security/Security";
import { Extras } from "./Pages/Extras/Extras";
import { Video } from "./Pages/Extras/Video";
import { AddCover } from "./Pages/Garage/AddCover/AddCover";
import { Garage } from "./Pages/Garage/Garage";
import { Article } from "./Pages/News/Article";
import { News } from "./Pages/News/News";
import type { CoverRoute, RouteParams, TabParams } from "./Pages/routeParams";
import { Contact } from "./Pages/Services/Contact";
import { Dealers } from "./Pages/Services/Dealers";
import { Services } from "./Pages/Services/Services";
import { ForgotPassword } from "./Pages/SignIn/ForgotPassword";
import { ResetPassword } from "./Pages/SignIn/ResetPassword";
import { SignIn } from "./Pages/SignIn/SignIn";
import { SignUp } from "./Pages/SignIn/SignUp";
import { useAccount } from "./Providers/contexts";

const Stack = createNativeStackNavigator<RouteParams>();
const Tab = createBottomTabNavigator<TabParams>();
const OWN_HEADERS = { headerShown: false };

const TABS = [
  { name: "Garage", page: Garage, icon: "car" },
  { name: "News", page: News, icon: "newspaper" },
  { name: "Extras", page: Extras, icon: "grid" },
  { name: "Services", page: Services, icon: "build" },
  { name: "Account", page: Account, icon: "person" },
] as const;

const COVER_PAGES = Object.entries({
  Control,
  LightSettings,
  Accessibility,
  Security,
  ChangeCoverPin,
  Maintenance,
  DeviceInfo,
} satisfies Record<CoverRoute, unknown>).map(([name, page]) => ({
  name: name as CoverRoute,
  page: forVehicle(page),
}));

export function SignedOutRoutes(): ReactNode {
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      <Stack.Screen name="SignIn" component={SignIn} />
      <Stack.Screen name="SignUp" component={SignUp} />
      <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
      <Stack.Screen name="ResetPassword" component={ResetPassword} />
    </Stack.Navigator>
  );
}

export function SignedInRoutes(): ReactNode {
  return (
    // A back swipe from anywhere on the page would fight the sliders.
    <Stack.Navigator screenOptions={{ ...OWN_HEADERS, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="AddCover" component={AddCover} />
      {COVER_PAGES.map(({ name, page }) => (
        <Stack.Screen key={name} name={name} component={page} />
      ))}
      <Stack.Screen name="ConnectionHelp" component={ConnectionHelp} />
      <Stack.Screen name="Article" component={Article} />
      <Stack.Screen name="Video" component={Video} />
      <Stack.Screen name="Dealers" component={Dealers} />
      <Stack.Screen name="Contact" component={Contact} />
      <Stack.Screen name="ChangePassword" component={ChangePassword} />
      <Stack.Screen name="AppPin" component={AppPin} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
    </Stack.Navigator>
  );
}

function Tabs(): ReactNode {
  const unread = useStore(useAccount().news.unread, ({ ids }) => ids.length);
  return (
    <Tab.Navigator screenOptions={OWN_HEADERS} tabBar={(props) => <PillTabs {...props} />}>
      {TABS.map(({ name, page, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={page}
          options={{
            tabBarIcon: ({ focused, size }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                tone={focused ? "onAmber" : "text"}
                size={size}
              />
            ),
            tabBarBadge: name === "News" && unread > 0 ? unread : undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
