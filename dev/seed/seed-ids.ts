/** Document ids that scripts navigate to. A user's id is the local part of their test login. */
export const SEED_PROJECT_IDS = {
  /** Open, with five tile quotes, a hidden and a withdrawn proposal. */
  office: 'seongsu-office',
  /** Open, with three accepted categories. */
  cafe: 'yeonnam-cafe',
  /** Open, with a proposal from `rep` that is unopened after 48 hours. */
  hotel: 'jeju-hotel',
  /** Open, without proposals. */
  boutique: 'hannam-boutique',
  completed: 'pangyo-apartment',
  cancelled: 'euljiro-wine-bar',
  draft: 'mangwon-kitchen',
  /** The remaining projects belong to `designer-busan`, who has blocked `rep`. */
  poolVilla: 'gijang-pool-villa',
  cookingStudio: 'haeundae-cooking-studio',
} as const;

/** Proposals of `rep`, by badge. All but `blocked` went to `designer`. */
export const SEED_PROPOSAL_IDS = {
  sent: 'office-travertine',
  overdue: 'hotel-zellige',
  viewed: 'cafe-beige-marble',
  liked: 'office-celadon',
  accepted: 'cafe-celadon',
  withdrawn: 'office-indigo',
  blocked: 'villa-indigo',
} as const;

/** Tile quotes for the office. The third has the lowest unit price and the first has the lowest total. */
export const SEED_COMPARED_PROPOSAL_IDS = [
  'office-celadon',
  'office-terrazzo',
  'office-terracotta',
  'office-zellige',
] as const;

export const SEED_BRAND_ID = 'haneul';
