import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DetailPaneContext } from "@/components/navigation/useCloseScreen";
import { Column, Row } from "@/components/ui/Flex";
import { Screen } from "@/components/ui/Screen";
import { useLayout } from "@/lib/hooks/useLayout";
import { createStyles } from "@/lib/theme/theme";

export interface ListSelection<T> {
  selected: T | null;
  select: (selection: T) => void;
}

interface SplitViewProps<T> {
  /** The detail's route, which a narrow screen opens instead of the pane. */
  getPath: (selection: T) => string;
  renderList: (selection: ListSelection<T>) => ReactNode;
  renderDetail: (selection: T) => ReactNode;
  emptyDetail: ReactNode;
}

export function SplitView<T>({ getPath, renderList, renderDetail, emptyDetail }: SplitViewProps<T>) {
  const styles = useStyles();
  const { hasDetailPane } = useLayout();
  const [selected, setSelected] = useState<T | null>(null);
  // A slow deletion closes its pane late, when another row may be selected.
  const closeDetail = () => setSelected((current) => (current === selected ? null : current));

  const listSelection: ListSelection<T> = hasDetailPane
    ? { selected, select: setSelected }
    : { selected: null, select: (selection) => router.push(getPath(selection)) };

  // The list has the same position in the tree at every width, so a rotation keeps its search, filter and scroll.
  return (
    <Row fill align="stretch">
      <View style={hasDetailPane ? styles.listPane : styles.list}>{renderList(listSelection)}</View>
      {hasDetailPane && (
        <DetailPaneContext value={closeDetail}>
          <Column fill key={selected && getPath(selected)}>
            {selected ? renderDetail(selected) : <Screen title="">{emptyDetail}</Screen>}
          </Column>
        </DetailPaneContext>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flex: 1 },
  listPane: { width: 380, borderRightWidth: 1, borderColor: colors.divider },
}));
