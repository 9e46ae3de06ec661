import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatStay} from '../../tools/parking/describeSpot';
import Field from '../Common/Field';
import Pills from '../Common/Pills';
import TextField from '../Common/TextField';

const USUAL = [null, 15, 30, 60, 120, 240];

export default function StayField() {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name: 'maxStayMinutes'});
  const [other, setOther] = useState(!USUAL.includes(field.value));

  function choose(value) {
    setOther(value === 'other');
    if (value !== 'other') field.onChange(value);
  }

  return (
    <Field label={t('contribute.fields.maxStayMinutes')}>
      <Pills
        label={t('contribute.fields.maxStayMinutes')}
        options={[
          ...USUAL.map(value => ({
            value,
            label: value ? formatStay(value) : t('contribute.stay.none'),
          })),
          {value: 'other', label: t('contribute.stay.other')},
        ]}
        value={other ? 'other' : field.value}
        onChange={choose}
      />
      {other && (
        <TextField
          ref={field.ref}
          label={t('contribute.stay.minutes')}
          inputMode="numeric"
          maxLength={5}
          value={String(field.value ?? '')}
          error={fieldState.error && t('contribute.stay.outOfRange')}
          onChangeText={text =>
            field.onChange(Number(text.normalize('NFKC').replace(/\D/g, '')) || null)
          }
        />
      )}
    </Field>
  );
}
