import {Dimensions, type ScaledSize} from 'react-native';

type DimensionsListener = (dimensions: {window: ScaledSize; screen: ScaledSize}) => void;

const getUnscaledDimensions = Dimensions.get.bind(Dimensions);
const addResizeListener = Dimensions.addEventListener.bind(Dimensions);
const listeners = new Set<DimensionsListener>();

Object.assign(Dimensions, {
  addEventListener(type: 'change', listener: DimensionsListener) {
    const subscription = addResizeListener(type, listener);
    listeners.add(listener);
    return {
      remove: () => {
        subscription.remove();
        listeners.delete(listener);
      },
    };
  },
});

/** Makes `Dimensions` and `useWindowDimensions` report `fontScale`, which react-native-web fixes at 1. */
export function applyFontScale(fontScale: number): void {
  // `useWindowDimensions` needs the same object until the size or the scale changes.
  const scaledSizes = new WeakMap<ScaledSize, ScaledSize>();
  Dimensions.get = name => {
    const size = getUnscaledDimensions(name);
    const scaledSize = scaledSizes.get(size) ?? {...size, fontScale};
    scaledSizes.set(size, scaledSize);
    return scaledSize;
  };
  const dimensions = {window: Dimensions.get('window'), screen: Dimensions.get('screen')};
  listeners.forEach(listener => listener(dimensions));
}
