import { StyleSheet, View } from 'react-native';
import SearchResultList from '../../../components/SearchResultList';
import SectionHeader from '../../../components/SectionHeader';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/theme';
import { formatRelativeDate, formatTime } from '../../../utils/dates';
import { groupEntriesByDay } from '../recentActivity';
import ActivityPanel from './ActivityPanel';

/** The ActivityEntry list `entries`, with one heading and one panel per day. */
const ActivityList = ({ entries, scrollResetKey, emptyView, onOpenCard }) => {
  const today = useToday();

  const renderDay = ({ item: day }) => (
    <View style={styles.day}>
      <SectionHeader title={formatRelativeDate(day.date, today)} />
      <ActivityPanel entries={day.entries} formatTimestamp={formatTime} onOpenCard={onOpenCard} />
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
