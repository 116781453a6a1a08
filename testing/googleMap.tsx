/**
 * Stands in for react-native-maps with Google's provider, with the habits that the app has to work
 * around: it clamps zoom and tilt silently, its events carry no camera, and it loses or rejects
 * calls before it is ready. Its children render as views that carry their props.
 */
import { act } from '@testing-library/react-native';
import { Component } from 'react';
import { Platform, View } from 'react-native';

const FRAME_MS = 16;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const maxTilt = (zoom) =>
  30 + 15 * clamp((zoom - 10) / 4, 0, 1) + 22.5 * clamp((zoom - 14) / 1.5, 0, 1);

let mounted: MapView | undefined;

export default class MapView extends Component<any> {
  camera = this.props.initialCamera;
  ready = false;
  /** Why the camera is moving, while it is. */
  reason: 'gesture' | 'call' | null = null;
  idleTimer;
  frames = [];

  componentDidMount() {
    mounted = this;
    const { initialCamera, minZoomLevel, maxZoomLevel, provider } = this.props;
    if (provider !== 'google') throw new Error('Without provider="google", iOS shows Apple Maps');
    if (initialCamera.pitch === undefined || initialCamera.heading === undefined) {
      throw new Error('initialCamera needs pitch and heading on Android');
    }
    if ((minZoomLevel === undefined) !== (maxZoomLevel === undefined)) {
      throw new Error('One zoom limit alone sets the other to 0 on iOS');
    }
  }

  componentDidUpdate(before) {
    if (this.props.mapPadding === before.mapPadding) return;
    if (!this.ready) throw new Error('mapPadding can crash Android before the map is ready');
    if (Platform.OS === 'android') return;
    // Android keeps the target and moves the picture; iOS keeps the picture and moves the target.
    const [from, to] = [before.mapPadding ?? NO_PADDING, this.props.mapPadding];
    this.change(
      { center: this.pointAt(0, (to.top - to.bottom - from.top + from.bottom) / 2) },
      'call',
    );
  }

  componentWillUnmount() {
    clearTimeout(this.idleTimer);
    if (mounted === this) mounted = undefined;
  }

  /** The place at an offset from the target, leaving tilt aside. */
  pointAt(x, y) {
    const { center, zoom, heading } = this.camera;
    const [turn, radiansPerPx] = [(heading * Math.PI) / 180, (2 * Math.PI) / (256 * 2 ** zoom)];
    const east = (x * Math.cos(turn) - y * Math.sin(turn)) * radiansPerPx;
    const south = (x * Math.sin(turn) + y * Math.cos(turn)) * radiansPerPx;
    const north = Math.asinh(Math.tan((center.latitude * Math.PI) / 180)) - south;
    return {
      latitude: (Math.atan(Math.sinh(north)) * 180) / Math.PI,
      longitude: ((center.longitude + (east * 180) / Math.PI + 540) % 360) - 180,
    };
  }

  /** The middle of the visible bounds, which on a tilted map is far from the target. */
  tell(event, isGesture) {
    const region = {
      ...this.pointAt(0, -10 * this.camera.pitch),
      latitudeDelta: 1,
      longitudeDelta: 1,
    };
    setTimeout(() => this.props[event]?.(region, { isGesture }));
  }

  change(changes, reason) {
    const next = { ...this.camera, ...changes };
    const zoom = clamp(next.zoom, this.props.minZoomLevel ?? 3, this.props.maxZoomLevel ?? 21);
    this.camera = {
      center: { ...next.center, latitude: clamp(next.center.latitude, -85, 85) },
      zoom,
      heading: ((next.heading % 360) + 360) % 360,
      pitch: clamp(next.pitch, 0, maxTilt(zoom)),
    };
    this.frames.push(this.camera);
    if (reason !== this.reason) this.tell('onRegionChangeStart', reason === 'gesture');
    this.reason = reason;
    this.tell('onRegionChange', reason === 'gesture');
    clearTimeout(this.idleTimer);
    if (reason === 'call') this.goIdle();
  }

  goIdle() {
    this.idleTimer = setTimeout(() => {
      if (this.reason) this.tell('onRegionChangeComplete', this.reason === 'gesture');
      this.reason = null;
    }, FRAME_MS / 2);
  }

  setCamera(camera) {
    if (this.ready) this.change(camera, 'call');
  }

  /** There is no callback, a duration of 0 means 500 ms, and iOS takes its own time. */
  animateCamera(camera, { duration = 0 } = {}) {
    setTimeout(() => this.setCamera(camera), Platform.OS === 'ios' ? 350 : duration || 500);
  }

  getCamera() {
    if (!this.ready) return Promise.reject(new Error('Map is not ready'));
    const { camera } = this;
    return new Promise((resolve) => setTimeout(resolve, 2, camera));
  }

  render() {
    const { children, testID } = this.props;
    return <View testID={testID}>{children}</View>;
  }
}

const overlay = (testID) =>
  function Overlay(props) {
    return <View testID={testID} {...props} />;
  };
export const Marker = overlay('google-marker');
export const Polyline = overlay('google-polyline');
export const Polygon = overlay('google-polygon');
export const Circle = overlay('google-circle');
export const PROVIDER_GOOGLE = 'google';

/** The mounted map, for a test to play the native side. */
export function googleMap() {
  const map = mounted;
  if (!map) throw new Error('Google’s map is not mounted.');
  return {
    props: () => map.props,
    camera: () => map.camera,
    /** Every camera that it has drawn, oldest first. */
    frames: map.frames,
    pointAt: (x, y) => map.pointAt(x, y),
    load: () =>
      act(() => {
        map.ready = true;
        map.props.onMapReady();
      }),
    /** One frame of a gesture, or of its inertia. */
    moveByHand: (changes) => map.change(changes, 'gesture'),
    endGesture: () => map.goIdle(),
    fire: (event, nativeEvent) => act(() => map.props[event]({ nativeEvent })),
  };
}
