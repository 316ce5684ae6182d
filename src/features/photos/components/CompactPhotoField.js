import OptionSheet from '../../../components/OptionSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { getPhotoOptions } from '../photoOptions';
import { usePhotoUri } from '../usePhotoUri';
import PhotoTile from './PhotoTile';

/** The photo of Bulk Add: a small preview that opens a sheet of actions. */
const CompactPhotoField = ({ photoPath, photoCapture, onRemove }) => {
  const uri = usePhotoUri(photoPath);
  const sheet = useDisclosure();
  const hasPhoto = uri !== null;

  return (
    <>
      <PhotoTile
        uri={uri}
        width={46}
        label={hasPhoto ? 'Change photo' : 'Add photo'}
        isBusy={photoCapture.isBusy}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        title="Card photo"
        options={getPhotoOptions(photoCapture, { hasPhoto, onRemove })}
        onClose={sheet.close}
      />
    </>
  );
};

export default CompactPhotoField;
