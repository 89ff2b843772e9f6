export const FIRST_PHONE = 'phone-1';

export interface Coordinates {
  lat: number;
  lng: number;
  accuracyM?: number;
  /** As Android marks a position that another app has faked. */
  mocked?: boolean;
}

const KM_IN_A_DEGREE_OF_LATITUDE = 111.195;

export const kilometreNorthOf = ({ lat, lng }: Coordinates): Coordinates => ({
  lat: lat + 1 / KM_IN_A_DEGREE_OF_LATITUDE,
  lng,
});

/** The demo project that the worker and the supervisor share. */
export const ON_SITE: Coordinates = { lat: 53.4794, lng: -2.2453 };

/** The world around a browser phone. It outlives a restart of the app. */
export interface Conditions {
  airplaneMode: boolean;
  position: Coordinates | 'noFix' | 'servicesOff';
  cameraDenied: boolean;
  locationDenied: boolean;
  /** The address of a photo that the camera hands over at the next launch. */
  pendingPhoto?: string;
  /** From the next launch, it is a build that was given no server address. */
  asksForServer?: boolean;
}

const USUAL_CONDITIONS: Conditions = {
  airplaneMode: false,
  position: ON_SITE,
  cameraDenied: false,
  locationDenied: false,
};

function topic<Message>(name: string) {
  const sender = new BroadcastChannel(name);
  return {
    send: (message: Message) => sender.postMessage(message),
    listen: (listener: (message: Message) => void) => {
      const receiver = new BroadcastChannel(name);
      receiver.onmessage = (event: MessageEvent<Message>) => listener(event.data);
      return () => receiver.close();
    },
  };
}

/** Joins the panel and the tests, which set a phone's conditions, to the stand-ins that obey them. */
export function createControls(phoneName: string) {
  const key = `${phoneName}/conditions`;
  const changes = topic<Conditions>(key);
  const scans = topic<string>(`${phoneName}/scans`);
  const backgroundRuns = topic<void>(`${phoneName}/background-runs`);

  const conditions = (): Conditions => ({
    ...USUAL_CONDITIONS,
    ...(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<Conditions>),
  });
  const change = (changed: Partial<Conditions>) => {
    const next = { ...conditions(), ...changed };
    localStorage.setItem(key, JSON.stringify(next));
    changes.send(next);
  };

  return {
    conditions,
    change,
    reset: () => change(USUAL_CONDITIONS),
    onChange: changes.listen,
    scan: scans.send,
    onScan: scans.listen,
    runInBackground: backgroundRuns.send,
    onBackgroundRun: backgroundRuns.listen,
  };
}

export type Controls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    phoneControls: Controls;
  }
}
