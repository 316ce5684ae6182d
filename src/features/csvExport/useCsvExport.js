import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToast } from '../../components/ToastContext';
import { useThrottledPress } from '../../hooks/useThrottledPress';
import { useServices } from '../../services/ServicesContext';
import { createCsvFile } from './csvFile';

/**
 * Returns `exportCards()`, which writes `cards` to a file and opens the share sheet, and
 * `progressFraction`, which is null unless a file of several chunks is being exported.
 *
 * @param {(isExporting: boolean) => void} onExportingChange
 */
export function useCsvExport(cards, onExportingChange) {
  const navigation = useNavigation();
  const { fileSharing } = useServices();
  const { showSuccess, showError } = useToast();
  const [progressFraction, setProgressFraction] = useState(null);

  function reportProgress(fraction) {
    // Another screen may be closing a modal, and iOS would dismiss the share sheet with it.
    if (!navigation.isFocused()) {
      throw new Error(`The screen lost focus at export fraction ${fraction}`);
    }
    setProgressFraction(fraction);
  }

  async function exportCards() {
    onExportingChange(true);
    if (cards.length === 0) {
      showSuccess('No cards yet', 'The file has only the column names.');
    }
    try {
      await fileSharing.shareTextFile(createCsvFile(cards, reportProgress));
    } catch {
      if (navigation.isFocused()) {
        showError("Couldn't export", 'Check your free space and try again.');
      } else {
        showError('Export stopped', 'Stay on Settings until the file is ready.');
      }
    } finally {
      onExportingChange(false);
      setProgressFraction(null);
    }
  }

  return { progressFraction, exportCards: useThrottledPress(exportCards) };
}
