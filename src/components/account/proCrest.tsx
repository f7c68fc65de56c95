import Crown from 'lucide-react-native/icons/crown';
import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {CardTile} from '~/components/cards/cardTile';
import {colors} from '~/theme';
import {Emblem} from './emblem';

const WIDTH = 280;
const HEIGHT = 104;
const CARD_WIDTH = 62;
const FIRECRACKER_ID = 26000064;
const KNIGHT_ID = 26000000;
const RAY_COUNT = 14;
const RAYS_PATH = Array.from({length: RAY_COUNT}, (_, index) => {
  const [start, end] = [index, index + 0.5].map(step => {
    const angle = (2 * Math.PI * step) / RAY_COUNT;
    return `${Math.cos(angle)} ${Math.sin(angle)}`;
  });
  return `M0 0L${start}L${end}Z`;
}).join('');

/** The Pro crown between an evolution and a hero, in front of fading rays. */
export function ProCrest(): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.crest}>
      <Svg width={WIDTH} height={WIDTH} viewBox="-1 -1 2 2" style={styles.rays}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.gold} stopOpacity={0.55} />
            <Stop offset={0.8} stopColor={colors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.card, styles.leftCard]}>
        <CardTile
          cardId={FIRECRACKER_ID}
          evolutionLevel={1}
          width={CARD_WIDTH}
        />
      </View>
      <View style={[styles.card, styles.rightCard]}>
        <CardTile cardId={KNIGHT_ID} isHero width={CARD_WIDTH} />
      </View>
      <Emblem icon={Crown} variant="gold" size={76} />
    </View>
  );
}

const styles = StyleSheet.create({
  crest: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {position: 'absolute', top: 20},
  leftCard: {left: 34, transform: [{rotate: '-12deg'}]},
  rightCard: {right: 34, transform: [{rotate: '12deg'}]},
  rays: {
    position: 'absolute',
    top: (HEIGHT - WIDTH) / 2,
    pointerEvents: 'none',
  },
});
