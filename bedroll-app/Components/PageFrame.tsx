import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "../helper/tokens";
import { themed } from "../Providers/Palette";

export const PAGE_PADDING = { flexGrow: 1, padding: SPACE.lg, paddingTop: SPACE.sm };

interface Props {
  header?: ReactNode;
  /** "fixed" is for a page that does its own scrolling. */
  layout?: "scroll" | "centered" | "fixed";
  children: ReactNode;
}

export function PageFrame({ header, layout = "scroll", children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.page, { paddingBottom: isAboveTabs ? 0 : bottom }]}>
      {header}
      {layout === "fixed" ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, layout === "centered" && styles.centered]}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { ...PAGE_PADDING, gap: SPACE.lg },
  centered: { justifyContent: "center", padding: SPACE.xl, paddingTop: SPACE.xl },
}));
