import { account } from './account';
import { archive } from './archive';
import { ask } from './ask';
import { calibration } from './calibration';
import { capture } from './capture';
import { common } from './common';
import { guide } from './guide';
import { home } from './home';
import { manage } from './manage';
import { report } from './report';
import { restore } from './restore';
import { roomCapture } from './roomCapture';
import { rooms } from './rooms';
import { runs } from './runs';
import { scene } from './scene';
import { settings } from './settings';
import { setup } from './setup';
import { simulation } from './simulation';
import { streaming } from './streaming';
import { sync } from './sync';
import { videoAnalysis } from './videoAnalysis';
import { workstation } from './workstation';

export const zh = {
  account,
  archive,
  ask,
  calibration,
  capture,
  common,
  guide,
  home,
  manage,
  report,
  restore,
  roomCapture,
  rooms,
  runs,
  scene,
  settings,
  setup,
  simulation,
  streaming,
  sync,
  videoAnalysis,
  workstation,
};
