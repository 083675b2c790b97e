import { useNavigation } from "@react-navigation/native";
import type { ButtonProps } from "../../Components/Button";
import type { LinkAdvice } from "../../helper/linkAdvice";
import { useHandoff } from "../../hooks/useHandoff";
import type { Navigation } from "../routeParams";

/** Turns a piece of connection advice into its button. */
export function useRemedy(
  tryAgain: (how: "reconnect" | "enterPin") => void,
): (advice: LinkAdvice) => ButtonProps {
  const navigation = useNavigation<Navigation>();
  const handOff = useHandoff();
  return ({ action, remedy }) => ({
    label: action,
    look: remedy === "help" ? "secondary" : "primary",
    onPress() {
      if (remedy === "reconnect" || remedy === "enterPin") tryAgain(remedy);
      else if (remedy === "help") navigation.navigate("ConnectionHelp");
      else handOff((handoff) => handoff.settings(remedy));
    },
  });
}
