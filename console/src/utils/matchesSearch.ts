/** Ignores case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  return foldText(text).includes(foldText(searchText.trim()))
}

function foldText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase()
}
