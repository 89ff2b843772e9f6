import { useState } from 'react';
import { flushSync } from 'react-dom';
import { PANEL_PATH } from '../web/addresses';
import { createControls, FIRST_PHONE } from '../web/controls';
import { wipeDisk } from '../web/stand-ins/disk';
import { usePanelData } from './data';
import { Logins } from './logins';
import { Surroundings } from './surroundings';

const phoneCalled = (name: string, label: string) => ({
  name,
  label,
  controls: createControls(name),
});
const FIRST = phoneCalled(FIRST_PHONE, 'Phone 1');
const SECOND = phoneCalled('phone-2', 'Phone 2');
type Phone = typeof FIRST;

export function Workbench() {
  const { sites, mail } = usePanelData();
  const [chosen, setChosen] = useState(FIRST);
  const [showsSecond, setShowsSecond] = useState(false);
  const [stopped, setStopped] = useState<Phone>();

  function choose(phone: Phone) {
    setChosen(phone);
    if (phone === SECOND) setShowsSecond(true);
  }

  async function restart({ wipe }: { wipe: boolean }) {
    flushSync(() => setStopped(chosen));
    if (wipe) {
      await wipeDisk(chosen.name);
      chosen.controls.reset();
    }
    setStopped(undefined);
  }

  function confirmWipe() {
    if (window.confirm(`Delete everything on ${chosen.label}, including unsent work?`)) {
      void restart({ wipe: true });
    }
  }

  const handset = (phone: Phone) => (
    <div className="handset" data-chosen={phone === chosen}>
      {phone !== stopped && <iframe name={phone.name} title={phone.label} src="/" />}
    </div>
  );

  return (
    <>
      {handset(FIRST)}
      <div className="card panel">
        <header className="spread">
          <h1>Dev panel</h1>
          <a href={`${PANEL_PATH}/mail`} target="_blank">
            Caught mail ({mail.length})
          </a>
        </header>
        <div className="row">
          {[FIRST, SECOND].map((phone) => (
            <button key={phone.name} aria-pressed={phone === chosen} onClick={() => choose(phone)}>
              {phone.label}
            </button>
          ))}
        </div>
        <Surroundings key={chosen.name} controls={chosen.controls} sites={sites} />
        <div className="row">
          <button onClick={() => void restart({ wipe: false })}>Restart app</button>
          <button className="destructive" onClick={confirmWipe}>
            Wipe phone
          </button>
        </div>
        <Logins />
      </div>
      {showsSecond && handset(SECOND)}
    </>
  );
}
