import { PAGE_FILTERS, type PageFilter } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../components/Chip";

interface PageFilterChipsProps {
  value: PageFilter;
  onChange: (filter: PageFilter) => void;
}

export function PageFilterChips(props: PageFilterChipsProps) {
  const { t } = useTranslation("scanner");
  const options = PAGE_FILTERS.map((value) => ({ value, label: t(`filters.${value}.name`) }));
  return <ChipGroup label={t("filter")} options={options} {...props} />;
}
