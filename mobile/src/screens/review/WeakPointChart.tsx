import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { InlineError } from "../../components/ErrorState";
import { Icon } from "../../components/Icon";
import { ProgressBar } from "../../components/ProgressBar";
import { Skeleton } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { MISTAKE_ENTRY_SOURCES } from "../../services/mistakes/mistake-entry";
import { listWeakPoints, type WeakPoint } from "../../services/review/weak-points";
import { MIN_TARGET_SIZE } from "../../theme";

function countErrors({ mistakeCount, lapseCount }: WeakPoint): number {
  return mistakeCount + lapseCount;
}

export function WeakPointChart() {
  const { t } = useTranslation("review");
  const { data: points, error } = useLiveQuery(
    [...MISTAKE_ENTRY_SOURCES, "review"],
    listWeakPoints,
  );
  if (error) return <InlineError error={error} />;
  if (!points) return <Skeleton heights={[MIN_TARGET_SIZE]} />;
  if (points.length === 0)
    return (
      <AppText variant="caption" color="secondary">
        {t("weakPoints.empty")}
      </AppText>
    );
  return (
    <Column>
      {points.map((point) => (
        <WeakPointBar
          key={point.knowledgePoint.id}
          point={point}
          relativeLength={countErrors(point) / countErrors(points[0])}
        />
      ))}
    </Column>
  );
}

function WeakPointBar({ point, relativeLength }: { point: WeakPoint; relativeLength: number }) {
  const { t } = useTranslation("review");
  const navigation = useRootNavigation();
  const { knowledgePoint, mistakeCount, lapseCount } = point;
  return (
    <Touchable
      testID="weak-point"
      onPress={() => navigation.navigate("KnowledgePoint", { knowledgePoint })}
    >
      <Row>
        <Column fill gap="xs">
          <AppText variant="captionStrong">{knowledgePoint.name}</AppText>
          <View aria-hidden>
            <ProgressBar label={knowledgePoint.name} progress={relativeLength} />
          </View>
          <AppText variant="label" color="muted">
            {t("weakPoints.mistakeCount", { number: mistakeCount })}
            {lapseCount > 0 && ` · ${t("weakPoints.lapseCount", { number: lapseCount })}`}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} color="muted" size={20} />
      </Row>
    </Touchable>
  );
}
