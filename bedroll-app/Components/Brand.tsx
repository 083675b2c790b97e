import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../helper/tokens";
import { Logo } from "./Logo";
import { Words } from "./Words";

/** The head of the pages that come before the tabs. */
export function Brand({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <View style={styles.brand}>
      <Logo size={84} />
      <Words role="heading" kind="tabTitle" centered>
        {title}
      </Words>
      <Words tone="muted" centered>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: "center", gap: SPACE.xs, marginBottom: SPACE.sm } });
