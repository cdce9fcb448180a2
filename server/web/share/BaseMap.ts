import {createBaseMapStyle} from '@dashcam/core/design/baseMapStyle';
import type {ColorScheme} from '@dashcam/core/design/colors';
import type {MapCamera, Padding} from '@dashcam/core/design/viewport';
import {Map as MapLibreMap, setWorkerUrl, type StyleSpecification} from 'maplibre-gl';

import type {SharePageData} from '../../src/links/sharePageContent';

const MAX_ZOOM = 19;

interface BaseMapOptions {
  container: HTMLElement;
  source: SharePageData['map'];
  label: string;
  camera: MapCamera;
  colorScheme: ColorScheme;
  onMove: (camera: MapCamera) => void;
  /** The viewer started to pan or zoom. */
  onGesture: () => void;
  onTileLoad: () => void;
  onError: () => void;
}

/** The streets under the route, and the gestures that move both. North is always up. */
export class BaseMap {
  private readonly map: MapLibreMap;

  /** @throws Error when the browser has no WebGL. */
  constructor(private readonly options: BaseMapOptions) {
    const {container, source, label, camera, colorScheme} = options;
    document.head.append(
      Object.assign(document.createElement('link'), {
        rel: 'stylesheet',
        href: source.stylesheetUrl,
      }),
    );
    setWorkerUrl(source.workerUrl);
    this.map = new MapLibreMap({
      container,
      style: this.createStyle(colorScheme),
      center: [camera.center.longitude, camera.center.latitude],
      zoom: camera.zoom,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      locale: {'Map.Title': label},
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.map.on('move', () => {
      const {lat: latitude, lng: longitude} = this.map.getCenter();
      options.onMove({center: {latitude, longitude}, zoom: this.map.getZoom()});
    });
    this.map.on('movestart', event => event.originalEvent && options.onGesture());
    this.map.on('sourcedata', event => event.tile !== undefined && options.onTileLoad());
    this.map.on('error', options.onError);
  }

  setCamera({center, zoom}: MapCamera): void {
    this.map.jumpTo({center: [center.longitude, center.latitude], zoom});
  }

  /** Zooms around the middle of the area that `padding` leaves. */
  changeZoom(delta: number, {top = 0, right = 0, bottom = 0, left = 0}: Padding): void {
    const {clientWidth, clientHeight} = this.options.container;
    const around = this.map.unproject([
      (left + clientWidth - right) / 2,
      (top + clientHeight - bottom) / 2,
    ]);
    this.map.zoomTo(this.map.getZoom() + delta, {around});
    this.options.onGesture();
  }

  setColorScheme(colorScheme: ColorScheme): void {
    this.map.setStyle(this.createStyle(colorScheme));
  }

  remove(): void {
    this.map.remove();
  }

  private createStyle(colorScheme: ColorScheme): StyleSpecification {
    const tileSource = {...this.options.source, glyphsUrl: null, fontName: 'Inter Variable'};
    return createBaseMapStyle(tileSource, colorScheme, {hasLabels: true}) as StyleSpecification;
  }
}
