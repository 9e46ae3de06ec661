import {useTranslation} from 'react-i18next';
import {FaMagnifyingGlass} from 'react-icons/fa6';

/** `options` lists `[value, label]` pairs. */
export function Pills({options, value, onChange}) {
  const {t} = useTranslation();
  return (
    <div className="row" role="group" aria-label={t('common.filter')}>
      {options.map(([option, label]) => (
        <button
          key={option}
          className="pill"
          aria-pressed={option === value}
          onClick={() => onChange(option)}>
          {label}
        </button>
      ))}
    </div>
  );
}

export function SearchBox({label, value, onSearch}) {
  const {t} = useTranslation();

  function submit(event) {
    event.preventDefault();
    onSearch(new FormData(event.target).get('search').trim());
  }

  return (
    <form className="search" role="search" onSubmit={submit}>
      <input
        key={value}
        className="input"
        type="search"
        name="search"
        maxLength={100}
        aria-label={label}
        placeholder={label}
        defaultValue={value}
        autoFocus={Boolean(value)}
      />
      <button className="button square" aria-label={t('common.search')}>
        <FaMagnifyingGlass aria-hidden />
      </button>
    </form>
  );
}
