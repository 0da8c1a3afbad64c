import type { ReactNode } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

import type { Gradient } from '@/theme';

const IMAGE_PROPERTY = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

export function GradientView({
  gradient,
  style,
  ...props
}: ViewProps & { gradient: Gradient }): ReactNode {
  const background: ViewStyle = {
    backgroundColor: gradient.color,
    [IMAGE_PROPERTY]: gradient.image,
  };
  return <View {...props} style={[background, style]} />;
}
