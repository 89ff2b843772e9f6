import type { Position } from './geo';

// Text that reads the same in every language.

/** "Inspection · Today", leaving out what is absent. */
export const joinDetails = (...details: (string | false | null | undefined)[]) =>
  details.filter(Boolean).join(' · ');

/** To about a metre. */
export const formatPosition = ({ lat, lng }: Position) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
