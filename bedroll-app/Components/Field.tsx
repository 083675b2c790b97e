import { use, useState, type ReactNode } from "react";
import { useController, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";
import { RADIUS, SPACE, TARGET, TYPE } from "../helper/tokens";
import { usePorts } from "../Providers/contexts";
import { themed, usePalette } from "../Providers/Palette";
import { IconButton } from "./Button";
import { InSheetContext } from "./Sheet";
import { Words } from "./Words";

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  failure?: string;
}

const UNCORRECTED = { autoCapitalize: "none", autoCorrect: false } as const;

/** The keyboard, and the hints that password managers go by. */
const KINDS = {
  text: {},
  email: { ...UNCORRECTED, inputMode: "email", autoComplete: "email", textContentType: "username" },
  password: { ...UNCORRECTED, secureTextEntry: true, autoComplete: "current-password" },
  newPassword: { ...UNCORRECTED, secureTextEntry: true, autoComplete: "new-password" },
  pin: { inputMode: "numeric", secureTextEntry: true, autoComplete: "off" },
  code: { inputMode: "numeric", autoComplete: "one-time-code" },
  message: {
    multiline: true,
    textAlignVertical: "top",
    enterKeyHint: "enter",
    submitBehavior: "newline",
    onSubmitEditing: undefined,
  },
} satisfies Record<string, TextInputProps>;

interface Props<Values extends FieldValues> extends TextInputProps {
  form: Form<Values>;
  name: Path<Values>;
  label: string;
  kind?: keyof typeof KINDS;
  hint?: string;
  /** Where the keyboard's Next goes. The last field has Done, which submits. */
  next?: Path<Values>;
}

export function Field<Values extends FieldValues>({
  form,
  name,
  label,
  kind = "text",
  hint = kind === "newPassword" ? "At least 8 characters" : undefined,
  next,
  ...input
}: Props<Values>): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  const { SheetInput } = usePorts().views;
  const Input = use(InSheetContext) ? SheetInput : TextInput;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSecret = "secureTextEntry" in KINDS[kind];
  const error = fieldState.error?.message;

  return (
    <View style={styles.field}>
      <Words kind="label" aria-hidden>
        {label}
      </Words>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        <Input
          ref={ref}
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          enterKeyHint={next ? "next" : "done"}
          submitBehavior={next ? "submit" : "blurAndSubmit"}
          onSubmitEditing={() => (next ? form.setFocus(next) : form.submit())}
          placeholderTextColor={palette.muted}
          {...KINDS[kind]}
          {...input}
          secureTextEntry={isSecret && !revealed}
          style={[styles.input, kind === "message" && styles.message]}
        />
        {isSecret && (
          <IconButton
            label={revealed ? "Hide what I type" : "Show what I type"}
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {(error ?? hint) !== undefined && (
        <Words role={error ? "alert" : undefined} kind="caption" tone={error ? "danger" : "muted"}>
          {error ?? hint}
        </Words>
      )}
    </View>
  );
}

export const useInputStyles = themed((palette) => ({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 3px ${palette.amberWash}` },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: SPACE.md,
    fontFamily: TYPE.reading.fontFamily,
    fontSize: TYPE.reading.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  message: { minHeight: 160 },
}));
