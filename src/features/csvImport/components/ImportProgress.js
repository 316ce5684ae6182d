import MessageView from '../../../components/MessageView';
import Panel from '../../../components/Panel';
import TaskProgress from '../../../components/TaskProgress';
import FilePanel from './FilePanel';
import ImportLayout from './ImportLayout';

const PREPARING_TEXTS = {
  title: 'Preparing your preview',
  message: 'Nothing is added until you tap Import.',
};

const IMPORTING_TEXTS = {
  title: 'Importing your cards',
  message: 'They are saved together at the end, so keep this screen open.',
};

const ImportProgress = ({ file, progress, isImporting = false }) => (
  <ImportLayout>
    <FilePanel file={file} />
    <MessageView {...(isImporting ? IMPORTING_TEXTS : PREPARING_TEXTS)}>
      <Panel>
        <TaskProgress progress={progress} />
      </Panel>
    </MessageView>
  </ImportLayout>
);

export default ImportProgress;
