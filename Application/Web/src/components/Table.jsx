import {useTranslation} from 'react-i18next';
import './Table.css';

/**
 * `columns` maps the key of each heading to a function that shows an item's cell. `without` names
 * one that would say the same in every row.
 */
export default function Table({label, columns, items, without}) {
  const {t} = useTranslation();
  const names = Object.keys(columns).filter(name => name !== without);
  return (
    <table className="table" aria-label={label}>
      <thead>
        <tr>
          {names.map(name => (
            <th key={name}>{t(`columns.${name}`)}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {items.map(item => (
          <tr key={item.id}>
            {names.map(name => (
              <td key={name} data-heading={t(`columns.${name}`)}>
                {columns[name](item)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
