import type { ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { SPACE } from "../helper/tokens";
import { PAGE_PADDING, PageFrame } from "./PageFrame";
import { Section } from "./Section";

const FIRST_ROWS = 10;

interface Props<Item> {
  header: ReactNode;
  groups: { title?: string; data?: Item[] }[];
  renderRow(item: Item): ReactNode;
  /** Above the rows. With no rows it has the whole page. */
  children: ReactNode;
  /** Under the rows, if there are any. */
  footer?: ReactNode;
}

/** A page of any number of rows, which mounts only those near the screen. */
export function ListPage<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { header, groups, renderRow, children, footer } = props;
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
