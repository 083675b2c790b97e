import { decode } from "html-entities";
import type { MarkedToken, Token } from "marked";
import { createContext, use, type ReactNode } from "react";
import { Text } from "react-native";
import { isHttps } from "../../helper/addresses";
import { FONT } from "../../helper/tokens";
import { themed } from "../../Providers/Palette";

export const OpenLinkContext = createContext<((url: string) => void) | null>(null);

/** The spans within one block of text. */
export function Inline({ tokens }: { tokens: Token[] }): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => <Span key={index} token={token} />);
}

function Span({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  const openLink = use(OpenLinkContext);
  const inner = "tokens" in token && token.tokens && <Inline tokens={token.tokens} />;

  switch (token.type) {
    case "strong":
    case "em":
    case "del":
      return <Text style={styles[token.type]}>{inner}</Text>;
    case "link":
      if (!isHttps(token.href)) return inner;
      return (
        <Text
          role="link"
          onPress={() => openLink?.(decode(token.href, { scope: "strict" }))}
          style={styles.link}
        >
          {inner}
        </Text>
      );
    case "codespan":
      return <Text style={styles.code}>{token.text}</Text>;
    case "br":
      return "\n";
    case "text":
    case "image":
    case "escape":
      // An editor's wrapped lines are one paragraph.
      return inner || decode(token.text, { scope: "strict" }).replace(/\s*\n\s*/g, " ");
    default:
      return token.raw;
  }
}

const useStyles = themed((palette) => ({
  strong: { fontFamily: FONT.bold },
  em: { fontFamily: FONT.italic },
  del: { textDecorationLine: "line-through" },
  link: { color: palette.accent, textDecorationLine: "underline" },
  code: { fontFamily: FONT.medium, backgroundColor: palette.raised },
}));
