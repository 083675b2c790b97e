import type { Tokens } from "marked";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACE } from "../../helper/tokens";
import { themed } from "../../Providers/Palette";
import { Words } from "../Words";
import { Inline } from "./Inline";

const COLUMN_WIDTH = 96;

/** Columns grow with the text size, and the table scrolls sideways when they no longer fit. */
export function Table({ table }: { table: Tokens.Table }): ReactNode {
  const styles = useStyles();
  const width = COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.grow}>
      <View role="table" style={styles.grow}>
        {[table.header, ...table.rows].map((cells, row) => (
          <View key={row} role="row" style={[styles.row, row === 0 ? styles.header : styles.ruled]}>
            {cells.map(({ tokens, header, align }, column) => (
              <View key={column} role={header ? "columnheader" : "cell"} style={[styles.cell, { width }]}>
                <Words kind={header ? "label" : "body"} style={{ textAlign: align ?? "left" }}>
                  <Inline tokens={tokens} />
                </Words>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  frame: { flexGrow: 0, borderRadius: RADIUS.row, backgroundColor: palette.card },
  grow: { flexGrow: 1 },
  row: { flexDirection: "row" },
  header: { backgroundColor: palette.raised },
  ruled: { borderTopWidth: 1, borderColor: palette.raised },
  cell: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
