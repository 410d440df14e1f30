import { sortBy, uniqBy } from 'es-toolkit';
import type { GetPlayerName } from '@/engine/rota/types';
import { listUpcomingChanges, type UpcomingChange } from './forecast';
import { getDeviceTime, getHalfEndMs, MINUTE_MS } from './matchClock';
import type { MatchState } from './MatchState';
import { describeChange, getHalfEndName } from './matchText';

/** iOS keeps 64 pending notifications, and the test alert needs one. */
const MAX_ALERT_COUNT = 63;

export interface MatchAlert {
  kind: UpcomingChange['kind'] | 'getReady';
  /** The clock reading at which it is due. No two alerts share one. */
  dueMs: number;
  /** The device time of `dueMs`. */
  fireAt: number;
  title: string;
  body: string;
}

export interface AlertOptions {
  getName: GetPlayerName;
  hasGetReadyAlert: boolean;
}

type AlertContent = Omit<MatchAlert, 'fireAt'>;

/** True when more players came than there are slots, so that anyone can be substituted. */
export function hasSubstitutes({ statuses, setup }: MatchState): boolean {
  return Object.keys(statuses).length > setup.slotPositions.length;
}

function buildChangeAlert({ kind, dueMs, minute, change }: UpcomingChange, getName: GetPlayerName): AlertContent {
  const title = kind === 'sinBinReturn' ? 'Sin bin over' : `Change now · ${minute}′`;
  return { kind, dueMs, title, body: describeChange(change, getName) };
}

function listAlertContents(state: MatchState, { getName, hasGetReadyAlert }: AlertOptions): AlertContent[] {
  const changes = listUpcomingChanges(state);
  const listAlertsOfKind = (kind: UpcomingChange['kind']) =>
    changes.filter((change) => change.kind === kind).map((change) => buildChangeAlert(change, getName));
  if (!hasSubstitutes(state)) return listAlertsOfKind('sinBinReturn');

  const plannedAlerts = listAlertsOfKind('planned');
  const halfEndBody = listAlertsOfKind('break').at(0)?.body ?? 'Time is up. Stop the clock when the whistle goes.';
  const halfEndAlert: AlertContent = {
    kind: 'break',
    dueMs: getHalfEndMs(state),
    title: getHalfEndName(state),
    body: halfEndBody,
  };
  const getReadyAlerts = (hasGetReadyAlert ? plannedAlerts : []).map(({ dueMs, body }): AlertContent => ({
    kind: 'getReady',
    dueMs: dueMs - MINUTE_MS,
    title: 'Get ready: change in 1 minute',
    body,
  }));
  // A get-ready alert comes last, so it is the one dropped when it coincides with another alert.
  const alerts = [...plannedAlerts, ...listAlertsOfKind('sinBinReturn'), halfEndAlert, ...getReadyAlerts];
  return uniqBy(alerts, (alert) => alert.dueMs);
}

/** Lists the alerts still due in the running half, earliest first. A stopped clock has none. */
export function listMatchAlerts(state: MatchState, options: AlertOptions): MatchAlert[] {
  if (state.phase !== 'running') return [];
  return sortBy(listAlertContents(state, options), ['dueMs'])
    .filter((alert) => alert.dueMs > state.clockMs)
    .slice(0, MAX_ALERT_COUNT)
    .map((alert) => ({ ...alert, fireAt: getDeviceTime(state, alert.dueMs) }));
}
