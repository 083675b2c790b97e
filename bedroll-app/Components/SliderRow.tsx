import Slider from "@react-native-community/slider";
import type { KeyboardEvent, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE, TARGET } from "../helper/tokens";
import { usePalette } from "../Providers/Palette";
import { Card, RowLine, type RowProps } from "./Row";
import { Words } from "./Words";

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -100,
  End: 100,
};

interface Props extends RowProps {
  value: number | undefined;
  onChange(value: number): void;
}

/** A percentage. */
export function SliderRow({ value, onChange, ...row }: Props): ReactNode {
  const palette = usePalette();
  const color = row.disabled ? palette.outline : palette.amber;

  function change(to: number): void {
    const percent = Math.min(100, Math.max(0, Math.round(to)));
    if (percent !== value && !row.disabled) onChange(percent);
  }

  // The slider has no keyboard handling of its own.
  function onKeyDown(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined) return;
    event.preventDefault();
    change((value ?? 0) + step);
  }

  return (
    <Card>
      <RowLine {...row}>
        <Words kind="row" tone="muted">
          {value === undefined ? "–" : `${value}%`}
        </Words>
      </RowLine>
      <Slider
        aria-label={row.label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={value ?? 0}
        aria-disabled={row.disabled}
        tabIndex={row.disabled ? -1 : 0}
        {...{ onKeyDown }}
        disabled={row.disabled}
        minimumValue={0}
        maximumValue={100}
        step={1}
        tapToSeek
        value={value}
        onValueChange={change}
        minimumTrackTintColor={color}
        maximumTrackTintColor={palette.line}
        thumbTintColor={color}
        style={styles.slider}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { height: TARGET, marginVertical: -SPACE.sm } });
