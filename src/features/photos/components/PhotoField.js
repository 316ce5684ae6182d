import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { spacing } from '../../../theme/theme';
import { getPhotoOptions } from '../photoOptions';
import { usePhotoUri } from '../usePhotoUri';
import PhotoErrorNotice from './PhotoErrorNotice';
import PhotoTile from './PhotoTile';
import PhotoViewer from './PhotoViewer';

/** The photo of Add Card and Edit Card: a preview beside the actions that apply to it. */
const PhotoField = ({ photoPath, photoCapture, onRemove }) => {
  const uri = usePhotoUri(photoPath);
  const viewer = useDisclosure();
  const hasPhoto = uri !== null;
  const [cameraOption, libraryOption, removeOption] = getPhotoOptions(photoCapture, {
    hasPhoto,
    onRemove,
  });

  const renderButton = ({ label, icon, onSelect }) => (
    <Button
      label={label}
      icon={icon}
      variant="secondary"
      isCompact
      isDisabled={photoCapture.isBusy}
      onPress={onSelect}
    />
  );

  if (!hasPhoto && photoCapture.errorCode === 'denied') {
    return <PhotoErrorNotice photoCapture={photoCapture} />;
  }
  return (
    <>
      <View style={styles.field}>
        <PhotoTile
          uri={uri}
          width={78}
          label={hasPhoto ? 'View photo' : 'Add photo'}
          isBusy={photoCapture.isBusy}
          onPress={hasPhoto ? viewer.open : photoCapture.takePhoto}
        />
        <View style={styles.actions}>
          <View style={styles.sourceRow}>
            <View style={styles.cameraButton}>{renderButton(cameraOption)}</View>
            {hasPhoto && (
              <IconButton
                icon={libraryOption.icon}
                label={libraryOption.label}
                onPress={libraryOption.onSelect}
              />
            )}
          </View>
          {renderButton(removeOption ?? libraryOption)}
        </View>
        <PhotoViewer isVisible={viewer.isVisible} uri={uri} onClose={viewer.close} />
      </View>
      <PhotoErrorNotice photoCapture={photoCapture} />
    </>
  );
};

const styles = StyleSheet.create({
  field: { alignItems: 'center', flexDirection: 'row' },
  actions: { flex: 1, gap: spacing.sm, marginLeft: spacing.panel },
  sourceRow: { flexDirection: 'row', gap: spacing.sm },
  cameraButton: { flex: 1 },
});

export default PhotoField;
