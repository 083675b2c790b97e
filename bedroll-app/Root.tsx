import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_400Regular_Italic } from "@expo-google-fonts/ibm-plex-sans/400Regular_Italic";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_700Bold } from "@expo-google-fonts/ibm-plex-sans/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { NavigationContainer } from "@react-navigation/native";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Gate } from "./Account/Gate";
import { OverlayHost } from "./Components/Overlays";
import { Toasts } from "./Components/Toasts";
import { Crashed } from "./Pages/Shell/Crashed";
import { SignedIn } from "./Pages/Shell/SignedIn";
import type { Ports } from "./Ports";
import { GateContext, PortsContext, useGate, usePorts } from "./Providers/contexts";
import { PaletteProvider, themed, useNavigationTheme } from "./Providers/Palette";
import { SignedInRoutes, SignedOutRoutes } from "./Routes";

const FONTS = {
  IBMPlexSans_400Regular,
  IBMPlexSans_400Regular_Italic,
  IBMPlexSans_500Medium,
  IBMPlexSans_700Bold,
  ...Ionicons.font,
};

/** The whole app. An entry file hands it the phone, or something that stands in for one. */
export function Root({ ports }: { ports: Ports }): ReactNode {
  const [gate] = useState(() => new Gate(ports));
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => ports.network.watch(setOnline));
    focusManager.setEventListener((setFocused) => ports.presence.onChange(setFocused));
    void gate.start();
    return () => gate.stop();
  }, [gate, ports]);

  return (
    <PortsContext value={ports}>
      <GateContext value={gate}>
        <PaletteProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <Screen />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PaletteProvider>
      </GateContext>
    </PortsContext>
  );
}

function Screen(): ReactNode {
  const { views, crashReports } = usePorts();
  const { starting, account } = useStore(useGate().state);
  const theme = useNavigationTheme();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const isReady = !starting && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) views.hideSplash();
  }, [isReady, views]);

  return (
    <SafeAreaView edges={["top", "left", "right"]} style={useStyles().screen}>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={Crashed} onError={(error) => crashReports.report(error)}>
        {isReady && account && (
          <SignedIn account={account}>
            <SignedInRoutes />
          </SignedIn>
        )}
        {isReady && !account && (
          <OverlayHost>
            <NavigationContainer theme={theme}>
              <SignedOutRoutes />
            </NavigationContainer>
          </OverlayHost>
        )}
      </ErrorBoundary>
      <Toasts />
    </SafeAreaView>
  );
}

const useStyles = themed((palette) => ({ screen: { flex: 1, backgroundColor: palette.page } }));
