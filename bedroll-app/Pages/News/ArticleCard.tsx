import type { NewsItem } from "@bedroll/contract";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Picture } from "../../Components/Picture";
import { Touchable } from "../../Components/Touchable";
import { useHugeText, Words } from "../../Components/Words";
import { excerptOf } from "../../helper/articleText";
import { formatDay } from "../../helper/format";
import { RADIUS, SPACE } from "../../helper/tokens";
import { useIsUnread } from "../../hooks/useArticle";
import { themed } from "../../Providers/Palette";
import type { Navigation } from "../routeParams";

export const ArticleCard = memo(function ArticleCard({
  item,
  lead,
}: {
  item: NewsItem;
  lead: boolean;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const hugeText = useHugeText();
  const isUnread = useIsUnread(item.id);
  return (
    <Touchable
      testID="article-card"
      onPress={() => navigation.navigate("Article", { newsId: item.id })}
      style={[styles.card, !lead && styles.row]}
    >
      {(lead || !hugeText) && <Picture url={item.imageUrl} style={!lead && styles.thumbnail} />}
      <View style={lead ? styles.leadWords : styles.rowWords}>
        <Words kind="caption" tone="muted">
          {isUnread && (
            <Words kind="caption" tone="accent">
              {"● Unread · "}
            </Words>
          )}
          {formatDay(item.publishedAt)}
        </Words>
        <Words kind={lead ? "section" : "row"} numberOfLines={4}>
          {item.title}
        </Words>
        <Words kind={lead ? "body" : "caption"} tone="muted" numberOfLines={2}>
          {excerptOf(item.body)}
        </Words>
      </View>
    </Touchable>
  );
});

export function ArticleSkeletons({ lead }: { lead: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading news">
      {[lead, false, false, false].map((isLead, index) => (
        <View key={index} style={[styles.card, !isLead && styles.row]}>
          <Picture url={null} style={!isLead && styles.thumbnail} />
          <View style={isLead ? styles.leadWords : styles.rowWords}>
            <View style={[styles.bone, { width: "30%" }]} />
            <View style={[styles.bone, { width: "90%" }]} />
            <View style={[styles.bone, { width: "65%" }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: {
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: palette.card,
  },
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.md, padding: SPACE.md },
  thumbnail: { width: 80, aspectRatio: 1, borderRadius: RADIUS.row },
  leadWords: { gap: SPACE.xs, padding: SPACE.lg },
  rowWords: { flex: 1, gap: 2 },
  bone: { height: 14, marginVertical: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: palette.raised },
}));
