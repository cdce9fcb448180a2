/** Manufacturers whose system keeps a background app alive through the same setting. */
const BRAND_MANUFACTURERS = {
  apple: ['apple'],
  xiaomi: ['xiaomi', 'redmi', 'poco'],
  samsung: ['samsung'],
  oppo: ['oppo', 'realme', 'oneplus'],
  vivo: ['vivo', 'iqoo'],
  huawei: ['huawei', 'honor'],
};

type Brand = keyof typeof BRAND_MANUFACTURERS;

/** Selects the instructions that stop the phone's battery saver from ending a trip. */
export function getBatterySaverBrand(manufacturer: string): Brand | 'android' {
  const brands = Object.keys(BRAND_MANUFACTURERS) as Brand[];
  return brands.find(brand => BRAND_MANUFACTURERS[brand].includes(manufacturer)) ?? 'android';
}
