import { useState } from 'react';
import ImportDone from '../components/ImportDone';
import ImportIntro from '../components/ImportIntro';
import ImportPreview from '../components/ImportPreview';
import ImportProgress from '../components/ImportProgress';
import ImportRefusal from '../components/ImportRefusal';
import { useImportFile } from '../useImportFile';

const ImportCsvScreen = () => {
  const { file, table, refusal, selectionId, progress, chooseFile } = useImportFile();
  const [result, setResult] = useState(null);

  if (result) {
    return <ImportDone {...result} />;
  }
  if (refusal) {
    return <ImportRefusal file={file} refusal={refusal} onChooseFile={chooseFile} />;
  }
  if (table) {
    return (
      <ImportPreview
        key={selectionId}
        file={file}
        table={table}
        onChooseFile={chooseFile}
        onImported={setResult}
      />
    );
  }
  if (file) {
    return <ImportProgress file={file} progress={progress} />;
  }
  return <ImportIntro onChooseFile={chooseFile} />;
};

export default ImportCsvScreen;
