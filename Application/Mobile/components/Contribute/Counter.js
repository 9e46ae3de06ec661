import Badge from '../Common/Badge';

/** Progress toward one of the reward's conditions. */
export default function Counter({label, done}) {
  return (
    <Badge label={label} tone={done ? 'success' : 'neutral'} icon={done ? 'check' : undefined} />
  );
}
