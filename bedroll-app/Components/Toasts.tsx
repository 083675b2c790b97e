import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Icon } from "./Icon";
import { Words } from "./Words";

const ABOVE_TABS = 76;

const CONFIG: ToastConfig = {
  success: (toast) => <ToastCard {...toast} />,
  error: (toast) => <ToastCard {...toast} />,
};

/** Toasts take no touches, so one can never stand between a thumb and Pause. */
export function Toasts(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={useStyles().layer}>
      <Toast config={CONFIG} position="bottom" bottomOffset={bottom + ABOVE_TABS} swipeable={false} />
    </View>
  );
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role={type === "error" ? "alert" : "status"} style={styles.card}>
      <Icon name={type === "error" ? "alert-circle" : "checkmark-circle"} tone="page" />
      <Words kind="label" tone="page" style={styles.text}>
        {text1}
      </Words>
    </View>
  );
}

const useStyles = themed((palette) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    maxWidth: "90%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.row,
    backgroundColor: palette.text,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
}));
