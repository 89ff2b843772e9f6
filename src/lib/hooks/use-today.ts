import { dayInZone } from '@toeboard/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useProject } from '~/providers/workspace';
import { useNow } from './use-now';

/** Today at the open project's site, as YYYY-MM-DD. */
export const useToday = () => dayInZone(useNow(millisecondsInMinute), useProject().timeZone);
