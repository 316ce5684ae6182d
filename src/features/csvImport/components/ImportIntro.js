import Button from '../../../components/Button';
import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';
import MessageView from '../../../components/MessageView';
import ImportLayout from './ImportLayout';

const ImportIntro = ({ onChooseFile }) => (
  <ImportLayout
    footer={<Button label="Choose File" icon="folder-open-outline" onPress={onChooseFile} />}
  >
    <MessageView
      title="Bring in your spreadsheet"
      message="Your own sheet or another tracker's export, with its costs and sales."
    />
    <ListPanel>
      <ListRow
        icon="file-delimited-outline"
        title="Save it as CSV"
        subtitle="Column names, then one card per row"
      />
      <ListRow
        icon="eye-outline"
        title="Check the preview"
        subtitle="Nothing is added until you tap Import"
      />
      <ListRow
        icon="refresh"
        title="Import it again any time"
        subtitle="Only the new rows are added"
      />
    </ListPanel>
  </ImportLayout>
);

export default ImportIntro;
