import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="overline" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

export function Section({ children, ...headingProps }: PropsWithChildren<SectionHeadingProps>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
