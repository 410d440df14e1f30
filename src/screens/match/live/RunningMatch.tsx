import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertPermissionBanner } from '@/components/AlertPermissionBanner';
import { hideToast, setToastBottomOffset } from '@/components/ui';
import { hasSubstitutes } from '@/engine/match/listMatchAlerts';
import { useServices } from '@/store/core/hooks';
import type { ShownMatch } from '@/store/match/matchStore';
import { createStylesHook, spacing } from '@/theme';
import { Bench } from './Bench';
import { ChangeCard } from './ChangeCard';
import { EventButtons } from './EventButtons';
import { LivePitch } from './LivePitch';
import { MatchToolbar } from './MatchToolbar';
import { PitchNotices } from './PitchNotices';
import { Scoreboard } from './Scoreboard';
import { OpenSheet } from './sheets/OpenSheet';
import { useMatchControls, type MatchProps } from './useMatchControls';

function useScreenAwake(): void {
  const { screenLock } = useServices();
  useFocusEffect(
    useCallback(() => {
      // A screen that dims loses nothing, so a refusal needs no message.
      screenLock.keepAwake().catch(noop);
      return () => void screenLock.allowSleep().catch(noop);
    }, [screenLock]),
  );
}

/** Keeps every toast above the footer. One from another screen would cover it, and an Undo must not outlive this one. */
function useToastsAboveFooter(footerHeight: number): void {
  useFocusEffect(
    useCallback(() => {
      hideToast();
      setToastBottomOffset(footerHeight);
      return () => {
        hideToast();
        setToastBottomOffset(undefined);
      };
    }, [footerHeight]),
  );
}

/** The middle scrolls only on a small phone; the score and the buttons always stay in view. */
const MatchPanels = memo(function MatchPanels(props: MatchProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastsAboveFooter(footerHeight);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Scoreboard {...props} />
      <ScrollView
        testID="live-match-body"
        alwaysBounceVertical={false}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {hasSubstitutes(props.match.state) && <AlertPermissionBanner />}
        <ChangeCard {...props} />
        <LivePitch {...props}>
          <PitchNotices {...props} />
        </LivePitch>
        <Bench {...props} />
      </ScrollView>
      <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <EventButtons {...props} />
        <MatchToolbar {...props} />
      </View>
    </View>
  );
});

export function RunningMatch({ match }: { match: ShownMatch }): ReactElement {
  const { sheet, controls } = useMatchControls(match);
  useScreenAwake();
  return (
    <>
      <MatchPanels match={match} controls={controls} />
      <OpenSheet match={match} controls={controls} sheet={sheet} />
    </>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  body: { marginTop: 6 },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md },
}));
