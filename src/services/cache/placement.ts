/** Padded, so that keys sort as their numbers do. */
export const bucketName = (number: number) => String(number).padStart(6, '0');

/** Gives each id's bucket. New ones join the last, so a page of them rewrites none before it. */
export function placeByArrival(stored: { bucket: string; ids: string[] }[], bucketSize: number) {
  const buckets = new Map(stored.flatMap(({ bucket, ids }) => ids.map((id) => [id, bucket])));
  const last = stored.at(-1);
  let nextSlot = last ? Number(last.bucket) * bucketSize + last.ids.length : 0;

  return (id: string) => {
    const bucket = buckets.get(id) ?? bucketName(Math.floor(nextSlot++ / bucketSize));
    buckets.set(id, bucket);
    return bucket;
  };
}
