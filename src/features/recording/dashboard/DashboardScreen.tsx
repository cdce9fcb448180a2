import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../../../app/servicesContext';
import {Stack} from '../../../ui/Stack';
import {ForcedDarkTheme} from '../../../ui/theme/ForcedDarkTheme';
import {useColors} from '../../../ui/theme/theme';
import {SPACING} from '../../../ui/theme/tokens';
import type {ActiveTrip} from '../ActiveTrip';
import {DashboardActions} from './DashboardActions';
import {DashboardBanners} from './DashboardBanners';
import {DashboardHeader} from './DashboardHeader';
import {computeDashboardLayout, type DashboardLayout} from './dashboardLayout';
import {DashboardMap} from './DashboardMap';
import {DashboardPreviews} from './DashboardPreviews';
import {Instruments} from './Instruments';

/** In portrait the main figure starts this far above the bottom of the preview, in its fade. */
const PREVIEW_OVERLAP = 36;

interface ContentProps {
  activeTrip: ActiveTrip;
  layout: DashboardLayout;
}

/** The root screen while a trip runs. */
export const DashboardScreen = observer(function DashboardScreen(): ReactElement {
  const {activeTrip} = useServices().recorder;
  useFocusEffect(blockBackButton);
  return (
    <ForcedDarkTheme>
      <Dashboard activeTrip={activeTrip} />
    </ForcedDarkTheme>
  );
});

/** `activeTrip` is `null` during the transition that follows Stop. */
const Dashboard = observer(function Dashboard({
  activeTrip,
}: {
  activeTrip: ActiveTrip | null;
}): ReactElement {
  const hasCabinCamera = activeTrip?.video.configuration?.hasCabinCamera ?? false;
  const layout = computeDashboardLayout(useSafeAreaFrame(), useSafeAreaInsets(), hasCabinCamera);
  const {top, right, bottom, left} = layout.padding;
  const Content = layout.isLandscape ? LandscapeContent : PortraitContent;
  return (
    <View testID="dashboard" style={[styles.fill, {backgroundColor: useColors().background}]}>
      {activeTrip && (
        <>
          <DashboardPreviews video={activeTrip.video} layout={layout} />
          <View
            style={[
              styles.fill,
              {marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left},
            ]}
          >
            <Content activeTrip={activeTrip} layout={layout} />
          </View>
        </>
      )}
    </View>
  );
});

function PortraitContent({activeTrip, layout}: ContentProps): ReactElement {
  return (
    <Stack isFlexible gap="md">
      <View style={styles.shrinkable}>
        <Stack
          gap="sm"
          style={{minHeight: layout.previewHeight - layout.padding.top - PREVIEW_OVERLAP}}
        >
          <DashboardHeader activeTrip={activeTrip} />
          <DashboardBanners activeTrip={activeTrip} maxWarningCount={layout.isCompact ? 1 : 2} />
        </Stack>
        <Instruments activeTrip={activeTrip} layout={layout} />
      </View>
      <DashboardMap activeTrip={activeTrip} />
      <DashboardActions />
    </Stack>
  );
}

function LandscapeContent({activeTrip, layout}: ContentProps): ReactElement {
  return (
    <View style={styles.columns}>
      <Stack isFlexible justify="space-between">
        <DashboardHeader activeTrip={activeTrip} />
        <Stack gap="md" style={{width: layout.instrumentsWidth}}>
          <Instruments activeTrip={activeTrip} layout={layout} />
          <DashboardActions />
        </Stack>
      </Stack>
      <Stack gap="sm" style={{width: layout.sideColumnWidth, marginTop: layout.cabinCardHeight}}>
        <DashboardBanners activeTrip={activeTrip} maxWarningCount={1} />
        <DashboardMap activeTrip={activeTrip} />
      </Stack>
    </View>
  );
}

/** On the root screen Android's back button would close the activity, and the camera with it. */
function blockBackButton(): (() => void) | undefined {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  shrinkable: {flexShrink: 1, overflow: 'hidden'},
  columns: {flex: 1, flexDirection: 'row', gap: SPACING.md},
});
