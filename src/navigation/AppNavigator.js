import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useStore } from 'react-redux';
import BulkAddScreen from '../features/bulkAdd/screens/BulkAddScreen';
import EditCardScreen from '../features/cardForm/screens/EditCardScreen';
import CardDetailScreen from '../features/cards/screens/CardDetailScreen';
import BackupScreen from '../features/backup/screens/BackupScreen';
import ImportCsvScreen from '../features/csvImport/screens/ImportCsvScreen';
import DeleteAllDataScreen from '../features/deleteAllData/screens/DeleteAllDataScreen';
import FeeProfilesScreen from '../features/feeProfiles/screens/FeeProfilesScreen';
import { colors } from '../theme/theme';
import { selectInitialNavigationState } from './initialNavigationState';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
};

const AppNavigator = () => {
  const store = useStore();
  const [initialState] = useState(() => selectInitialNavigationState(store.getState()));

  return (
    <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen name="EditCard" component={EditCardScreen} />
        <Stack.Screen name="BulkAdd" component={BulkAddScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="ImportCsv" component={ImportCsvScreen} />
        <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
        <Stack.Screen name="FeeProfiles" component={FeeProfilesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
