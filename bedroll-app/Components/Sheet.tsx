import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { createContext, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Button, type ButtonProps } from "./Button";
import { Overlay } from "./Overlays";
import { Words } from "./Words";

/** Tells a field to use the input that keeps its sheet above the keyboard. */
export const InSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  text?: string;
  onClose(): void;
}

/** Open for as long as it is rendered, so a closed sheet leaves nothing behind to swallow a touch. */
export function Sheet({
  title,
  text,
  onClose,
  cancelLook = "quiet",
  children,
}: SheetProps & { cancelLook?: ButtonProps["look"]; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        onClose={onClose}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.content, { paddingBottom: bottom + SPACE.xl }]}
          >
            <Words role="heading" kind="section">
              {title}
            </Words>
            {text !== undefined && <Words tone="muted">{text}</Words>}
            <InSheetContext value>{children}</InSheetContext>
            <Button label="Cancel" look={cancelLook} onPress={onClose} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

// The library's own background and handle each announce themselves as a slider.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themed((palette) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  background: {
    backgroundColor: palette.card,
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    margin: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingTop: SPACE.xs },
}));
