import { useEffect, useState } from 'react';
import type { CaughtMail } from '../mail-catcher';
import { PANEL_PATH } from '../web/addresses';

export interface Site {
  name: string;
  lat: number;
  lng: number;
  tags: string[];
}

interface PanelData {
  sites: Site[];
  mail: CaughtMail[];
}

const POLL_MS = 3000;

export function usePanelData() {
  const [data, setData] = useState<PanelData>({ sites: [], mail: [] });

  useEffect(() => {
    const load = () =>
      void fetch(`${PANEL_PATH}/data`)
        .then((response) => response.json())
        .then(setData, console.warn);
    load();
    const timer = setInterval(load, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return data;
}
