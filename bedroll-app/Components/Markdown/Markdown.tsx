import { lexer, type MarkedToken, type Token, type Tokens } from "marked";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../helper/tokens";
import { themed } from "../../Providers/Palette";
import { Picture } from "../Picture";
import { Card } from "../Row";
import { Words } from "../Words";
import { Inline, OpenLinkContext } from "./Inline";
import { Table } from "./Table";

/** An article's body in the app's own type. Raw HTML is shown as the text that it is. */
export function Markdown({ source, onLink }: { source: string; onLink(url: string): void }): ReactNode {
  const blocks = useMemo(() => <Blocks tokens={lexer(source)} />, [source]);
  return <OpenLinkContext value={onLink}>{blocks}</OpenLinkContext>;
}

function Blocks({ tokens }: { tokens: Token[] }): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => <Block key={index} token={token} />);
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case "heading":
      return (
        <Words
          role="heading"
          aria-level={Math.max(2, token.depth)}
          kind={token.depth <= 2 ? "section" : "row"}
          style={styles.heading}
        >
          <Inline tokens={token.tokens} />
        </Words>
      );
    case "paragraph":
    case "text":
      return <Paragraph tokens={token.tokens ?? [token]} />;
    case "blockquote":
      return (
        <View style={styles.quote}>
          <Blocks tokens={token.tokens} />
        </View>
      );
    case "list":
      return <List list={token} />;
    case "table":
      return <Table table={token} />;
    case "hr":
      return <View style={styles.rule} />;
    case "code":
      return (
        <Card>
          <Words>{token.text}</Words>
        </Card>
      );
    case "html":
      return <Words kind="reading">{token.raw.trim()}</Words>;
    default:
      return null;
  }
}

/** An image can't sit inside text on a phone, so it splits its paragraph. */
function Paragraph({ tokens }: { tokens: Token[] }): ReactNode {
  const styles = useStyles();
  const at = tokens.findIndex(({ type }) => type === "image");
  const image = tokens[at] as Tokens.Image | undefined;
  if (!image) {
    const isBlank = tokens.every(({ raw }) => raw.trim() === "");
    return isBlank ? null : (
      <Words kind="reading">
        <Inline tokens={tokens} />
      </Words>
    );
  }
  return (
    <>
      <Paragraph tokens={tokens.slice(0, at)} />
      <View style={styles.tightStack}>
        <Picture url={image.href} alt={image.text} fit="contain" style={styles.image} />
        <Words aria-hidden kind="caption" tone="muted">
          {image.text}
        </Words>
      </View>
      <Paragraph tokens={tokens.slice(at + 1)} />
    </>
  );
}

function List({ list }: { list: Tokens.List }): ReactNode {
  const styles = useStyles();
  const markerOf = ({ task, checked }: Tokens.ListItem, index: number): string => {
    if (task) return checked ? "☑" : "☐";
    return list.ordered ? `${Number(list.start) + index}.` : "•";
  };
  return (
    <View role="list" style={styles.tightStack}>
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Words kind="reading" tone="accent">
            {markerOf(item, index)}
          </Words>
          <View style={[styles.tightStack, styles.itemBody]}>
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  heading: { marginTop: SPACE.sm, marginBottom: -SPACE.sm },
  quote: { gap: SPACE.md, paddingLeft: SPACE.lg, borderLeftWidth: 3, borderColor: palette.amber },
  rule: { height: 1, backgroundColor: palette.line },
  image: { borderRadius: RADIUS.row },
  tightStack: { gap: SPACE.xs },
  item: { flexDirection: "row", gap: SPACE.md },
  itemBody: { flex: 1 },
}));
