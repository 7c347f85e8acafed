import { browser } from './browser';
import { info } from './info';
import { keepAwake } from './keepAwake';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { permissions } from './permissions';
import { recorder } from './recorder';
import Scanner from './Scanner';
import { secrets } from './secrets';
import { speech } from './speech';
import { storage } from './storage';
import { timers } from './timers';
import { touch } from './touch';

export const device = {
  allowLoopbackHttp: false,
  browser,
  camera: { Scanner },
  clock: { now: () => Date.now() },
  info,
  keepAwake,
  lifecycle,
  network,
  permissions,
  recorder,
  secrets,
  speech,
  storage,
  timers,
  touch,
};
