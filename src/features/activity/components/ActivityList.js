import { useMemo } from 'react';
import SearchResultList from '../../../components/SearchResultList';
import SectionHeader from '../../../components/SectionHeader';
import { useToday } from '../../../hooks/useToday';
import { formatRelativeDate, formatTime } from '../../../utils/dates';
import { markDayBoundaries } from '../recentActivity';
import ActivityRow from './ActivityRow';
import PanelSlice from './PanelSlice';

/** The ActivityEntry list `entries`, with one heading and one panel per day. */
const ActivityList = ({ entries, scrollResetKey, emptyView, onOpenCard }) => {
  const today = useToday();
  const rows = useMemo(() => markDayBoundaries(entries), [entries]);

  const renderRow = ({ item: { event, card, isFirstOfDay, isLastOfDay } }) => (
    <>
      {isFirstOfDay && <SectionHeader title={formatRelativeDate(event.at, today)} />}
      <PanelSlice isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ActivityRow
          event={event}
          card={card}
          timestampText={formatTime(event.at)}
          onOpenCard={onOpenCard}
        />
      </PanelSlice>
    </>
  );

  return (
    <SearchResultList
      data={rows}
      keyExtractor={(row) => row.event.id}
      renderItem={renderRow}
      initialNumToRender={10}
      ListEmptyComponent={emptyView}
      scrollResetKey={scrollResetKey}
    />
  );
};

export default ActivityList;
