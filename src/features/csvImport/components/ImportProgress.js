import MessageView from '../../../components/MessageView';
import Panel from '../../../components/Panel';
import ProgressBar from '../../../components/ProgressBar';
import FilePanel from './FilePanel';
import ImportLayout from './ImportLayout';

const PREVIEW_TEXTS = {
  title: 'Preparing your preview',
  message: 'Nothing is added until you tap Import.',
};

const TEXTS_BY_STEP = {
  reading: { ...PREVIEW_TEXTS, label: 'Reading the file' },
  converting: { ...PREVIEW_TEXTS, label: 'Checking rows' },
  importing: {
    title: 'Importing your cards',
    message: 'They are saved together at the end, so keep this screen open.',
    label: 'Adding cards',
  },
};

const ImportProgress = ({ file, step, progress }) => {
  const { title, message, label } = TEXTS_BY_STEP[step];
  return (
    <ImportLayout>
      <FilePanel file={file} />
      <MessageView title={title} message={message}>
        <Panel>
          <ProgressBar label={label} fraction={progress ?? 0} />
        </Panel>
      </MessageView>
    </ImportLayout>
  );
};

export default ImportProgress;
