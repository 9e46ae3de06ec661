import {ALWAYS_FREE, MAX_PERIODS} from '@kerbsight/rules';
import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from '../Common/Button';
import Field from '../Common/Field';
import Pills from '../Common/Pills';
import Period from './Period';

const WEEKNIGHTS = {days: [1, 2, 3, 4, 5], from: '20:00', to: '08:00'};
const WEEKEND = {days: [6, 7], from: '00:00', to: '24:00'};
const STARTS = {unknown: null, always: ALWAYS_FREE, some: [WEEKNIGHTS]};

const modeOf = hours => Object.keys(STARTS).find(mode => isEqual(STARTS[mode], hours)) ?? 'some';

export default function HoursField() {
  const {t} = useTranslation();
  const {
    field: {value: hours, onChange},
    fieldState: {error},
  } = useController({name: 'hours'});
  const [mode, setMode] = useState(() => modeOf(hours));

  function choose(next) {
    if (next !== mode) onChange(STARTS[next]);
    setMode(next);
  }

  return (
    <Field label={t('contribute.fields.hours')}>
      <Pills
        label={t('contribute.fields.hours')}
        options={Object.keys(STARTS).map(value => ({value, label: t(`contribute.hours.${value}`)}))}
        value={mode}
        onChange={choose}
      />
      {mode === 'some' &&
        hours.map((period, index) => (
          <Period
            key={index}
            period={period}
            error={error?.[index]}
            onChange={changes =>
              onChange(hours.map(each => (each === period ? {...period, ...changes} : each)))
            }
            onRemove={hours.length > 1 && (() => onChange(hours.filter(each => each !== period)))}
          />
        ))}
      {mode === 'some' && hours.length < MAX_PERIODS && (
        <Button
          variant="plain"
          icon="plus"
          title={t('contribute.hours.add')}
          onPress={() => onChange([...hours, {...WEEKEND}])}
        />
      )}
    </Field>
  );
}
