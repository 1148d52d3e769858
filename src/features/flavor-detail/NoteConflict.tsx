import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { useAnnouncement } from '../../components/use-announcement';
import { VersionChoice } from '../../components/VersionChoice';
import { getDistinctVersions } from '../../domain/records/merge';
import { MAX_NOTE_LENGTH } from '../../domain/records/record-kinds';
import type { FieldVersion } from '../../domain/records/stored-record';
import { saveNote } from '../../store/flavor-actions';
import { useRuntime } from '../../store/hooks';
import { useFieldVersions } from '../../store/sync/use-sync';
import { SPACING } from '../../theme/tokens';

/**
 * A conflict that arrives during typing unmounts the note field, whose draft then supersedes every
 * stored version. The other devices' versions stay on offer until the user has chosen.
 */
function useNoteChoices(flavorId: string) {
  const runtime = useRuntime();
  const storedVersions = useFieldVersions('flavorState', flavorId);
  const [conflictVersions, setConflictVersions] = useState<FieldVersion[]>([]);
  const hasConflict = getDistinctVersions(storedVersions).length > 1;
  if (hasConflict && storedVersions !== conflictVersions) setConflictVersions(storedVersions);

  const isLocal = (version: FieldVersion) => version.replicaId === runtime.records.replicaId;
  const isDraftSaved = storedVersions.length === 1 && storedVersions.every(isLocal);
  const supersededVersions = isDraftSaved ? conflictVersions.filter((item) => !isLocal(item)) : [];
  const isResolvedElsewhere = conflictVersions.length > 0 && !hasConflict && !isDraftSaved;
  if (isResolvedElsewhere) setConflictVersions([]);

  return {
    versions: getDistinctVersions([...storedVersions, ...supersededVersions]),
    keepNote(note: string) {
      saveNote(runtime, flavorId, note);
      setConflictVersions([]);
    },
  };
}

/** Shows `children`, the note field, unless the user has to choose between versions. */
export function NoteConflict({ flavorId, children }: { flavorId: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { versions, keepNote } = useNoteChoices(flavorId);
  useAnnouncement(versions.length > 1 ? t('sync.conflict.noteTitle') : undefined);
  if (versions.length <= 1) return children;

  const notes = versions.map((version) => String(version.value));
  const combinedNote = notes.join('\n\n');
  return (
    <Panel style={styles.panel}>
      <AppText variant="item" role="heading">
        {t('sync.conflict.noteTitle')}
      </AppText>
      <AppText variant="secondary">{t('sync.conflict.question')}</AppText>
      {versions.map((version) => {
        const note = String(version.value);
        return (
          <VersionChoice key={note} version={version} onKeep={() => keepNote(note)}>
            <AppText selectable color={note ? 'text' : 'secondaryText'}>
              {note || t('sync.conflict.empty')}
            </AppText>
          </VersionChoice>
        );
      })}
      {notes.every(Boolean) && combinedNote.length <= MAX_NOTE_LENGTH && (
        <Button
          isCompact
          variant="text"
          label={t('sync.conflict.keepBoth')}
          onPress={() => keepNote(combinedNote)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.sm } });
