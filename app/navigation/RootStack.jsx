import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useTheme } from 'react-native-paper';
import { NAVIGATOR_THEMES } from '../constants/themes';
import { WorkspaceContext, useLiveWorkspace, useProfile } from '../hooks/useWorkspace';
import SignInScreen from '../screens/SignInScreen';
import WorkspaceTabs from './WorkspaceTabs';
import { STACK_OPTIONS, screenLayout } from './screenLayout';
import { LINKING, stackedFor } from './routes';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => 'Warehouse Picking' };

/** Who is signed in, and nothing else, decides which screens exist. */
export default function RootStack() {
  const workspace = useLiveWorkspace();
  const profile = useProfile();
  const theme = NAVIGATOR_THEMES[useTheme().dark ? 'dark' : 'light'];

  const withWorkspace = (screen) => (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.reads.client}>{screenLayout(screen)}</QueryClientProvider>
    </WorkspaceContext>
  );

  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {workspace ? (
          <Stack.Group screenLayout={withWorkspace}>
            <Stack.Screen name="Tabs" component={WorkspaceTabs} />
            {stackedFor(profile).map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Group>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
