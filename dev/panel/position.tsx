import { kilometreNorthOf, type Conditions } from '../web/controls';
import type { Site } from './data';

type Place = Conditions['position'];

interface Props {
  sites: Site[];
  position: Place;
  onMove(position: Place): void;
}

const COORDINATES = String.raw`\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*`;

const toText = (place: Place) => (typeof place === 'string' ? place : `${place.lat}, ${place.lng}`);

function fromText(text: string): Place {
  if (text === 'noFix' || text === 'servicesOff') return text;
  const [lat = 0, lng = 0] = text.split(',').map(Number);
  return { lat, lng };
}

export function Position({ sites, position, onMove }: Props) {
  const choices = new Map<string, string>();
  for (const site of sites) {
    choices.set(toText(site), `On site: ${site.name}`);
    choices.set(toText(kilometreNorthOf(site)), `1 km from ${site.name}`);
  }
  choices.set('noFix', 'No fix, ever').set('servicesOff', 'Location services off');
  const current = toText(position);
  if (!choices.has(current)) choices.set(current, current);

  return (
    <section>
      <h2>Position</h2>
      <select
        aria-label="Position"
        value={current}
        onChange={({ target }) => onMove(fromText(target.value))}
      >
        {[...choices].map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <form className="row" action={(form) => onMove(fromText(form.get('typed') as string))}>
        <input
          required
          name="typed"
          pattern={COORDINATES}
          aria-label="Latitude, longitude"
          placeholder="Latitude, longitude"
        />
        <button>Move</button>
      </form>
    </section>
  );
}
