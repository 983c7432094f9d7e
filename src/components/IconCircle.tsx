import type { ReactNode } from 'react';
import { colors, radii, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 40,
}: IconCircleProps): ReactNode {
  const { text, fill } = tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.round,
        backgroundColor: colors[fill],
      }}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </Column>
  );
}
