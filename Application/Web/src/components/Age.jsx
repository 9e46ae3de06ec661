import {formatAge, formatDateTime} from '../tools/format.js';

export default function Age({date}) {
  return (
    <time className="caption unbroken" dateTime={date} title={formatDateTime(date)}>
      {formatAge(date)}
    </time>
  );
}
