import type { NewsItem } from "@bedroll/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { EmptyState } from "../../Components/EmptyState";
import { Markdown } from "../../Components/Markdown/Markdown";
import { PageFrame } from "../../Components/PageFrame";
import { Picture } from "../../Components/Picture";
import { Section } from "../../Components/Section";
import { NotLoaded } from "../../Components/StaleBanner";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { readingMinutes } from "../../helper/articleText";
import { formatDay } from "../../helper/format";
import { RADIUS } from "../../helper/tokens";
import { useArticle } from "../../hooks/useArticle";
import { useBrowse } from "../../hooks/useHandoff";
import type { PageProps } from "../routeParams";

export function Article({ route }: PageProps<"Article">): ReactNode {
  const { article, withdrawn, freshness } = useArticle(route.params.newsId);
  return (
    <PageFrame header={<TitleBar title="News" />}>
      {withdrawn && (
        <EmptyState
          icon="newspaper-outline"
          title="This article was withdrawn"
          text="Go back for the latest news."
        />
      )}
      {!withdrawn && (article ? <Story {...article} /> : <NotLoaded freshness={freshness} />)}
    </PageFrame>
  );
}

function Story({ title, body, imageUrl, publishedAt }: NewsItem): ReactNode {
  const browse = useBrowse();
  return (
    <>
      {imageUrl !== null && <Picture url={imageUrl} style={styles.hero} />}
      <Section>
        <Words role="heading" aria-level={2} kind="title" tight={false}>
          {title}
        </Words>
        <Words kind="caption" tone="muted">
          {formatDay(publishedAt)} · {readingMinutes(body)} min read
        </Words>
      </Section>
      <Markdown source={body} onLink={browse} />
    </>
  );
}

const styles = StyleSheet.create({ hero: { borderRadius: RADIUS.card } });
