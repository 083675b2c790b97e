import type { ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { SPACE } from "../helper/tokens";
import { PAGE_PADDING, PageFrame } from "./PageFrame";
import { Section } from "./Section";
import { NotLoaded, StaleBanner, type Freshness } from "./StaleBanner";

const FIRST_ROWS = 10;

interface Props<Item> {
  header: ReactNode;
  /** `data` is undefined until it has loaded. */
  groups: { title?: string; data?: Item[] }[];
  renderRow(item: Item): ReactNode;
  freshness: Freshness;
  offlineText?: string;
  empty: ReactNode;
  /** Above all else. */
  children?: ReactNode;
  /** Under the rows, if there are any. */
  footer?: ReactNode;
}

/** A page of any number of rows from the server, which mounts only those near the screen. */
export function ListPage<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { header, groups, renderRow, freshness, offlineText, empty, children, footer } = props;
  const isLoaded = groups.some(({ data }) => data !== undefined);
  const sections = groups.flatMap(({ title, data }) => (data?.length ? { key: title, title, data } : []));
  return (
    <PageFrame layout="fixed" header={header}>
      <SectionList
        tabIndex={0}
        sections={sections}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        renderSectionHeader={({ section }) =>
          section.title === undefined ? null : (
            <View style={[styles.heading, section !== sections[0] && styles.afterGroup]}>
              <Section title={section.title} />
            </View>
          )
        }
        ListHeaderComponent={
          <>
            {children}
            {isLoaded ? (
              <StaleBanner freshness={freshness} offlineText={offlineText} />
            ) : (
              <NotLoaded freshness={freshness} />
            )}
            {isLoaded && sections.length === 0 && empty}
            {/* Leaves a gap only when something stands above it. */}
            <View />
          </>
        }
        ListHeaderComponentStyle={[styles.above, sections.length === 0 && styles.alone]}
        ListFooterComponent={sections.length > 0 ? <View style={styles.footer}>{footer}</View> : null}
        stickySectionHeadersEnabled={false}
        // Each group's header and footer count as rows here.
        initialNumToRender={FIRST_ROWS + 2 * sections.length}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_PADDING}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  above: { gap: SPACE.lg },
  alone: { flexGrow: 1 },
  heading: { paddingBottom: SPACE.xs },
  afterGroup: { paddingTop: SPACE.md },
  row: { paddingBottom: SPACE.sm },
  footer: { paddingTop: SPACE.md },
});
