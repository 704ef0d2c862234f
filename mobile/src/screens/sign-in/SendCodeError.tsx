import moment from "moment";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../api/api-error";
import { Banner } from "../../components/Banner";
import { InlineError } from "../../components/ErrorState";

/** An SMS limit can last for hours, so its message says when it ends. */
export function SendCodeError({ error }: { error: unknown }) {
  const { t } = useTranslation("signIn");
  if (!(error instanceof ApiError) || error.code !== "RATE_LIMITED")
    return <InlineError error={error} />;
  const time = moment.duration(error.details.retryAfterSeconds, "seconds").humanize(true);
  return (
    <Banner tone="error" title={t("phone.limited")} message={t("phone.limitedDetail", { time })} />
  );
}
