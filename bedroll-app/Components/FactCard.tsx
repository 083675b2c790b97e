import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../helper/tokens";
import { Card } from "./Row";
import { Words } from "./Words";

export function FactCard({ facts }: { facts: Record<string, string> }): ReactNode {
  return (
    <Card>
      {Object.entries(facts).map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <Words tone="muted">{label}</Words>
          <Words kind="label" selectable style={styles.value}>
            {value}
          </Words>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACE.lg },
  value: { flexShrink: 1, maxWidth: "100%" },
});
