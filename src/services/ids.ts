import uuid from 'react-native-uuid';
import type { Device } from '~/device/types';

// Left to itself, the library draws on Math.random.
export const newId = ({ crypto }: Pick<Device, 'crypto'>): string =>
  uuid.v4({ random: [...crypto.randomBytes(16)] });

export const nowIso = ({ time }: Pick<Device, 'time'>) => new Date(time.now()).toISOString();
