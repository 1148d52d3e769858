import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme/tokens';

interface FormSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function FormSection({ title, detail, children }: FormSectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="item" role="heading">
          {title}
        </AppText>
        {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
      </View>
      {children}
    </View>
  );
}

/** Chips on as many lines as they need. Their touch targets provide the vertical gap. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.chips}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
