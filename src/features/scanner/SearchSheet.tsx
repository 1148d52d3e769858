import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FlavorSearch } from './FlavorSearch';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation, useOpenFlavor } from '../../navigation/routes';

export function SearchSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openFlavor = useOpenFlavor();
  const { height } = useWindowDimensions();
  return (
    <Sheet isFullHeight title={t('scanner.searchTitle')} onClose={onClose}>
      {/* The sheet has no height until it is measured, and an unbounded list renders every row. */}
      <View style={[styles.content, { maxHeight: height }]}>
        <FlavorSearch
          onPick={(flavor) => {
            onClose();
            openFlavor(flavor);
          }}
          onCreate={(name) => {
            onClose();
            navigation.navigate('CustomFlavor', { name });
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
