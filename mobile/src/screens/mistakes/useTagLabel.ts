import { useTranslation } from "react-i18next";
import { isCauseTag } from "../../services/mistakes/tags";

/** Returns a function that translates a cause and leaves a free tag as it was typed. */
export function useTagLabel(): (tag: string) => string {
  const { t } = useTranslation("mistakes");
  return (tag) => (isCauseTag(tag) ? t(`causes.${tag}`) : tag);
}
