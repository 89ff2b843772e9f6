import type { Handset } from '../handset';

/** One row of a table of things that can happen. */
export interface Action {
  /** How often it happens, beside the others. Each seed scales this anew. */
  weight: number;
  /** What it could be done to on this phone. With nothing, another phone is tried. */
  targets?(handset: Handset): unknown[] | Promise<unknown[]>;
  /** Time stands still until it resolves, so whatever takes time goes through `handset.begin`. */
  run(handset: Handset, target: never): unknown;
}

export type Actions = Record<string, Action>;

export const onlyIf = (condition: unknown) => (condition ? [true] : []);
