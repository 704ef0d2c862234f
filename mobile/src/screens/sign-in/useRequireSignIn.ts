import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useOfflineClient } from "../../offline/react/useSession";
import type { Scope } from "../../offline/scope";

/**
 * Returns a function that runs `action` for a signed-in user. For a guest it opens Sign-in first,
 * so `action` must use its `scope` argument and not a scope captured earlier.
 */
export function useRequireSignIn(): (action: (scope: Scope) => void) => void {
  const navigation = useRootNavigation();
  const client = useOfflineClient();
  return (action) => {
    if (client.getScope().userId) return action(client.getScope());
    const unsubscribe = navigation.addListener("focus", () => {
      unsubscribe();
      if (client.getScope().userId) action(client.getScope());
    });
    navigation.navigate("SignIn");
  };
}
