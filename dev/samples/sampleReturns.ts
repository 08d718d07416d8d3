export interface SampleReturn {
  title: string;
  storeName: string;
  price: number | null;
  daysLeft: number;
  windowDays?: number;
  currency?: string;
  /** A Fluent Emoji name. */
  picture?: string;
  /** Days since the return was marked done. */
  doneDaysAgo?: number;
  hasLink?: false;
  receipt?: 'present' | 'missing';
}

export const HEADPHONES: SampleReturn = {
  title: 'Wireless headphones',
  storeName: 'Best Buy',
  price: 249.99,
  daysLeft: 0,
  windowDays: 15,
  picture: 'headphone',
};
export const SHOES: SampleReturn = {
  title: 'Trail running shoes',
  storeName: 'Nike',
  price: 139,
  daysLeft: 2,
  windowDays: 60,
  picture: 'running-shoe',
};
export const COAT: SampleReturn = {
  title: 'Belted wool coat',
  storeName: 'Zara',
  price: 189,
  daysLeft: 10,
  picture: 'coat',
  receipt: 'present',
};
export const TEAPOT: SampleReturn = {
  title: 'Stoneware teapot',
  storeName: 'Amazon',
  price: 34.5,
  daysLeft: 20,
  picture: 'teapot',
};
export const BACKPACK: SampleReturn = {
  title: 'Everyday backpack',
  storeName: 'Target',
  price: 45,
  daysLeft: 65,
  windowDays: 90,
  picture: 'backpack',
};
export const SUNGLASSES: SampleReturn = {
  title: 'Polarized sunglasses',
  storeName: 'ASOS',
  price: 28,
  daysLeft: -4,
  windowDays: 28,
  picture: 'sunglasses',
};

export const DONE_RETURNS: SampleReturn[] = [
  {
    title: 'Oak dining chair',
    storeName: 'IKEA',
    price: 129,
    daysLeft: 140,
    windowDays: 180,
    picture: 'chair',
    doneDaysAgo: 1,
  },
  {
    title: 'Instant camera',
    storeName: 'Walmart',
    price: 79,
    daysLeft: -2,
    picture: 'camera',
    doneDaysAgo: 6,
  },
];

/** Content that strains the layout. */
export const HARD_RETURNS: SampleReturn[] = [
  {
    title:
      'Professional 85-Inch Class OLED 4K Smart Television with Dolby Vision, 144 Hz Gaming Mode, Built-In Voice Assistant, Ultra-Slim Wall Mount Kit and Five-Year Extended Panel Warranty (2027 Model, Black)',
    storeName: 'Northwestern Consumer Electronics and Home Theater Superstore',
    price: 12345.67,
    daysLeft: 1,
    picture: 'television',
  },
  {
    title: 'Kaffeevollautomatenreinigungstablettenvorratspackung',
    storeName: 'kuechenzubehoer-fachhandel.example',
    price: 1299,
    currency: 'EUR',
    daysLeft: 365,
    windowDays: 365,
    receipt: 'missing',
  },
  { title: 'Handmade birthday gift', storeName: '', price: null, daysLeft: 12, hasLink: false },
  {
    title: 'Cashmere gloves',
    storeName: 'John Lewis',
    price: 65,
    currency: 'GBP',
    daysLeft: 18,
    picture: 'gloves',
  },
  {
    title: 'Mechanical watch',
    storeName: 'Rakuten',
    price: 48000,
    currency: 'JPY',
    daysLeft: 25,
    picture: 'watch',
  },
  { title: 'Free sample of a winter moisturizer', storeName: 'Sephora', price: 0, daysLeft: -128 },
];
