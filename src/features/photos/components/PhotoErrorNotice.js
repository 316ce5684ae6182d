import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Notice from '../../../components/Notice';

const NOTICES = {
  denied: {
    icon: 'camera-off-outline',
    message: 'Camera access is off — enable it in Settings or choose from library',
  },
  unavailable: {
    icon: 'camera-off-outline',
    message: 'No camera is available. Choose a photo from your library instead.',
  },
  unreadable: {
    icon: 'image-broken-variant',
    message: "That image couldn't be read. Try another photo.",
  },
  diskFull: {
    icon: 'harddisk',
    message: 'Your phone is out of space. Free some up, then add the photo again.',
  },
};

/** Shows the error of a usePhotoCapture result, if it has one. */
const PhotoErrorNotice = ({ photoCapture: { errorCode, openSettings, choosePhoto } }) =>
  errorCode && (
    <Notice {...NOTICES[errorCode]}>
      {errorCode === 'denied' && (
        <ButtonRow>
          <Button label="Open Settings" variant="secondary" isCompact onPress={openSettings} />
          <Button label="Choose from Library" variant="secondary" isCompact onPress={choosePhoto} />
        </ButtonRow>
      )}
    </Notice>
  );

export default PhotoErrorNotice;
