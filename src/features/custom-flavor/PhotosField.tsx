import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './Fields';
import { FormSection } from './FormSection';
import { PhotoTiles } from './PhotoTiles';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { MAX_PHOTO_COUNT } from '../../domain/custom-flavor';
import type { PhotoSource } from '../../services/photo-picker';
import { useServices } from '../../store/hooks';

type PickerStatus = 'idle' | 'choosingSource' | 'picking' | 'cameraDenied' | 'failed';

export function PhotosField({ control }: FieldProps) {
  const { t } = useTranslation();
  const { camera, photoPicker, random } = useServices();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const [status, setStatus] = useState<PickerStatus>('idle');
  const resetStatus = () => setStatus('idle');

  async function addPhotos(source: PhotoSource): Promise<PickerStatus> {
    if (source === 'camera' && (await camera.requestPermission()) !== 'granted') {
      return 'cameraDenied';
    }
    const images = await photoPicker.pickPhotos(source, MAX_PHOTO_COUNT - photos.length);
    const newPhotos = images.map((base64) => ({ fileName: `${random.createUuid()}.jpg`, base64 }));
    onChange([...photos, ...newPhotos]);
    return 'idle';
  }

  function startPicking(source: PhotoSource) {
    setStatus('picking');
    addPhotos(source).then(setStatus, () => setStatus('failed'));
  }

  function openSettings() {
    resetStatus();
    camera.openSettings();
  }

  return (
    <FormSection
      title={t('customFlavor.photos')}
      detail={t('customFlavor.usage', { used: photos.length, limit: MAX_PHOTO_COUNT })}
    >
      <PhotoTiles
        photos={photos}
        isAdding={status === 'picking'}
        onAdd={() => setStatus('choosingSource')}
        onRemove={(removed) => onChange(photos.filter((photo) => photo !== removed))}
      />
      <AppText variant="secondary">{t('customFlavor.photosHint')}</AppText>
      {status === 'choosingSource' && (
        <Sheet title={t('customFlavor.addPhoto')} onClose={resetStatus}>
          <OptionRow
            icon="camera-outline"
            label={t('customFlavor.takePhoto')}
            onPress={() => startPicking('camera')}
          />
          <OptionRow
            icon="image-multiple-outline"
            label={t('customFlavor.choosePhotos')}
            onPress={() => startPicking('library')}
          />
        </Sheet>
      )}
      {status === 'cameraDenied' && (
        <Dialog
          title={t('scanner.deniedTitle')}
          message={t('customFlavor.cameraDenied')}
          actions={[
            { label: t('scanner.openSettings'), onPress: openSettings },
            { label: t('common.cancel'), variant: 'text', onPress: resetStatus },
          ]}
          onClose={resetStatus}
        />
      )}
      {status === 'failed' && (
        <Dialog
          title={t('customFlavor.pickFailedTitle')}
          message={t('customFlavor.pickFailedMessage')}
          actions={[{ label: t('common.close'), onPress: resetStatus }]}
          onClose={resetStatus}
        />
      )}
    </FormSection>
  );
}
