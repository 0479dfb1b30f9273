import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useProfile } from '../hooks/useWorkspace';
import TabStrip from './TabStrip';
import { tabsFor } from './routes';
import { screenLayout } from './screenLayout';

// Otherwise a browser only covers the other tabs, and the Tab key still reaches their buttons.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };

export default function WorkspaceTabs() {
  const tabs = tabsFor(useProfile());
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      screenLayout={screenLayout}
      tabBar={(bar) => <TabStrip {...bar} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
