import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { themed } from "../Providers/Palette";
import { Logo } from "./Logo";

interface Props {
  url: string | null;
  /** Without one, the picture is decoration. */
  alt?: string;
  fit?: "cover" | "contain";
  style?: StyleProp<ViewStyle>;
}

/** Holds its size from the start, and shows the logo for as long as there is no image. */
export function Picture({ url, alt, fit = "cover", style }: Props): ReactNode {
  const [loaded, setLoaded] = useState<string | null>(null);
  const [broken, setBroken] = useState<string | null>(null);
  const described = alt
    ? ({ accessible: true, role: "img", "aria-label": alt } as const)
    : { "aria-hidden": true };
  return (
    <View {...described} style={[useStyles().frame, style]}>
      {(!url || url !== loaded) && <Logo size={48} color="outline" />}
      {url !== null && url !== broken && (
        <Image
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          contentFit={fit}
          onLoad={() => setLoaded(url)}
          onError={() => setBroken(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: palette.raised,
  },
}));
