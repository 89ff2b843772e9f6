import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative().nullish(),
});
export type Position = z.infer<typeof positionSchema>;

/** The position fields of anything that can be captured with "no location". */
export const optionalPositionShape = {
  lat: positionSchema.shape.lat.nullish(),
  lng: positionSchema.shape.lng.nullish(),
  accuracyM: positionSchema.shape.accuracyM,
};
export type MaybePositioned = z.infer<z.ZodObject<typeof optionalPositionShape>>;

export function positionOf({ lat, lng, accuracyM }: MaybePositioned): Position | null {
  return lat == null || lng == null ? null : { lat, lng, accuracyM };
}

const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function haversineM(from: Position, to: Position): number {
  const halfChordSquared =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

export interface Geofence {
  siteLat: number;
  siteLng: number;
  geofenceM: number;
}

export interface FenceReading {
  /** `vague` is a fix inside the fence whose error is wider than the fence itself. */
  place: 'onSite' | 'outside' | 'vague' | 'noLocation';
  outsideFence: boolean;
  distanceM: number | null;
}

export function readFence(site: Geofence, where: MaybePositioned): FenceReading {
  const position = positionOf(where);
  if (!position) return { place: 'noLocation', outsideFence: false, distanceM: null };
  const distanceM = haversineM({ lat: site.siteLat, lng: site.siteLng }, position);
  if (distanceM > site.geofenceM) return { place: 'outside', outsideFence: true, distanceM };
  const vague = (position.accuracyM ?? 0) > site.geofenceM;
  return { place: vague ? 'vague' : 'onSite', outsideFence: false, distanceM };
}
