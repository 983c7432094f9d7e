import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { BrandGradient } from '../../components/BrandGradient';
import { productIllustrations, stateIllustrations } from '../../theme';

export function SignInHero(): ReactNode {
  return (
    <BrandGradient variant="artwork" style={styles.hero}>
      <Artwork
        source={productIllustrations.croissant}
        style={[styles.product, styles.topLeft]}
      />
      <Artwork
        source={productIllustrations.salami}
        style={[styles.product, styles.topRight]}
      />
      <Artwork
        source={productIllustrations['kaiser-roll']}
        style={[styles.product, styles.bottomLeft]}
      />
      <Artwork
        source={productIllustrations['ham-roll']}
        style={[styles.product, styles.bottomRight]}
      />
      <Artwork source={stateIllustrations['paper-bag']} style={styles.bag} />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 170,
    overflow: 'hidden',
    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
  },
  product: { position: 'absolute', width: '38%', height: '34%' },
  topLeft: { top: '14%', left: '-7%', transform: [{ rotate: '-20deg' }] },
  topRight: { top: '12%', right: '-6%', transform: [{ rotate: '-8deg' }] },
  bottomLeft: { top: '59%', left: '-9%' },
  bottomRight: { top: '59%', right: '-7%' },
  bag: {
    position: 'absolute',
    top: '24%',
    left: '12%',
    width: '76%',
    height: '68%',
  },
});
