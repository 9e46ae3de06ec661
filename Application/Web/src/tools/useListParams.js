import {useSearchParams} from 'react-router-dom';

/** A list's page and filters, kept in the address. Changing a filter returns to the first page. */
export function useListParams(defaults) {
  const [search, setSearch] = useSearchParams();
  const given = Object.fromEntries(search);

  function change(changes) {
    const entries = Object.entries({...given, page: '', ...changes});
    setSearch(entries.filter(([, value]) => value));
  }

  return [{...defaults, ...given}, change];
}
