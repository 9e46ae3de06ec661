import {useEvents} from '../controls';
import {Group} from './fields';

const SHOWN = 6;

export default function EventLog() {
  const events = useEvents().events.slice(-SHOWN).reverse();
  return (
    <Group title="Spoken, saved and shared">
      <div role="log">
        {events.length === 0 && <p>Nothing yet. Saved and shared files go to your downloads.</p>}
        {events.map(({kind, text, at}) => (
          <p key={`${at} ${text}`}>
            {new Date(at).toLocaleTimeString()} <b>{kind}</b> {text}
          </p>
        ))}
      </div>
    </Group>
  );
}
