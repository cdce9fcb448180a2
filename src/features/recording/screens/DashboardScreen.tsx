import {COLORS} from '@dashcam/core/design/colors';
import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../../../app/servicesContext';
import {Stack} from '../../../ui/Stack';
import {ForcedDarkTheme} from '../../../ui/theme/ForcedDarkTheme';
import {SPACING} from '../../../ui/theme/tokens';
import type {ActiveTrip} from '../ActiveTrip';
import {DashboardActions} from './DashboardActions';
import {DashboardBanners} from './DashboardBanners';
import {DashboardHeader} from './DashboardHeader';
import {
  computeDashboardLayout,
  type DashboardLayout,
  getInstrumentsOffset,
  HEADER_HEIGHT,
} from './dashboardLayout';
import {DashboardMap} from './DashboardMap';
import {DashboardPreviews} from './DashboardPreviews';
import {Instruments} from './Instruments';
import {hasHeadingFigure} from './selectFigures';

interface ContentProps {
  activeTrip: ActiveTrip;
  layout: DashboardLayout;
}

/** The root screen while a trip runs. `activeTrip` is `null` during the transition after Stop. */
export const DashboardScreen = observer(function DashboardScreen(): ReactElement {
  const {activeTrip} = useServices().recorder;
  useFocusEffect(blockBackButton);
  return (
    <ForcedDarkTheme>
      <View testID="dashboard" style={styles.screen}>
        {activeTrip && <Dashboard activeTrip={activeTrip} />}
      </View>
    </ForcedDarkTheme>
  );
});

function Dashboard({activeTrip}: {activeTrip: ActiveTrip}): ReactElement {
  const layout = computeDashboardLayout(
    useSafeAreaFrame(),
    useSafeAreaInsets(),
    activeTrip.vehicleType,
  );
  const {top, right, bottom, left} = layout.padding;
  const Content = layout.isLandscape ? LandscapeContent : PortraitContent;
  return (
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
  );
}

function PortraitContent({activeTrip, layout}: ContentProps): ReactElement {
  return (
    <Stack isFlexible gap="md">
      <View style={styles.shrinkable}>
        <Stack gap="sm" style={{minHeight: getInstrumentsOffset(layout)}}>
          <DashboardHeader activeTrip={activeTrip} />
          <DashboardBanners activeTrip={activeTrip} maxBannerCount={layout.isCompact ? 1 : 2} />
        </Stack>
        <Instruments activeTrip={activeTrip} layout={layout} />
      </View>
      <DashboardMap activeTrip={activeTrip} />
      <DashboardActions />
    </Stack>
  );
}

const LandscapeContent = observer(function LandscapeContent({
  activeTrip,
  layout,
}: ContentProps): ReactElement {
  const {cabinFrame} = layout;
  const mapOffset = activeTrip.video.configuration?.hasCabinCamera
    ? cabinFrame.height + SPACING.md
    : 0;
  return (
    <View style={styles.columns}>
      <Stack isFlexible justify="space-between">
        <DashboardHeader activeTrip={activeTrip} />
        <Stack gap="md" style={{width: layout.instrumentsWidth}}>
          <Instruments activeTrip={activeTrip} layout={layout} />
          <DashboardActions />
        </Stack>
      </Stack>
      <View style={{width: cabinFrame.width, marginTop: mapOffset}}>
        <DashboardMap
          activeTrip={activeTrip}
          showsHeading={!hasHeadingFigure(activeTrip.vehicleType)}
        />
      </View>
      <Stack
        gap="sm"
        style={[styles.floatingBanners, {width: layout.isCompact ? '100%' : layout.headerWidth}]}
      >
        <DashboardBanners activeTrip={activeTrip} maxBannerCount={1} />
      </Stack>
    </View>
  );
});

/** On the root screen Android's back button would close the activity, and the camera with it. */
function blockBackButton(): (() => void) | undefined {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.dark.background},
  fill: {flex: 1},
  shrinkable: {flexShrink: 1, overflow: 'hidden'},
  floatingBanners: {position: 'absolute', top: HEADER_HEIGHT, left: 0},
  columns: {flex: 1, flexDirection: 'row', gap: SPACING.md},
});
