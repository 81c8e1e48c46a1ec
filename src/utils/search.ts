function normalizeText(text: string): string {
  return text.normalize('NFC').trim().toLowerCase();
}

/** Keeps the items whose text contains `search`, in any letter case. */
export function filterBySearch<Item>(
  items: Item[],
  search: string,
  getText: (item: Item) => string,
): Item[] {
  const searchText = normalizeText(search);
  return searchText
    ? items.filter(item => normalizeText(getText(item)).includes(searchText))
    : items;
}
