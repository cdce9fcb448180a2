/** Gradients run from top to bottom and lists of layers from far to near. */
export interface Palette {
  sky: string[];
  sun: string;
  cloud: string;
  ridges: [string, string];
  ground: string[];
  asphalt: string[];
  foliage: [string, string];
  water: string[];
  hills: string[];
  hasLights: boolean;
}

const DAY: Palette = {
  sky: ['#2f6fbd', '#77b0e4', '#dcebf5'],
  sun: '#fffbe8',
  cloud: '#ffffff8c',
  ridges: ['#8fa3c4', '#5d7898'],
  ground: ['#5f8a62', '#2f5a3a'],
  asphalt: ['#7b8190', '#353943'],
  foliage: ['#2a5238', '#3c6d47'],
  water: ['#6aa0c4', '#3c7399', '#173c5a'],
  hills: ['#6f9590', '#4f7d6c', '#37634f', '#244636'],
  hasLights: false,
};

const DUSK: Palette = {
  sky: ['#24467f', '#7485b8', '#f3b183'],
  sun: '#ffe2b0',
  cloud: '#ffd2b94d',
  ridges: ['#6f7099', '#3f496d'],
  ground: ['#31463d', '#17261e'],
  asphalt: ['#5d5e70', '#1f2029'],
  foliage: ['#16291f', '#20392b'],
  water: ['#b9999a', '#4a6590', '#16294a'],
  hills: ['#566b7c', '#3d5b5a', '#29463d', '#193026'],
  hasLights: true,
};

const NIGHT: Palette = {
  sky: ['#0b1030', '#2c2c63', '#85547f'],
  sun: '#dfe6ff',
  cloud: '#9a8cc426',
  ridges: ['#3d3e6b', '#232848'],
  ground: ['#18252a', '#0c1514'],
  asphalt: ['#3a3b4e', '#24252f'],
  foliage: ['#0b1715', '#12221e'],
  water: ['#4b4272', '#1f2a52', '#0a1228'],
  hills: ['#2b3450', '#1f2e3c', '#15242a', '#0d1819'],
  hasLights: true,
};

/** `hour` is local, from 0 to 23. */
export function selectPalette(hour: number): Palette {
  if (hour >= 7 && hour < 17) {
    return DAY;
  }
  return hour >= 5 && hour < 20 ? DUSK : NIGHT;
}
