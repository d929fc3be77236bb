import { common } from './common';
import { exportSheet } from './exportSheet';
import { home } from './home';
import { marking } from './marking';
import { records } from './records';
import { reelAlign } from './reelAlign';
import { reelClips } from './reelClips';
import { reelExport } from './reelExport';
import { reelVideo } from './reelVideo';
import { sessionDetail } from './sessionDetail';
import { sessions } from './sessions';
import { settings } from './settings';
import { tags } from './tags';
import { videoMarking } from './videoMarking';
import { wizardFrame } from './wizardFrame';

export const en = {
  common,
  exportSheet,
  home,
  marking,
  records,
  reelAlign,
  reelClips,
  reelExport,
  reelVideo,
  sessionDetail,
  sessions,
  settings,
  tags,
  videoMarking,
  wizardFrame,
};
