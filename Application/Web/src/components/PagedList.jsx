import {useTranslation} from 'react-i18next';
import {FaChevronLeft, FaChevronRight} from 'react-icons/fa6';
import {Navigate} from 'react-router-dom';
import {useListParams} from '../tools/useListParams.js';
import Loaded from './Loaded.jsx';

/** Shows `children(items)` for one page of a list, with its pager. */
export default function PagedList({request, empty, children}) {
  const {t} = useTranslation();
  const [params, change] = useListParams();

  function show({items, total, page, pageSize}) {
    const pages = Math.ceil(total / pageSize);
    const first = (page - 1) * pageSize + 1;
    if (total === 0) return empty;
    if (page > pages) {
      return <Navigate to={`?${new URLSearchParams({...params, page: pages})}`} replace />;
    }
    return (
      <>
        {children(items)}
        <nav className="row apart" aria-label={t('common.pages')}>
          <p className="caption">
            {t('common.range', {first, last: first + items.length - 1, total})}
          </p>
          {pages > 1 && (
            <div className="row">
              <button
                className="button square"
                aria-label={t('common.previousPage')}
                disabled={page === 1}
                onClick={() => change({page: page - 1})}>
                <FaChevronLeft aria-hidden />
              </button>
              <button
                className="button square"
                aria-label={t('common.nextPage')}
                disabled={page === pages}
                onClick={() => change({page: page + 1})}>
                <FaChevronRight aria-hidden />
              </button>
            </div>
          )}
        </nav>
      </>
    );
  }

  return <Loaded request={request}>{show}</Loaded>;
}
