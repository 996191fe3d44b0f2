/** Drops case and accents, as WordPress's search does, and undoes its typographic quotes and dashes. */
export const foldForSearch = (text: string) =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad]/g, "")
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[–—]/g, "-")
    .replace(/×/g, "x");

/** A test of folded text by WordPress's rules: all words in any order, "a phrase", and -word to exclude. */
export function searchMatcher(query: string): (searchText: string) => boolean {
  const terms = [...foldForSearch(query).matchAll(/(-?)(?:"([^"]+)"|([^\s",]+))/g)].map(
    ([, minus, phrase, word = ""]) => ({ text: phrase?.replace(/\s+/g, " ") ?? word, isWanted: !minus }),
  );
  return (searchText) =>
    terms.length > 0 && terms.every(({ text, isWanted }) => searchText.includes(text) === isWanted);
}
