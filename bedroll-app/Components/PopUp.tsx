import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Overlay } from "./Overlays";

/** A card over the blurred page. */
export function PopUp({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Overlay onClose={onClose}>
      <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />
      <ScrollView contentContainerStyle={styles.center}>
        <View role="alertdialog" aria-modal aria-label={label} style={styles.card}>
          {children}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themed((palette) => ({
  center: { flexGrow: 1, justifyContent: "center", padding: SPACE.xl },
  card: {
    gap: SPACE.sm,
    padding: SPACE.xl,
    paddingTop: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
