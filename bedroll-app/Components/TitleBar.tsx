import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../helper/tokens";
import { IconButton } from "./Button";
import { Words } from "./Words";

/** The head of an inner page. Its children sit beside the back chevron. */
export function TitleBar({
  title,
  onBack,
  children,
}: {
  title: string;
  onBack?(): void;
  children?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.inner}>
      <IconButton label="Back" icon="chevron-back" onPress={onBack ?? navigation.goBack} />
      {children}
      <Words role="heading" kind="title" numberOfLines={2} style={styles.innerTitle}>
        {title}
      </Words>
    </View>
  );
}

export function TabTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.tab}>
      <Words role="heading" kind="tabTitle">
        {title}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inner: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.lg, paddingVertical: SPACE.xs },
  innerTitle: { flex: 1, textAlign: "right", marginLeft: SPACE.md },
  tab: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});
