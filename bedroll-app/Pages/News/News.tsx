import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../Components/Button";
import { EmptyState } from "../../Components/EmptyState";
import { PageFrame } from "../../Components/PageFrame";
import { SearchBox } from "../../Components/SearchBox";
import { StaleBanner } from "../../Components/StaleBanner";
import { TabTitle } from "../../Components/TitleBar";
import { SPACE } from "../../helper/tokens";
import { useAction } from "../../hooks/useAction";
import { useNewsFeed, useNewsSearch } from "../../hooks/useNewsFeed";
import { useSettled } from "../../hooks/useSettled";
import { useAccount } from "../../Providers/contexts";
import { Articles } from "./Articles";

export function News(): ReactNode {
  const { news } = useAccount();
  const [typed, setTyped] = useState("");
  const q = useSettled(typed);
  const feed = useNewsFeed();
  const search = useNewsSearch(q);
  const list = q ? search : feed;
  const hasUnread = useStore(news.unread, ({ ids }) => ids.length > 0);
  const pull = useAction(() => news.refresh().then(() => news.showHeldBack()));

  const title = (
    <TabTitle title="News">
      {hasUnread && <Button label="Mark all read" tight look="quiet" onPress={() => news.markAllRead()} />}
    </TabTitle>
  );
  return (
    <PageFrame layout="fixed" header={title}>
      <View style={styles.tools}>
        <SearchBox label="Search news" value={typed} onChange={setTyped} />
        {list.items && (
          <StaleBanner
            freshness={list.freshness}
            offlineText={q && "Searching only the articles saved on this phone."}
          />
        )}
      </View>
      <View style={styles.list}>
        {q ? (
          <Articles
            key={`search ${q}`}
            list={search}
            empty={
              <EmptyState icon="search" title="No matching articles" text="Try fewer or shorter words." />
            }
          />
        ) : (
          <Articles
            key={feed.edition}
            list={feed}
            lead
            pull={pull}
            empty={
              <EmptyState
                icon="newspaper-outline"
                title="No news yet"
                text="Product news and care tips will show up here."
              />
            }
          />
        )}
        {!q && feed.heldBack > 0 && (
          <View style={styles.pill}>
            <Button label="New articles" tight icon="arrow-up" onPress={() => news.showHeldBack()} />
          </View>
        )}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  tools: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  list: { flex: 1 },
  pill: {
    position: "absolute",
    top: SPACE.sm,
    alignSelf: "center",
    borderRadius: 999,
    boxShadow: "0 4px 16px #00000080",
  },
});
