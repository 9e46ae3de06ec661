import {useId} from 'react';
import {useTranslation} from 'react-i18next';

/** A labelled input, or with `rows` a text area, and its error. */
export default function Field({label, error, ...input}) {
  const {t} = useTranslation();
  const id = useId();
  const Input = input.rows ? 'textarea' : 'input';
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Input
        id={id}
        className="input"
        aria-invalid={Boolean(error)}
        aria-describedby={error && `${id}-error`}
        {...input}
      />
      {error && (
        <p id={`${id}-error`} className="caption toned danger">
          {t([`invalid.${error.message}`, 'invalid.invalid'])}
        </p>
      )}
    </div>
  );
}
