import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { showToast } from '@/components/ui';
import { useAppStore, useServices } from '@/store/core/hooks';
import { matchMonitorStore } from '@/store/match/matchMonitorStore';

/** Runs the live match behind every screen: shows its alerts in the foreground, and opens it when one is tapped. */
export function MatchMonitor(): null {
  const navigation = useContext(NavigationContainerRefContext);
  const { alerts } = useServices();
  const startMonitor = useAppStore(matchMonitorStore, (state) => state.startMonitor);
  const announcement = useAppStore(matchMonitorStore, (state) => state.announcement);

  const openMatch = useCallback(
    (fixtureId: string) => navigation?.navigate('LiveMatch', { fixtureId }, { pop: true }),
    [navigation],
  );

  useEffect(startMonitor, [startMonitor]);

  useEffect(() => alerts.subscribeToAlertTaps(openMatch), [alerts, openMatch]);

  useEffect(() => {
    if (!announcement) return;
    const { kind, title, body, fixtureId } = announcement;
    const isMatchVisible = navigation?.getCurrentRoute()?.name === 'LiveMatch';
    // The live screen's change card already shows every other kind.
    if (isMatchVisible && kind !== 'sinBinReturn') return;
    const action = isMatchVisible ? undefined : { label: 'Open', onPress: () => openMatch(fixtureId) };
    showToast({ tone: 'warning', position: 'top', message: `${title}\n${body}`, action });
  }, [announcement, navigation, openMatch]);

  return null;
}
