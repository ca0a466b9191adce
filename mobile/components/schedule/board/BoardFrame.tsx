import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedScrollHandler, useAnimatedStyle } from "react-native-reanimated";

import { useDragController } from "@/components/schedule/drag/DragContext";
import { type BoardLayout, GUTTER_WIDTH } from "@/lib/domain/dragGeometry";
import { createStyles } from "@/lib/theme/theme";

interface BoardFrameProps {
  layout: BoardLayout;
  /** The board scrolls to `initialOffsetY` when it appears, and again whenever `scrollKey` changes. */
  initialOffsetY: number;
  scrollKey: string;
  headers: ReactNode;
  gutter: ReactNode;
  /** The columns, each with `flex: 1`. */
  children: ReactNode;
}

/** Scrolls both ways, with the column headers and the gutter pinned. */
export function BoardFrame({ layout, initialOffsetY, scrollKey, headers, gutter, children }: BoardFrameProps) {
  const styles = useStyles();
  const { scrollX, scrollY, horizontalScrollRef, verticalScrollRef, boardRef } = useDragController();
  const [hasContentSize, setHasContentSize] = useState(false);
  const trackScrollX = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const trackScrollY = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const headerOffset = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const columnsStyle = [styles.columns, { minWidth: layout.columnCount * layout.minColumnWidth }];

  // The offsets outlive the previous board's scroll views.
  useEffect(() => {
    scrollX.set(0);
    scrollY.set(0);
  }, [scrollX, scrollY]);

  const scrollToInitialOffset = useEffectEvent(() =>
    verticalScrollRef.current?.scrollTo({ y: initialOffsetY, animated: false }),
  );
  useEffect(() => {
    if (hasContentSize) scrollToInitialOffset();
  }, [hasContentSize, scrollKey]);

  return (
    <View style={styles.board}>
      <View style={styles.headerBar}>
        <View style={styles.headerViewport}>
          <Animated.View style={[columnsStyle, headerOffset]}>{headers}</Animated.View>
        </View>
      </View>
      <View ref={boardRef} testID="board" style={styles.board}>
        <Animated.ScrollView
          ref={verticalScrollRef}
          onScroll={trackScrollY}
          onContentSizeChange={() => setHasContentSize(true)}
          contentContainerStyle={styles.content}
        >
          <View style={styles.gutter}>{gutter}</View>
          <Animated.ScrollView
            ref={horizontalScrollRef}
            horizontal
            bounces={false}
            showsHorizontalScrollIndicator={false}
            onScroll={trackScrollX}
            style={styles.board}
            contentContainerStyle={columnsStyle}
          >
            {children}
          </Animated.ScrollView>
        </Animated.ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  board: { flex: 1, backgroundColor: colors.surface },
  headerBar: { paddingLeft: GUTTER_WIDTH, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  headerViewport: { overflow: "hidden" },
  content: { flexDirection: "row" },
  gutter: { width: GUTTER_WIDTH },
  columns: { flexDirection: "row", width: "100%" },
}));
