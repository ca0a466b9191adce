import { SearchResultRow } from "@/components/search/SearchResultRow";
import { useSearchResults } from "@/components/search/useSearchResults";
import { useSearchText } from "@/components/search/useSearchText";
import { EmptyState, NoResults } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { Text } from "@/components/ui/Text";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { t } from "@/lib/i18n";

export function SearchScreen() {
  const isOnline = useIsOnline();
  const { searchText, inputProps } = useSearchText(t("search.placeholder"));
  const resultsQuery = useSearchResults(searchText);

  return (
    <Screen title={t("common.search")}>
      <QueryList
        query={resultsQuery}
        header={
          <>
            <SearchInput autoFocus {...inputProps} />
            {!isOnline && <Text variant="secondary">{t("search.offlineScope")}</Text>}
          </>
        }
        getSectionTitle={({ kind }) => t(`search.sections.${kind}`)}
        renderRow={(result) => <SearchResultRow result={result} />}
        emptyState={
          searchText ? (
            <NoResults query={searchText} />
          ) : (
            <EmptyState icon="search-outline" title={t("search.promptTitle")} message={t("search.promptMessage")} />
          )
        }
      />
    </Screen>
  );
}
