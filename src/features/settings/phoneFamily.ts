/** Phones that share one battery manager, and so the steps that exempt an app from it. */
type PhoneFamily = 'apple' | 'xiaomi' | 'vivo' | 'oppo' | 'samsung' | 'huawei' | 'android';

const FAMILIES_BY_MANUFACTURER: Partial<Record<string, PhoneFamily>> = {
  apple: 'apple',
  xiaomi: 'xiaomi',
  redmi: 'xiaomi',
  poco: 'xiaomi',
  vivo: 'vivo',
  iqoo: 'vivo',
  oppo: 'oppo',
  realme: 'oppo',
  oneplus: 'oppo',
  samsung: 'samsung',
  huawei: 'huawei',
  honor: 'huawei',
};

export function getPhoneFamily(manufacturer: string): PhoneFamily {
  return FAMILIES_BY_MANUFACTURER[manufacturer] ?? 'android';
}
