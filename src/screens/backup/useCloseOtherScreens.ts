import { useNavigation } from "expo-router";

import { useToast } from "@/components/overlay/useToast";

/**
 * A link can open the drawer above a form, which would write its old content into a restored or
 * emptied journal. The returned function, for a drawer screen, closes every screen beneath it. It
 * returns false when a form with unsaved changes stays open.
 */
export function useCloseOtherScreens(): () => boolean {
  const navigation = useNavigation();
  const showToast = useToast();

  return () => {
    const stack = navigation.getParent();
    const isAlone = () => (stack?.getState().routes.length ?? 1) === 1;
    if (isAlone()) return true;

    stack?.dispatch((state) => ({
      type: "RESET",
      payload: { ...state, index: 0, routes: state.routes.slice(-1) },
    }));
    if (!isAlone()) showToast("Close what you were writing, then try again.");
    return isAlone();
  };
}
