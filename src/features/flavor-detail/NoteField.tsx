import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { MAX_NOTE_LENGTH } from '../../domain/records/record-kinds';
import { saveNote } from '../../store/flavor-actions';
import { useFlavorState, useRuntime } from '../../store/hooks';
import { createStyles, useColors } from '../../theme/theme';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';

const SAVE_DELAY_MS = 400;
const COUNTER_THRESHOLD = MAX_NOTE_LENGTH - 200;

/** Saves after a pause in typing, on blur, on unmount and when the app leaves the foreground. */
function useNoteDraft(flavorId: string) {
  const runtime = useRuntime();
  const { note } = useFlavorState(flavorId);
  const [draft, setDraft] = useState<string | null>(null);

  function saveDraft() {
    if (draft === null) return;
    saveNote(runtime, flavorId, draft);
    setDraft(null);
  }
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(() => saveLatestDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const unsubscribe = runtime.services.device.subscribeToForeground(() => saveLatestDraft());
    return () => {
      unsubscribe();
      saveLatestDraft();
    };
  }, [runtime]);

  return { text: draft ?? note, setDraft, saveDraft };
}

export function NoteField({ flavorId }: { flavorId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { text, setDraft, saveDraft } = useNoteDraft(flavorId);
  return (
    <Panel>
      <View aria-hidden style={styles.title}>
        <Icon name="lock-outline" size={16} color="secondaryText" />
        <AppText variant="secondary">{t('flavor.note')}</AppText>
      </View>
      <TextInput
        multiline
        aria-label={t('flavor.note')}
        placeholder={t('flavor.notePlaceholder')}
        placeholderTextColor={colors.secondaryText}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setDraft}
        onBlur={saveDraft}
        style={styles.input}
      />
      {text.length >= COUNTER_THRESHOLD && (
        <AppText variant="secondary" style={styles.counter}>
          {t('flavor.noteLength', { length: text.length, limit: MAX_NOTE_LENGTH })}
        </AppText>
      )}
    </Panel>
  );
}

const useStyles = createStyles((colors) => ({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 180,
    padding: 0,
    fontSize: 15,
    textAlignVertical: 'top',
    color: colors.text,
  },
  counter: { textAlign: 'right' },
}));
