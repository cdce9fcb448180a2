import {COLORS} from '@dashcam/core/design/colors';
import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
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
import {computeDashboardLayout, type DashboardLayout} from './dashboardLayout';
import {DashboardMap} from './DashboardMap';
import {DashboardPreviews, SplitViewLabels} from './DashboardPreviews';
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

const Dashboard = observer(function Dashboard({
  activeTrip,
}: {
  activeTrip: ActiveTrip;
}): ReactElement {
  const {cameraCount} = activeTrip.video;
  const layout = computeDashboardLayout({
    screenSize: useSafeAreaFrame(),
    insets: useSafeAreaInsets(),
    vehicleType: activeTrip.vehicleType,
    cameraCount,
  });
  const {top, right, bottom, left} = layout.padding;
  const Content = layout.isLandscape ? LandscapeContent : PortraitContent;
  return (
    <>
      <DashboardPreviews layout={layout} isRouteOnly={cameraCount === 0} />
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
});

function PortraitContent({activeTrip, layout}: ContentProps): ReactElement {
  return (
    <Stack isFlexible gap="md">
      <View style={styles.shrinkable}>
        <Stack gap="sm" style={{minHeight: layout.instrumentsOffset}}>
          <DashboardHeader activeTrip={activeTrip} />
          <DashboardBanners activeTrip={activeTrip} maxBannerCount={layout.isCompact ? 1 : 2} />
          {layout.cabinFrame && !layout.isCompact && <SplitViewLabels />}
        </Stack>
        <Instruments activeTrip={activeTrip} layout={layout} />
      </View>
      <DashboardMap activeTrip={activeTrip} />
      <DashboardActions />
    </Stack>
  );
}

/** A banner takes its height from the instruments, so that it never covers them. */
function LandscapeContent({activeTrip, layout}: ContentProps): ReactElement {
  const {cabinFrame, instrumentsWidth, mapWidth} = layout;
  const [instrumentsHeight, setInstrumentsHeight] = useState<number>();
  return (
    <View style={styles.columns}>
      <Stack isFlexible gap="sm">
        <DashboardHeader activeTrip={activeTrip} />
        <DashboardBanners activeTrip={activeTrip} maxBannerCount={1} />
        <Stack isFlexible gap="sm" style={{width: instrumentsWidth}}>
          <Stack
            isFlexible
            justify="flex-end"
            onLayout={event => setInstrumentsHeight(event.nativeEvent.layout.height)}
          >
            <Instruments activeTrip={activeTrip} layout={layout} maxHeight={instrumentsHeight} />
          </Stack>
          <DashboardActions />
        </Stack>
      </Stack>
      <View style={{width: mapWidth, marginTop: cabinFrame ? cabinFrame.height + SPACING.md : 0}}>
        <DashboardMap
          activeTrip={activeTrip}
          showsHeading={!hasHeadingFigure(activeTrip.vehicleType)}
        />
      </View>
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
  screen: {flex: 1, backgroundColor: COLORS.dark.background},
  fill: {flex: 1},
  shrinkable: {flexShrink: 1, overflow: 'hidden'},
  columns: {flex: 1, flexDirection: 'row', gap: SPACING.md},
});
