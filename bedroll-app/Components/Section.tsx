import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../helper/tokens";
import { Words } from "./Words";

export function Section({ title, children }: { title?: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Words role="heading" aria-level={2} kind="section">
          {title}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm, marginBottom: SPACE.xs } });
