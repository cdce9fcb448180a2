import type {VNode} from 'preact';

const ICON_PATHS = {
  clock: 'M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0M12 6v6l4 2',
  shield: 'M12 2.5 20 6v7c0 5-3.5 7.5-8 9-4.5-1.5-8-4-8-9V6zM9 12l2 2 4-4',
  refresh: 'M21 12a9 9 0 1 1-2.6-6.3L21 8M21 3v5h-5',
  plus: 'M5 12h14M12 5v14',
  minus: 'M5 12h14',
  frame: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({name}: {name: IconName}): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
