import { StyleSheet, View } from 'react-native';
import ListPanel from '../../../components/ListPanel';
import SearchResultList from '../../../components/SearchResultList';
import SectionHeader from '../../../components/SectionHeader';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/theme';
import { formatRelativeDate, formatTime } from '../../../utils/dates';
import { groupEntriesByDay } from '../recentActivity';
import ActivityRow from './ActivityRow';

/** The ActivityEntry list `entries`, with one heading and one panel per day. */
const ActivityList = ({ entries, scrollResetKey, emptyView, onOpenCard }) => {
  const today = useToday();

  const renderDay = ({ item: day }) => (
    <View style={styles.day}>
      <SectionHeader title={formatRelativeDate(day.date, today)} />
      <ListPanel>
        {day.entries.map(({ event, card }) => (
          <ActivityRow
            key={event.id}
            event={event}
            card={card}
            timestampText={formatTime(event.at)}
            onOpenCard={onOpenCard}
          />
        ))}
      </ListPanel>
    </View>
  );

  return (
    <SearchResultList
      data={groupEntriesByDay(entries)}
      keyExtractor={(day) => day.date}
      renderItem={renderDay}
      ListEmptyComponent={emptyView}
      scrollResetKey={scrollResetKey}
    />
  );
};

const styles = StyleSheet.create({
  day: { gap: spacing.stack, marginBottom: spacing.stack },
});

export default ActivityList;
