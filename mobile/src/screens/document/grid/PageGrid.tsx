import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Column } from "../../../components/Stack";
import { useLayoutSize } from "../../../components/useLayoutSize";
import type { PageRecord } from "../../../services/documents/read-document";
import { createUseStyles, radii, spacing } from "../../../theme";
import { PageImage } from "../PageImage";
import { PageTile, TILE_PADDING } from "../PageTile";
import { createGridLayout, GRID_PADDING, type GridLayout } from "./grid-layout";
import { usePageDrag } from "./usePageDrag";

interface PageGridProps {
  pages: PageRecord[];
  /** Null outside the multi-select mode. */
  selectedIds: ReadonlySet<string> | null;
  header: ReactElement;
  emptyState: ReactElement;
  onPressPage: (page: PageRecord) => void;
  onReorder: (pages: PageRecord[]) => void;
}

/** A document's pages as tiles, which a long press and drag reorders. */
export function PageGrid(props: PageGridProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <Column fill onLayout={handleLayout}>
      {size && <MeasuredPageGrid {...props} layout={createGridLayout(size)} />}
    </Column>
  );
}

function MeasuredPageGrid({
  pages,
  selectedIds,
  header,
  emptyState,
  onPressPage,
  onReorder,
  layout,
}: PageGridProps & { layout: GridLayout }) {
  const styles = useStyles();
  const { listRef, gesture, pointer, draggedPage, previewPages, handleScroll, handleHeaderLayout } =
    usePageDrag(pages, layout, onReorder);
  const { tileSize, columnCount } = layout;

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - tileSize.width / 2 },
      { translateY: pointer.get().y - tileSize.height / 2 },
    ],
  }));

  const renderTile: ListRenderItem<PageRecord> = ({ item: page, index }) =>
    page.id === draggedPage?.id ? (
      <View style={tileSize}>
        <View testID="page-drop-target" style={styles.dropTarget} />
      </View>
    ) : (
      <PageTile
        page={page}
        number={index + 1}
        size={tileSize}
        isSelected={selectedIds?.has(page.id)}
        onPress={onPressPage}
      />
    );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.viewport}>
        <FlashList
          ref={listRef}
          data={previewPages}
          numColumns={columnCount}
          keyExtractor={(page) => page.id}
          scrollEnabled={!draggedPage}
          renderItem={renderTile}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          ListHeaderComponent={<View onLayout={handleHeaderLayout}>{header}</View>}
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.content}
        />
        {draggedPage && (
          <Animated.View style={[styles.draggedTile, tileSize, dragStyle]}>
            <PageImage page={draggedPage} size="thumbnail" style={styles.draggedImage} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createUseStyles(({ colors, elevation }) => ({
  viewport: { flex: 1, overflow: "hidden" },
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.lg },
  dropTarget: {
    flex: 1,
    margin: TILE_PADDING,
    borderRadius: radii.small,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.link,
    backgroundColor: colors.inset,
  },
  draggedTile: { position: "absolute", pointerEvents: "none" },
  draggedImage: {
    ...elevation.card,
    flex: 1,
    borderRadius: radii.small,
    backgroundColor: colors.raised,
  },
}));
