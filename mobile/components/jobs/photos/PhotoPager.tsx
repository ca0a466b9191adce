import { useState } from "react";
import { FlatList, type LayoutRectangle, View } from "react-native";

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
  const [layout, setLayout] = useState<LayoutRectangle>();
  const { width = 0, height = 0 } = layout ?? {};

  return (
    <View style={styles.pager} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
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
          onScroll={(event) => onIndexChange(Math.max(0, Math.round(event.nativeEvent.contentOffset.x / width)))}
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
