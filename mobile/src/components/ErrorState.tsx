import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { describeError } from "../i18n/describe-error";
import { Banner } from "./Banner";
import { EmptyState } from "./EmptyState";

interface ErrorProps {
  error: unknown;
  onRetry?: () => void;
}

function useErrorContent({ error, onRetry }: ErrorProps) {
  const { t } = useTranslation();
  const { code, title, message } = describeError(error);
  const icon = code === "NETWORK_UNAVAILABLE" ? WifiOff : CircleAlert;
  return { icon, title, message, action: onRetry && { label: t("tryAgain"), onPress: onRetry } };
}

/** An error that replaces a screen's content. */
export function ErrorState(props: ErrorProps) {
  return <EmptyState iconColor="error" {...useErrorContent(props)} />;
}

/** An error beside content that remains usable. */
export function InlineError(props: ErrorProps) {
  return <Banner tone="error" {...useErrorContent(props)} />;
}
