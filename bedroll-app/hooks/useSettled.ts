import { useEffect, useState } from "react";
import { usePorts } from "../Providers/contexts";

const TYPING_PAUSE_MS = 250;

/** Search text, once the typing has paused. Clearing it takes effect at once. */
export function useSettled(typed: string): string {
  const { clock } = usePorts();
  const text = typed.trim();
  const [settled, setSettled] = useState(text);
  useEffect(() => clock.after(text ? TYPING_PAUSE_MS : 0, () => setSettled(text)), [clock, text]);
  return text && settled;
}
