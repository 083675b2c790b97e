import { useState } from "react";
import { useToast } from "./useToast";

export interface Action<Input = void> {
  run(input: Input): void;
  busy: boolean;
  /** What it is running with, while it runs. */
  input?: Input;
}

/** Something that a tap starts. A failure becomes a toast, and so does any text that it resolves with. */
export function useAction<Input = void>(work: (input: Input) => Promise<string | void>): Action<Input> {
  const toast = useToast();
  const [running, setRunning] = useState<{ input: Input } | null>(null);

  function run(input: Input): void {
    if (running) return;
    setRunning({ input });
    void work(input)
      .then((text) => text && toast.done(text), toast.failed)
      .then(() => setRunning(null));
  }
  return { run, busy: running !== null, input: running?.input };
}
