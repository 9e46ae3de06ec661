import {formatNumber} from '../tools/format.js';
import './Figures.css';

/** A row of counts, from `[label, count]` pairs. */
export default function Figures({figures}) {
  return (
    <dl className="figures">
      {figures.map(([label, count]) => (
        <div key={label}>
          <dt className="caption">{label}</dt>
          <dd>{formatNumber(count)}</dd>
        </div>
      ))}
    </dl>
  );
}
