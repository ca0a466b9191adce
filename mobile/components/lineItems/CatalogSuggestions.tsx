import { type LineValues, toLineValues } from "@/components/lineItems/pricing";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { t } from "@/lib/i18n";
import { useCatalogQuery } from "@/lib/queries/catalog";

const SUGGESTION_COUNT = 8;

/** The most used catalog items that are not among `lines` yet, each one tap away. */
export function CatalogSuggestions({ lines, onAdd }: { lines: LineValues[]; onAdd: (line: LineValues) => void }) {
  const { data: items = [] } = useCatalogQuery();
  const descriptions = new Set(lines.map((line) => line.description));
  const suggestions = items
    .filter((item) => !descriptions.has(item.name))
    .sort((first, second) => second.useCount - first.useCount)
    .slice(0, SUGGESTION_COUNT);

  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map((item) => (
        <Chip
          key={item.id}
          icon="add"
          label={item.name}
          aria-label={t("lineItems.addNamed", { name: item.name })}
          onPress={() => onAdd(toLineValues(item))}
        />
      ))}
    </ChipScroller>
  );
}
