import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {SCREEN_SIZES} from '../phoneConditions';
import type {PhoneHandle} from './PhoneHandle';

const BEZEL_PX = 11;

export function getFrameSize({conditions}: PhoneHandle): {width: number; height: number} {
  const [shortSide, longSide] = SCREEN_SIZES[conditions.values.screenSize];
  const [width, height] = conditions.values.isLandscape
    ? [longSide, shortSide]
    : [shortSide, longSide];
  return {width: width + 2 * BEZEL_PX, height: height + 2 * BEZEL_PX};
}

export const PhoneFrame = observer(function PhoneFrame({
  phone,
}: {
  phone: PhoneHandle;
}): ReactElement {
  return (
    <div
      className="phone-frame"
      data-size={phone.conditions.values.screenSize}
      style={{...getFrameSize(phone), padding: BEZEL_PX}}
    >
      <iframe
        ref={frame => {
          phone.frame = frame;
        }}
        title={phone.label}
        src={`phone.html?id=${phone.id}`}
        allow="autoplay"
      />
    </div>
  );
});
