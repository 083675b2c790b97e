import type { TextStyle } from "react-native";

export const DARK = {
  page: "#121211",
  card: "#232220",
  raised: "#33312D",
  line: "#44413C",
  outline: "#7D786F",
  text: "#FAF8F4",
  muted: "#B5B0A6",
  /** Work-light amber, as a fill. */
  amber: "#FFB224",
  onAmber: "#1C1300",
  /** The amber as text or a thin line. */
  accent: "#FFB224",
  amberWash: "#3A2C10",
  red: "#C4281C",
  onRed: "#FFFFFF",
  danger: "#FF8177",
  scrim: "#000000A6",
};

export type Palette = typeof DARK;
export type Tone = "text" | "muted" | "accent" | "danger" | "onAmber" | "onRed" | "page";

export const LIGHT: Palette = {
  ...DARK,
  page: "#F3F1EC",
  card: "#FFFFFF",
  raised: "#E6E2DA",
  line: "#D3CEC4",
  outline: "#857F74",
  text: "#1A1917",
  muted: "#5C574F",
  accent: "#855000",
  amberWash: "#FFEBC2",
  danger: "#B3261E",
  scrim: "#1A191773",
};

export const FONT = {
  regular: "IBMPlexSans_400Regular",
  italic: "IBMPlexSans_400Regular_Italic",
  medium: "IBMPlexSans_500Medium",
  bold: "IBMPlexSans_700Bold",
};

export const TYPE = {
  tabTitle: { fontFamily: FONT.bold, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: FONT.bold, fontSize: 25, lineHeight: 32 },
  section: { fontFamily: FONT.bold, fontSize: 19, lineHeight: 25 },
  row: { fontFamily: FONT.medium, fontSize: 17, lineHeight: 23 },
  reading: { fontFamily: FONT.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { row: 10, card: 16, pill: 999 };
/** The least size of anything that can be tapped. */
export const TARGET = 48;
/** How far text may grow where its place on the screen is fixed. */
export const TIGHT_TEXT_SCALE = 1.3;

/** A cover unrolling from its coil, slat by slat: a stroke 8 wide in a box of 100. */
export const LOGO_PATH =
  "M31 50 a6.5 6.5 0 0 0 0 -13 a13 13 0 0 0 0 26 a19.5 19.5 0 0 0 0 -39 a26 26 0 0 0 0 52 H60 M72 76 H77 M89 76 H94";
