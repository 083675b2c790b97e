import type { ComponentType, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

export interface VideoProps {
  youtubeId: string;
  width: number;
  height: number;
  onFailure(): void;
}

/** The views that work only on a phone. */
export interface Views {
  Video: ComponentType<VideoProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** Called once the first real screen is ready. */
  hideSplash(): void;
}
