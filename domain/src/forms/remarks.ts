import { z } from 'zod';
import { limits } from '../limits';
import { idSchema, textSchema } from '../primitives';
import { fieldKeySchema } from './templates';

/** A note and photos on one question, beside its answer. */
export const remarkSchema = z.object({
  note: textSchema(limits.noteCharacters).nullish(),
  photos: z.array(idSchema).max(limits.recordPhotos).nullish(),
});
export type Remark = z.infer<typeof remarkSchema>;

export const remarksSchema = z.record(fieldKeySchema, remarkSchema);
export type Remarks = z.infer<typeof remarksSchema>;

export const hasRemark = (remark: Remark | undefined): remark is Remark =>
  Boolean(remark?.note?.trim() || remark?.photos?.length);
