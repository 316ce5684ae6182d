import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AddCardScreen from '../features/cardForm/screens/AddCardScreen';
import CardsScreen from '../features/cards/screens/CardsScreen';
import DashboardScreen from '../features/dashboard/screens/DashboardScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Dashboard" component={DashboardScreen} />
    <Tab.Screen name="Cards" component={CardsScreen} />
    <Tab.Screen name="Add" component={AddCardScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
