import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../helper/tokens";
import { themed } from "../Providers/Palette";
import { Card, RowLine, type RowProps } from "./Row";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

interface Props<Value> extends RowProps {
  choices: readonly Value[];
  describe(choice: Value): string;
  value: Value | undefined;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>({ choices, describe, value, onChange, ...row }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <RowLine {...row} />
      <View role="radiogroup" aria-label={row.label} style={styles.choices}>
        {choices.map((choice) => (
          <Touchable
            key={describe(choice)}
            role="radio"
            aria-checked={choice === value}
            disabled={row.disabled}
            onPress={() => onChange(choice)}
            style={[styles.choice, choice === value && styles.chosen]}
          >
            <Words kind="label" tone={choice === value ? "onAmber" : "text"} centered>
              {describe(choice)}
            </Words>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, marginBottom: SPACE.xs },
  choice: {
    flexGrow: 1,
    flexBasis: "30%",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.row,
    backgroundColor: palette.raised,
  },
  // The shape changes too, so that the choice isn't shown by colour alone.
  chosen: { backgroundColor: palette.amber, borderRadius: RADIUS.pill },
}));
