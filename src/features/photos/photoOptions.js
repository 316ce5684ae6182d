/** Returns the photo actions of a usePhotoCapture result, in the shape of OptionSheet options. */
export function getPhotoOptions(photoCapture, { hasPhoto = false, onRemove } = {}) {
  const sourceOptions = [
    {
      label: hasPhoto ? 'Retake Photo' : 'Take Photo',
      icon: 'camera-outline',
      onSelect: photoCapture.takePhoto,
    },
    { label: 'Choose from Library', icon: 'image-outline', onSelect: photoCapture.choosePhoto },
  ];
  return hasPhoto
    ? [...sourceOptions, { label: 'Remove Photo', icon: 'close', onSelect: onRemove }]
    : sourceOptions;
}
