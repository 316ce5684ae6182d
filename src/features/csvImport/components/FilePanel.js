import ListPanel from '../../../components/ListPanel';
import ListRow from '../../../components/ListRow';

/** Names the picked `file`. Other props go to ListRow. */
const FilePanel = ({ file, ...rowProps }) => (
  <ListPanel>
    <ListRow
      icon="file-delimited-outline"
      title={file.name ?? 'Your file'}
      numberOfLines={1}
      {...rowProps}
    />
  </ListPanel>
);

export default FilePanel;
