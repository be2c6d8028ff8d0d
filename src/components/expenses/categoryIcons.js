export const CATEGORY_ICONS = {
  booth_fee: 'storefront-outline',
  materials: 'package-variant-closed',
  supplies: 'shopping-outline',
  travel: 'car-outline',
  other: 'dots-horizontal',
};
