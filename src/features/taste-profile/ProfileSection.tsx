import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { SPACING } from '../../theme/tokens';

interface ProfileSectionProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function ProfileSection({ title, subtitle, children }: ProfileSectionProps) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14, padding: SPACING.lg },
  heading: { gap: 2 },
});
