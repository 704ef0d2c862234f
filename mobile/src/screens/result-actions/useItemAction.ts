import { showErrorToast } from "../../components/Toast";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import type { Scope } from "../../offline/scope";
import { copyItemPhotos } from "../../services/mistakes/add-result";
import type { StudyItem } from "../../services/search/study-item";
import { useRequireSignIn } from "../sign-in/useRequireSignIn";

/** `isResultClosed` is true when a guest signed in without keeping the search that was open. */
type ItemAction = (scope: Scope, isResultClosed: boolean) => Promise<void> | void;

/**
 * Returns a function that runs an action on `item` for a signed-in user. Signing in unmounts the
 * caller, so the action must not depend on component state.
 */
export function useItemAction(item: StudyItem): (action: ItemAction) => void {
  const itemScope = useScope();
  const navigation = useRootNavigation();
  const requireSignIn = useRequireSignIn();

  const runAction = async (scope: Scope, action: ItemAction) => {
    if (scope === itemScope || !item.search) return action(scope, false);
    await copyItemPhotos(itemScope, scope, item);
    const isResultClosed = !(await scope.records.getRecord("search", item.search.id));
    if (isResultClosed) navigation.goBack();
    return action(scope, isResultClosed);
  };
  return (action) => requireSignIn((scope) => void runAction(scope, action).catch(showErrorToast));
}
