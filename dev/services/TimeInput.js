import {colors, radius, target} from '@kerbsight/mobile/constants/theme';

export function TimeInput({label, value, onChange}) {
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{
        background: colors.raised,
        border: 0,
        borderRadius: radius.md,
        color: colors.text,
        colorScheme: 'dark',
        font: '600 13px system-ui',
        height: target.normal,
        minWidth: 0,
        padding: '0 8px',
      }}
    />
  );
}
