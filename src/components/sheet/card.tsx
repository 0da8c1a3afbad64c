import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

/** A padded card for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with a separator between them. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
  padded: { gap: spacing.md, padding: spacing.lg },
  separator: {
    height: sizes.hairline,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.separator,
  },
});
