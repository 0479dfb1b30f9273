import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useProfile } from '../hooks/useWorkspace';
import TabStrip from './TabStrip';
import { tabsFor } from './routes';
import { screenLayout } from './screenLayout';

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
