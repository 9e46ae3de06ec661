import {ALWAYS_FREE, MAX_PERIODS} from '@kerbsight/rules';
import {useTranslation} from 'react-i18next';
import {FaPlus, FaTrashCan} from 'react-icons/fa6';
import Field from '../../components/Field.jsx';
import {formatWeekday} from '../../tools/format.js';

const [WHOLE_WEEK] = ALWAYS_FREE;

function Period({period, errors, onChange, onRemove}) {
  const {t} = useTranslation();
  const change = part => onChange({...period, ...part});
  const toggle = day =>
    change({days: WHOLE_WEEK.days.filter(each => period.days.includes(each) !== (each === day))});

  return (
    <div className="period stack close">
      <div className="row">
        {WHOLE_WEEK.days.map(day => (
          <button
            key={day}
            type="button"
            className="pill"
            aria-pressed={period.days.includes(day)}
            onClick={() => toggle(day)}>
            {formatWeekday(day)}
          </button>
        ))}
      </div>
      {errors?.days && <p className="caption toned danger">{t('hours.chooseDay')}</p>}
      <div className="row">
        <Field
          type="time"
          label={t('hours.from')}
          error={errors?.from}
          value={period.from}
          onChange={event => change({from: event.target.value})}
        />
        {/* A time input cannot show 24:00. */}
        <Field
          type="time"
          label={t('hours.to')}
          error={errors?.to}
          value={period.to.replace('24:00', '00:00')}
          onChange={event => change({to: event.target.value.replace('00:00', '24:00')})}
        />
        <button
          type="button"
          className="button square"
          aria-label={t('hours.remove')}
          onClick={onRemove}>
          <FaTrashCan aria-hidden />
        </button>
      </div>
    </div>
  );
}

export default function HoursEditor({hours, errors, onChange}) {
  const {t} = useTranslation();
  const periods = hours ?? [];
  const save = next => onChange(next.length > 0 ? next : null);

  return (
    <fieldset className="stack close">
      <legend>{t('fields.hours')}</legend>
      {periods.map((period, i) => (
        <Period
          key={i}
          period={period}
          errors={errors?.[i]}
          onChange={next => save(periods.with(i, next))}
          onRemove={() => save(periods.toSpliced(i, 1))}
        />
      ))}
      <button
        type="button"
        className="button"
        disabled={periods.length === MAX_PERIODS}
        onClick={() => save([...periods, WHOLE_WEEK])}>
        <FaPlus aria-hidden />
        {t('hours.add')}
      </button>
    </fieldset>
  );
}
