import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

export function PillTabs({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  if (useKeyboardShown()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}>
      {state.routes.map(({ key, name }, index) => {
        const focused = index === state.index;
        const { tabBarIcon, tabBarBadge } = descriptors[key]?.options ?? {};
        const open = (): void => {
          navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={tabBarBadge ? `${name}, ${tabBarBadge} unread` : name}
            aria-selected={focused}
            onPress={open}
            style={[styles.tab, focused && styles.pill]}
          >
            {tabBarIcon?.({ focused, color: "", size: 24 })}
            {focused && (
              <Words
                kind="label"
                tone="onAmber"
                tight
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {name}
              </Words>
            )}
            {tabBarBadge !== undefined && (
              <View style={[styles.badge, !focused && styles.overIcon]}>
                <Words kind="caption" tone="page" tight centered numberOfLines={1}>
                  {tabBarBadge}
                </Words>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setShown(true)),
      Keyboard.addListener("keyboardDidHide", () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}

const useStyles = themed((palette) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.sm,
    backgroundColor: palette.card,
  },
  tab: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACE.xs,
    minWidth: 104,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.amber,
  },
  label: { flexShrink: 1 },
  overIcon: { position: "absolute", top: 2, left: "50%" },
  badge: {
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
  },
}));
