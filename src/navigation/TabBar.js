import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/theme';
import TabBarButton from './TabBarButton';

const TAB_ICONS = {
  Dashboard: 'view-dashboard',
  Cards: 'cards',
  Add: 'plus-circle',
  Settings: 'cog',
};

const TabBar = ({ state, navigation, insets }) => {
  function selectTab(route, isSelected) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabBarButton
          key={route.key}
          label={route.name}
          icon={TAB_ICONS[route.name]}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.panel,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
});

export default TabBar;
