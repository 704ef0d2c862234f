import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fetchKnowledgePointQuestions } from "../../api/bank";
import { InlineError } from "../../components/ErrorState";
import { Screen } from "../../components/Screen";
import { ScreenList } from "../../components/ScreenList";
import { SectionHeader } from "../../components/SectionHeader";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import type { ScreenProps } from "../../navigation/types";
import { useScope } from "../../offline/react/useSession";
import { spacing } from "../../theme";
import { QuestionRow } from "../answer/QuestionRow";
import { KnowledgePointSummary } from "./KnowledgePointSummary";

export function KnowledgePointScreen({ route }: ScreenProps<"KnowledgePoint">) {
  const { t } = useTranslation("knowledge");
  const { api } = useScope();
  const { knowledgePoint } = route.params;
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ["knowledge-point-questions", knowledgePoint.id],
    queryFn: ({ pageParam }) => fetchKnowledgePointQuestions(api, knowledgePoint.id, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const loadNextPage = () => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  };

  return (
    <Screen layout="list" title={t("title")}>
      <ScreenList
        data={data?.pages.flatMap((page) => page.questions)}
        initialRowCount={3}
        keyExtractor={(question) => question.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <QuestionRow question={item} />
          </View>
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <Column gap="lg">
            <KnowledgePointSummary knowledgePoint={knowledgePoint} />
            <SectionHeader title={t("questions")} />
          </Column>
        }
        ListFooterComponent={
          <View style={styles.item}>
            {isFetching ? (
              <Skeleton />
            ) : (
              error && <InlineError error={error} onRetry={() => void fetchNextPage()} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.sm } });
