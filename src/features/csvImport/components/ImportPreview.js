import { useRef } from 'react';
import { useSelector } from 'react-redux';
import TaskProgress from '../../../components/TaskProgress';
import TextButton from '../../../components/TextButton';
import { formatCount } from '../../../utils/formatText';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { useImportCommit } from '../useImportCommit';
import { useImportPlan } from '../useImportPlan';
import ColumnMatches from './ColumnMatches';
import ExcludedRows from './ExcludedRows';
import FilePanel from './FilePanel';
import FirstCards from './FirstCards';
import ImportButton from './ImportButton';
import ImportLayout from './ImportLayout';
import ImportNotes from './ImportNotes';
import ImportProgress from './ImportProgress';
import PlanSummary from './PlanSummary';
import Questions from './Questions';

const ImportPreview = ({ file, table, onChooseFile, onImported }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const questionsRef = useRef(null);
  const { plan, progress, columns, inputs, answers, setColumns, setInput } = useImportPlan(table);
  const commit = useImportCommit(onImported);

  if (plan === null) {
    return <ImportProgress file={file} progress={progress} />;
  }
  if (commit.progress !== null) {
    return <ImportProgress file={file} progress={commit.progress} isImporting />;
  }

  const footer = (
    <>
      {progress?.fraction > 0 && <TaskProgress progress={progress} />}
      <ImportButton
        plan={plan}
        isBusy={progress !== null}
        onAnswer={() => questionsRef.current.focusOpenQuestion()}
        onChooseFile={onChooseFile}
        onImport={() => commit.startImport(plan, answers)}
      />
    </>
  );

  return (
    <ImportLayout footer={footer}>
      <FilePanel
        file={file}
        subtitle={formatCount(table.rows.length, 'row')}
        trailing={<TextButton label="Change" onPress={onChooseFile} />}
      />
      <PlanSummary plan={plan} columns={columns} currencySymbol={currencySymbol} />
      <Questions
        ref={questionsRef}
        plan={plan}
        inputs={inputs}
        currencySymbol={currencySymbol}
        onChange={setInput}
      />
      <ColumnMatches table={table} columns={columns} onChange={setColumns} />
      <ExcludedRows kind="failed" rows={plan.failedRows} />
      <ExcludedRows kind="skipped" rows={plan.skippedRows} />
      {plan.notes.length > 0 && <ImportNotes notes={plan.notes} />}
      {plan.cardCount > 0 && plan.openQuestions.length === 0 && (
        <FirstCards entries={plan.entries} answers={answers} currencySymbol={currencySymbol} />
      )}
    </ImportLayout>
  );
};

export default ImportPreview;
