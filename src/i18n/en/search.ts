export const search = {
  search: {
    clear: 'Clear search',
    promptTitle: 'Find anything',
    promptBody:
      'Search names, websites, documents, files and notes. Passwords and hidden fields are never searched.',
    documentNumber: 'Number',
    loading: 'Searching',
    noResultsTitle: 'No results',
    noResultsBody:
      'Nothing in your vault matches. Check the spelling or try fewer words.',
    similar: 'No exact match. These look similar.',
    resultCount_one: '1 result',
    resultCount_other: '{{count, number}} results',
  },
} as const;
