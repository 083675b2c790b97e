import { linkStateAfter } from "../Cover/link/linkState";
import { LINK_ADVICE } from "../helper/linkAdvice";
import { PlainError } from "../helper/PlainError";
import { LinkError } from "../Ports/CoverLink";
import { usePorts } from "../Providers/contexts";

/** Puts any failure into words for the owner, and reports those that nobody expected. */
export function useExplain(): (error: unknown) => string {
  const { crashReports } = usePorts();
  return (error) => {
    if (error instanceof PlainError) return error.message;
    if (error instanceof LinkError) {
      const { title, text } = LINK_ADVICE[linkStateAfter(error)];
      return `${title}. ${text}`;
    }
    crashReports.report(error);
    return "Something went wrong. Try again.";
  };
}
