import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToast } from '../../components/ToastContext';
import { useThrottledPress } from '../../hooks/useThrottledPress';
import { useServices } from '../../services/ServicesContext';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import { selectCards } from '../cards/cardSelectors';
import { createCsvFile } from './csvFile';

/**
 * Returns `exportCards()`, which writes the file and opens the share sheet, and the state of that
 * export. `progressFraction` is null unless a file of several chunks is being exported.
 */
export function useCsvExport() {
  const navigation = useNavigation();
  const { fileSharing } = useServices();
  const { showSuccess, showError } = useToast();
  const cards = useFocusedSelector(selectCards);
  const [isExporting, setIsExporting] = useState(false);
  const [progressFraction, setProgressFraction] = useState(null);

  function reportProgress(fraction) {
    // Another screen may be closing a modal, and iOS would dismiss the share sheet with it.
    if (!navigation.isFocused()) {
      throw new Error(`The screen lost focus at export fraction ${fraction}`);
    }
    setProgressFraction(fraction);
  }

  async function exportCards() {
    setIsExporting(true);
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
      setIsExporting(false);
      setProgressFraction(null);
    }
  }

  return {
    cardCount: cards.length,
    isExporting,
    progressFraction,
    exportCards: useThrottledPress(exportCards),
  };
}
