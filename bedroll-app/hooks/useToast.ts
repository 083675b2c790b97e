import Toast from "react-native-toast-message";
import { usePorts } from "../Providers/contexts";
import { useExplain } from "./useExplain";

interface Toaster {
  done(text: string): void;
  warn(text: string): void;
  failed(error: unknown): void;
}

export function useToast(): Toaster {
  const { feedback } = usePorts();
  const explain = useExplain();

  function show(type: "success" | "error", text: string): void {
    Toast.show({ type, text1: text });
    feedback.announce(text);
  }
  return {
    done: (text) => show("success", text),
    warn: (text) => show("error", text),
    failed: (error) => show("error", explain(error)),
  };
}
