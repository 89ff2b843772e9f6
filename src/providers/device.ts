import type { Device, DeviceViews } from '~/device/types';
import { requiredContext } from './required-context';

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
export const [ViewsContext, useViews] = requiredContext<DeviceViews>('set of device views');
