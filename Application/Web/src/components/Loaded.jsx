import {useTranslation} from 'react-i18next';
import {FaTriangleExclamation} from 'react-icons/fa6';
import {formatError} from '../tools/format.js';
import StateView from './StateView.jsx';

/** Shows `children(data)` once a request has answered, and `missing` if it answered 404. */
export default function Loaded({request: {data, error, mutate}, missing, children}) {
  const {t} = useTranslation();
  if (missing && ['notFound', 'invalidInput'].includes(error?.code)) return missing;
  // A failed refresh keeps what is on screen, and with it any half-written form.
  if (data) return children(data);
  if (error) {
    return (
      <StateView
        Icon={FaTriangleExclamation}
        tone="danger"
        title={t('common.loadFailed')}
        text={formatError(error)}>
        <button className="button" onClick={() => mutate()}>
          {t('common.retry')}
        </button>
      </StateView>
    );
  }
  return (
    <div className="card state">
      <div className="spinner" role="progressbar" aria-label={t('common.loading')} />
    </div>
  );
}
