import { useState } from "react";
import { FlatList, type NativeScrollEvent, View } from "react-native";

import { PhotoImage } from "@/components/jobs/photos/PhotoImage";
import type { PhotoDetail } from "@/lib/api/schema.generated";
import { createStyles } from "@/lib/theme/theme";

interface PhotoPagerProps {
  photos: PhotoDetail[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Fills its parent with one photo at a time, swiped sideways. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  function reportIndex({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    // A rotation scrolls the list before `width` is updated.
    const isResizing = Math.abs(layoutMeasurement.width - width) > 1;
    if (!isResizing) onIndexChange(Math.max(0, Math.round(contentOffset.x / width)));
  }

  return (
    <View style={styles.pager} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <FlatList
          // Remounting keeps `index` in view after a rotation or a deletion.
          key={`${width}:${photos.length}`}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={(photo) => photo.clientId ?? photo.id}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_photos, itemIndex) => ({ length: width, offset: width * itemIndex, index: itemIndex })}
          onScroll={(event) => reportIndex(event.nativeEvent)}
          renderItem={({ item }) => (
            <View style={{ width, height }}>
              <PhotoImage url={item.imageUrl} contentFit="contain" />
            </View>
          )}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({ pager: { flex: 1, overflow: "hidden", backgroundColor: colors.panel } }));
