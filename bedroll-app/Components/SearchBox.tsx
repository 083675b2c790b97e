import { SEARCH_MAX } from "@bedroll/contract";
import { useState, type ReactNode } from "react";
import { TextInput, View } from "react-native";
import { SPACE } from "../helper/tokens";
import { themed, usePalette } from "../Providers/Palette";
import { IconButton } from "./Button";
import { useInputStyles } from "./Field";
import { Icon } from "./Icon";

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
}): ReactNode {
  const inputStyles = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputStyles.box, useStyles().box, focused && inputStyles.focused]}>
      <Icon name="search" tone="muted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={SEARCH_MAX}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={inputStyles.input}
      />
      {value !== "" && (
        <IconButton label="Clear search" icon="close-circle" tone="muted" onPress={() => onChange("")} />
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({ box: { paddingLeft: SPACE.md, borderColor: palette.card } }));
