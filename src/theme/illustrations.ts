import type { ImageRequireSource } from 'react-native';

/** Maps an `illustrationKey` of the API to bundled artwork. */
export type IllustrationSet = Record<string, ImageRequireSource>;

export const stateIllustrations = {
  'paper-bag': require('../../assets/art/paper-bag.webp'),
  'paper-bag-empty': require('../../assets/art/paper-bag-empty.webp'),
  storefront: require('../../assets/art/storefront.webp'),
  'gift-box': require('../../assets/art/gift-box.webp'),
  receipt: require('../../assets/art/receipt.webp'),
  'counter-bell': require('../../assets/art/counter-bell.webp'),
} satisfies IllustrationSet;

export type StateIllustrationKey = keyof typeof stateIllustrations;

export const productIllustrations: IllustrationSet = {
  baguette: require('../../assets/art/baguette.webp'),
  bratwurst: require('../../assets/art/bratwurst.webp'),
  'cheese-roll': require('../../assets/art/cheese-roll.webp'),
  'cheesecake-slice': require('../../assets/art/cheesecake-slice.webp'),
  'chocolate-croissant': require('../../assets/art/chocolate-croissant.webp'),
  'cinnamon-swirl': require('../../assets/art/cinnamon-swirl.webp'),
  'coffee-cup': require('../../assets/art/coffee-cup.webp'),
  croissant: require('../../assets/art/croissant.webp'),
  'ham-roll': require('../../assets/art/ham-roll.webp'),
  'ham-slices': require('../../assets/art/ham-slices.webp'),
  'jam-doughnut': require('../../assets/art/jam-doughnut.webp'),
  'kaiser-roll': require('../../assets/art/kaiser-roll.webp'),
  meatball: require('../../assets/art/meatball.webp'),
  'meatloaf-roll': require('../../assets/art/meatloaf-roll.webp'),
  'minced-meat': require('../../assets/art/minced-meat.webp'),
  'minced-pork-roll': require('../../assets/art/minced-pork-roll.webp'),
  'orange-juice': require('../../assets/art/orange-juice.webp'),
  'poppy-seed-roll': require('../../assets/art/poppy-seed-roll.webp'),
  'potato-salad': require('../../assets/art/potato-salad.webp'),
  pretzel: require('../../assets/art/pretzel.webp'),
  'pretzel-stick': require('../../assets/art/pretzel-stick.webp'),
  'rye-loaf': require('../../assets/art/rye-loaf.webp'),
  'rye-roll': require('../../assets/art/rye-roll.webp'),
  salami: require('../../assets/art/salami.webp'),
  'schnitzel-roll': require('../../assets/art/schnitzel-roll.webp'),
  'seeded-roll': require('../../assets/art/seeded-roll.webp'),
  steak: require('../../assets/art/steak.webp'),
  'strawberry-cake-slice': require('../../assets/art/strawberry-cake-slice.webp'),
  'white-sausage': require('../../assets/art/white-sausage.webp'),
  'wholegrain-loaf': require('../../assets/art/wholegrain-loaf.webp'),
  wiener: require('../../assets/art/wiener.webp'),
};

export const coverIllustrations: IllustrationSet = {
  'cover-bread': require('../../assets/art/cover-bread.webp'),
  'cover-breakfast': require('../../assets/art/cover-breakfast.webp'),
  'cover-cake': require('../../assets/art/cover-cake.webp'),
  'cover-meat': require('../../assets/art/cover-meat.webp'),
  'cover-sausage': require('../../assets/art/cover-sausage.webp'),
  'cover-snacks': require('../../assets/art/cover-snacks.webp'),
};

export const fillingIllustrations: IllustrationSet = {
  'layer-butter': require('../../assets/art/layer-butter.webp'),
  'layer-cream-cheese': require('../../assets/art/layer-cream-cheese.webp'),
  'layer-cucumber': require('../../assets/art/layer-cucumber.webp'),
  'layer-egg': require('../../assets/art/layer-egg.webp'),
  'layer-gouda': require('../../assets/art/layer-gouda.webp'),
  'layer-ham': require('../../assets/art/layer-ham.webp'),
  'layer-lettuce': require('../../assets/art/layer-lettuce.webp'),
  'layer-meatloaf': require('../../assets/art/layer-meatloaf.webp'),
  'layer-mustard': require('../../assets/art/layer-mustard.webp'),
  'layer-onion': require('../../assets/art/layer-onion.webp'),
  'layer-salami': require('../../assets/art/layer-salami.webp'),
  'layer-schnitzel': require('../../assets/art/layer-schnitzel.webp'),
  'layer-tomato': require('../../assets/art/layer-tomato.webp'),
};

export const rollTopIllustrations: IllustrationSet = {
  'layer-wheat': require('../../assets/art/layer-wheat-top.webp'),
  'layer-seeded': require('../../assets/art/layer-seeded-top.webp'),
  'layer-pretzel': require('../../assets/art/layer-pretzel-top.webp'),
};

export const rollBottomIllustrations: IllustrationSet = {
  'layer-wheat': require('../../assets/art/layer-wheat-bottom.webp'),
  'layer-seeded': require('../../assets/art/layer-seeded-bottom.webp'),
  'layer-pretzel': require('../../assets/art/layer-pretzel-bottom.webp'),
};

export const appMark: ImageRequireSource = require('../../assets/art/app-mark.webp');
