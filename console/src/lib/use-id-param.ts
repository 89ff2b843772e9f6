import { idSchema } from '@toeboard/domain';
import { useParams } from 'react-router';

const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';

/** An id from the address. A mistyped one is "not found", like any other unknown id. */
export const useIdParam = (name = 'id') => idSchema.catch(NO_SUCH_ID).parse(useParams()[name]);
