import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { parseTypedBarcode, type CandidateCodes, type TypingError } from '../../domain/barcode';
import { useServices } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

const MAX_INPUT_LENGTH = 24;

interface TypeCodeProps {
  onSubmit: (codes: CandidateCodes) => void;
  onClose: () => void;
}

function TypeCodeForm({ onSubmit, onClose }: TypeCodeProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<TypingError | null>(null);

  function submitCode() {
    const result = parseTypedBarcode(text);
    if ('codes' in result) return onSubmit(result.codes);
    device.playHaptic('error');
    setError(result.error);
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('scanner.codeLabel')}
        inputMode="numeric"
        enterKeyHint="search"
        submitBehavior="submit"
        maxLength={MAX_INPUT_LENGTH}
        value={text}
        error={error === null ? undefined : t(`scanner.error.${error}`)}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitCode}
        style={styles.input}
      />
      <View style={styles.actions}>
        <Button label={t('scanner.lookUp')} onPress={submitCode} />
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      </View>
    </>
  );
}

export function TypeCodeDialog(props: TypeCodeProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('scanner.typeCode')} onClose={props.onClose}>
      <TypeCodeForm {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 18, letterSpacing: 1, fontVariant: ['tabular-nums'] },
  actions: { gap: SPACING.xs },
});
