/** Drops case, accents and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f!-/:-@[-`{-~’]/g, "")
    .toLowerCase();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the items whose text holds every word of `query`. */
export function filterByQuery<T>(items: T[], query: string, getText: (item: T) => string): T[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return terms.every((term) => text.includes(term));
  });
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter]) => firstCharacter?.toUpperCase()).join("");
}
