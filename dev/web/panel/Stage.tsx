import {observer} from 'mobx-react-lite';
import {type ReactElement, useLayoutEffect, useRef, useState} from 'react';

import {getFrameSize, PhoneFrame} from './PhoneFrame';
import type {PhoneHandle} from './PhoneHandle';

const GAP_PX = 32;

/** The phones side by side, scaled down when the window is too small for them. */
export const Stage = observer(function Stage({phones}: {phones: PhoneHandle[]}): ReactElement {
  const stageRef = useRef<HTMLElement>(null);
  const [available, setAvailable] = useState({width: innerWidth, height: innerHeight});

  useLayoutEffect(() => {
    const resizeObserver = new ResizeObserver(
      ([entry]) => entry && setAvailable(entry.contentRect),
    );
    if (stageRef.current) {
      resizeObserver.observe(stageRef.current);
    }
    return () => resizeObserver.disconnect();
  }, []);

  const sizes = phones.map(getFrameSize);
  const width = sizes.reduce((sum, size) => sum + size.width + GAP_PX, -GAP_PX);
  const height = Math.max(...sizes.map(size => size.height));
  const scale = Math.min(1, available.width / width, available.height / height);
  return (
    <main ref={stageRef} className="stage">
      <div
        className="phones"
        style={{gap: GAP_PX, transform: `translate(-50%, -50%) scale(${scale})`}}
      >
        {phones.map(phone => (
          <PhoneFrame key={phone.id} phone={phone} />
        ))}
      </div>
    </main>
  );
});
