import { useNavigation } from "@react-navigation/native";
import { useToast } from "./useToast";

/** Ends a form's page with a word that it worked. The owner may have left it already. */
export function useFinish(): (text: string) => void {
  const navigation = useNavigation();
  const toast = useToast();
  return (text) => {
    toast.done(text);
    if (navigation.isFocused()) navigation.goBack();
  };
}
