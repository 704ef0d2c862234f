import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { IconComponent } from "../../components/Icon";
import type { SyncState } from "../../offline/sync/sync-status";

export const SYNC_STATE_ICONS: Record<SyncState, IconComponent> = {
  synced: CloudCheck,
  syncing: RefreshCw,
  offline: CloudOff,
  waiting: CloudOff,
  blocked: CloudAlert,
};
