import EmptyState from '../EmptyState';

function getAdvice({ searchText, hasFamilyFilter }) {
  if (searchText.trim().startsWith('#')) return 'A hex value has six characters, like #A9C7BF.';
  if (hasFamilyFilter) return 'It may be in another colour family.';
  return 'Check the code or name, or try a hex value like #A9C7BF.';
}

/** The empty result of a search. `onFamilyClear` is given while a colour family is selected. */
export default function NoShadeResults({
  searchText,
  clearTitle = 'Show all shades',
  onSearchClear,
  onFamilyClear,
}) {
  const hasFamilyFilter = Boolean(onFamilyClear);
  return (
    <EmptyState
      icon="search-outline"
      title="No shades found"
      message={getAdvice({ searchText, hasFamilyFilter })}
      actionTitle={hasFamilyFilter ? 'Search all colours' : clearTitle}
      onAction={onFamilyClear ?? onSearchClear}
    />
  );
}
