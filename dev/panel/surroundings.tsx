import { useEffect, useState } from 'react';
import type { Controls } from '../web/controls';
import type { Site } from './data';
import { Position } from './position';

const SWITCHES = [
  ['airplaneMode', 'Airplane mode'],
  ['cameraDenied', 'Deny camera permission'],
  ['locationDenied', 'Deny location permission'],
] as const;

export function Surroundings({ controls, sites }: { controls: Controls; sites: Site[] }) {
  const [conditions, setConditions] = useState(controls.conditions);
  const [tag, setTag] = useState('');
  useEffect(() => controls.onChange(setConditions), [controls]);

  const change: Controls['change'] = (changed) => {
    controls.change(changed);
    setConditions(controls.conditions());
  };

  return (
    <>
      <section>
        {SWITCHES.map(([condition, label]) => (
          <label key={condition} className="spread">
            {label}
            <input
              type="checkbox"
              checked={conditions[condition]}
              onChange={({ target }) => change({ [condition]: target.checked })}
            />
          </label>
        ))}
        <button onClick={() => controls.runInBackground()}>Run the background task</button>
      </section>
      <Position
        sites={sites}
        position={conditions.position}
        onMove={(position) => change({ position })}
      />
      <section>
        <h2>Hold a tag up to the scanner</h2>
        <form className="row" action={() => controls.scan(tag)}>
          <input
            required
            aria-label="Asset tag"
            placeholder="Asset tag"
            list="tags"
            value={tag}
            onChange={({ target }) => setTag(target.value)}
          />
          <datalist id="tags">
            {sites.flatMap(({ name, tags }) =>
              tags.map((known) => <option key={name + known} value={known} label={name} />),
            )}
          </datalist>
          <button>Scan</button>
        </form>
      </section>
    </>
  );
}
