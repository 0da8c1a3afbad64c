import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type ColorName, colors, sizes } from '@/theme';

type IconProps = { source: LucideIcon; color?: ColorName; size?: number };

export function Icon({ source: Source, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  return <Source color={colors[color]} size={size} strokeWidth={sizes.iconStroke} aria-hidden />;
}
