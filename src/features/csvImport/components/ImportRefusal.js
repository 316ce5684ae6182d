import Button from '../../../components/Button';
import MessageView from '../../../components/MessageView';
import { colors } from '../../../theme/theme';
import FilePanel from './FilePanel';
import ImportLayout from './ImportLayout';

/** `file` is undefined when the picker or the read failed. */
const ImportRefusal = ({ file, refusal, onChooseFile }) => (
  <ImportLayout footer={<Button label="Choose Another File" onPress={onChooseFile} />}>
    {file && <FilePanel file={file} icon="file-outline" subtitle="Nothing was imported" />}
    <MessageView icon="file-alert-outline" iconColor={colors.warning} {...refusal} />
  </ImportLayout>
);

export default ImportRefusal;
