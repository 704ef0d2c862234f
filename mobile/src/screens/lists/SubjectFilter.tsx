import type { Subject } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../components/Chip";
import { ChipScroller } from "../../components/ChipScroller";

interface SubjectFilterProps {
  subjects: Subject[];
  /** Null for every subject. */
  value: Subject | null;
  onChange: (subject: Subject | null) => void;
}

/** One line of chips that scrolls under the screen's gutters. */
export function SubjectFilter({ subjects, value, onChange }: SubjectFilterProps) {
  const { t } = useTranslation(["mistakes", "common"]);
  const options = [null, ...subjects].map((subject) => ({
    value: subject,
    label: subject ? t(`common:subjects.${subject}`) : t("allSubjects"),
  }));
  return (
    <ChipScroller>
      <ChipGroup label={t("fields.subject")} options={options} value={value} onChange={onChange} />
    </ChipScroller>
  );
}
