import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { formatBarcode } from '../domain/barcode';
import { SPACING } from '../theme/tokens';

interface BarcodePanelProps {
  code: string;
  caption: string;
  /** A compact button. */
  children?: ReactNode;
}

export function BarcodePanel({ code, caption, children }: BarcodePanelProps) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.summary}>
        <Icon name="barcode" size={32} color="primary" />
        <View accessible style={styles.text}>
          <AppText variant="item" maxFontSizeMultiplier={1.5} style={styles.code}>
            {formatBarcode(code)}
          </AppText>
          <AppText variant="secondary" maxFontSizeMultiplier={1.5}>
            {caption}
          </AppText>
        </View>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.md,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flexShrink: 1, gap: 1 },
  code: { fontVariant: ['tabular-nums'] },
});
