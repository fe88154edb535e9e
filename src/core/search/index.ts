export { buildIndexText, foldSearchText, parseSearchTerms } from './searchText';
export { findSnippet, splitAtMatches } from './snippet';
