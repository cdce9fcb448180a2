import {RouteBuilder} from '@dashcam/core/tracks/RouteBuilder';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Path} from 'react-native-svg';

import {FakeNetworkMonitor} from '../../../dev/fakes/FakeNetworkMonitor';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {createI18n} from '../../i18n/createI18n';
import {MapPlatformContext} from './mapPlatform';
import {RouteMap} from './RouteMap';

const TRACK = createTestTrack({pointCount: 200, getOverrides: index => ({headingDeg: index * 3})});

function renderLiveMap() {
  const MapView = jest.fn(() => null);
  const network = new FakeNetworkMonitor();
  const mapPlatform = {MapView, network, mapTileSource: {attribution: '© OpenStreetMap'}};
  const i18n = createI18n('en');
  const builder = new RouteBuilder();
  TRACK.slice(0, 150).forEach(point => builder.addPoint(point));

  function createElement(marker) {
    return (
      <I18nextProvider i18n={i18n}>
        <MapPlatformContext value={mapPlatform}>
          <RouteMap camera="follow" liveRoute={builder.getLiveRoute()} marker={marker} />
        </MapPlatformContext>
      </I18nextProvider>
    );
  }

  render(createElement(TRACK[149]));
  fireEvent(screen.getByTestId('route-map'), 'layout', {
    nativeEvent: {layout: {width: 300, height: 200}},
  });
  return {
    network,
    getMapProps: () => MapView.mock.lastCall[0],
    addFix() {
      builder.addPoint(TRACK[150]);
      screen.rerender(createElement(TRACK[150]));
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe('RouteMap', () => {
  it('draws the route on the canvas while the base map loads', () => {
    renderLiveMap();

    expect(screen.UNSAFE_getAllByType(Path).some(path => path.props.d.includes('L'))).toBe(true);
  });

  it('replaces the canvas with the credited base map once that has loaded', () => {
    const {getMapProps} = renderLiveMap();

    act(() => getMapProps().onLoad());

    expect(screen.queryByTestId('route-canvas')).toBeNull();
    expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  });

  it('returns to the canvas when the base map fails', () => {
    const {getMapProps} = renderLiveMap();
    act(() => getMapProps().onLoad());

    act(() => getMapProps().onError());

    expect(screen.getByTestId('route-canvas')).toBeOnTheScreen();
  });

  it('reports the base map as unavailable after the load timeout', () => {
    renderLiveMap();

    act(() => jest.advanceTimersByTime(20_000));

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  it('loads the base map again when the network returns', () => {
    const {getMapProps, network} = renderLiveMap();
    act(() => network.setConnectionType('offline'));
    act(() => getMapProps().onError());

    act(() => network.setConnectionType('metered'));

    expect(screen.queryByText('Map unavailable')).toBeNull();
  });

  it('rebuilds only the recent overlay for a new fix', () => {
    const {getMapProps, addFix} = renderLiveMap();
    const previousOverlays = getMapProps().overlays;

    addFix();

    const changedOverlays = getMapProps().overlays.filter(
      overlay => !previousOverlays.includes(overlay),
    );
    expect(changedOverlays.map(overlay => overlay.id)).toEqual(['recent']);
  });

  it('does not project the settled route again on the canvas for a new fix', () => {
    const {addFix} = renderLiveMap();
    const [, previousOutline] = screen.UNSAFE_getAllByType(Path).map(path => path.props);

    addFix();

    expect(screen.UNSAFE_getAllByType(Path)[1].props).toBe(previousOutline);
  });
});
