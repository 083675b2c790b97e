import type { NewsItem } from "@bedroll/contract";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../Components/Button";
import { Icon } from "../../Components/Icon";
import { NotLoaded } from "../../Components/StaleBanner";
import { Words } from "../../Components/Words";
import { SPACE } from "../../helper/tokens";
import type { Action } from "../../hooks/useAction";
import type { ArticleList } from "../../hooks/useNewsFeed";
import { ArticleCard, ArticleSkeletons } from "./ArticleCard";
import { usePlaceOverLock } from "./usePlaceOverLock";

interface Props {
  list: ArticleList;
  empty: ReactElement;
  /** Gives the first article the large card. */
  lead?: boolean;
  pull?: Action;
}

export function Articles({ list, empty, lead = false, pull }: Props): ReactNode {
  const { items, freshness, older, loadOlder } = list;
  const ref = useRef<FlashListRef<NewsItem>>(null);
  useScrollToTop(ref);
  const { locked, firstVisible = 0 } = usePlaceOverLock(ref);
  if (locked) return null;

  const notLoaded = (
    <NotLoaded freshness={freshness}>
      <ArticleSkeletons lead={lead} />
    </NotLoaded>
  );
  return (
    <FlashList
      ref={ref}
      data={items}
      initialScrollIndex={firstVisible > 0 && items?.[firstVisible] ? firstVisible : undefined}
      keyExtractor={({ id }) => id}
      getItemType={(_item, index) => (lead && index === 0 ? "lead" : "row")}
      renderItem={({ item, index }) => <ArticleCard item={item} lead={lead && index === 0} />}
      ListEmptyComponent={items ? empty : notLoaded}
      ListFooterComponent={
        older === "none" ? null : <OlderRow failed={older === "failed"} onRetry={loadOlder} />
      }
      onEndReached={() => older === "idle" && loadOlder()}
      onEndReachedThreshold={1.5}
      onRefresh={pull?.run}
      refreshing={pull?.busy}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function OlderRow({ failed, onRetry }: { failed: boolean; onRetry(): void }): ReactNode {
  return (
    <View style={styles.older}>
      <Words tone="muted">{failed ? "Couldn't load older articles" : "Loading older articles…"}</Words>
      {failed ? (
        <Button label="Retry" look="secondary" onPress={onRetry} />
      ) : (
        <Icon name="ellipse" tone="muted" busy />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg },
  older: { alignItems: "center", gap: SPACE.sm, padding: SPACE.lg },
});
