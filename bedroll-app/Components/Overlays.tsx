import { Portal, PortalProvider } from "@gorhom/portal";
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";
import { useBackButton } from "../helper/useBackButton";
import { AboveKeyboard } from "./AboveKeyboard";

const CountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Where sheets and pop-ups are drawn. While one is up, screen readers can't reach the page behind it. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [count, setCount] = useState(0);
  return (
    <View style={styles.host}>
      <CountContext value={setCount}>
        <PortalProvider>
          <View aria-hidden={count > 0} collapsable={false} style={styles.host}>
            <AboveKeyboard>{children}</AboveKeyboard>
          </View>
        </PortalProvider>
      </CountContext>
    </View>
  );
}

export function Overlay({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  const setCount = use(CountContext);
  useBackButton(onClose);
  useEffect(() => {
    setCount?.((count) => count + 1);
    return () => setCount?.((count) => count - 1);
  }, [setCount]);

  return (
    <Portal>
      <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: "hidden" } });
