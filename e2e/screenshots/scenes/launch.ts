import { FRESH_INSTALL, OVERFULL, SEASON } from '../../support/preview';
import { openTab } from '../../support/steps';
import { buildScene, type Scene } from '../scene';

export const scenes: Scene[] = [
  buildScene('launch-fresh-install', FRESH_INSTALL),
  buildScene('launch-database-error', 'fail=open'),
  buildScene('launch-overfull', OVERFULL),
  buildScene('launch-squad-tab', SEASON, [openTab('Squad')]),
];
