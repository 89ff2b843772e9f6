import { background } from './background';
import { camera } from './camera';
import { crypto } from './crypto';
import { files } from './files';
import { images } from './images';
import { location } from './location';
import { network } from './network';
import { Scanner } from './scanner';
import { secrets } from './secrets';
import { storage } from './storage';
import { system } from './system';
import { systemTime } from './time';
import type { Device, DeviceViews } from './types';
import { Viewer } from './viewer';

export const device: Device = {
  storage,
  secrets,
  files,
  camera,
  images,
  location,
  network,
  system,
  background,
  time: systemTime,
  crypto,
};

export const views: DeviceViews = { Scanner, Viewer };
