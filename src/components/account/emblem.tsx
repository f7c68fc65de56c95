import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Bevel} from '~/components/ui/bevel';
import type {ButtonVariant} from '~/components/ui/button';
import {buttonPalettes, colors} from '~/theme';

interface EmblemProps {
  icon: LucideIcon;
  variant: ButtonVariant;
  size?: number;
}

/** An icon on a bevelled tile. */
export function Emblem({
  icon: Icon,
  variant,
  size = 48,
}: EmblemProps): ReactElement {
  const color = variant === 'gold' ? buttonPalettes.gold.outline : colors.text;
  return (
    <Bevel variant={variant} style={{width: size, height: size + 2}}>
      <Icon size={size / 2} color={color} strokeWidth={2.4} />
    </Bevel>
  );
}
