import { useRef, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

/** Ends its children at the keyboard's top. Android draws edge to edge, so it needs this as iOS does. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<View>(null);
  // KeyboardAvoidingView knows its place only within its parent, and bars above it come and go.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measure((_x, _y, _width, _height, _left, pageY) => setTop(pageY))}
      style={styles.fill}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
