import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AlertAnnouncer from '@/components/alerts/AlertAnnouncer';
import SharedEmails from '@/components/email/SharedEmails';
import ManagersOnly from '@/components/project/ManagersOnly';
import { colors } from '@/styles/colors';
import TabsNavigator from './(tabs)/TabsNavigator';
import { linking } from './links';
import { MANAGER_SCREENS, TICKET_SCREENS } from './screens';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const PAGE_TITLE = { formatter: () => 'Jobsite' };

// A screen's state belongs to its ticket: a link to another ticket opens a screen of its own.
const ticketIdOf = ({ params }) => params?.ticketId;

const screensOf = (screens) =>
  Object.entries(screens).map(([name, screen]) => (
    <Stack.Screen key={name} name={name} component={screen} getId={ticketIdOf} />
  ));

const guarded = ({ route, children }) => <ManagersOnly projectId={route.params?.projectId}>{children}</ManagersOnly>;

export default function RootNavigator() {
  return (
    <NavigationContainer linking={linking} theme={THEME} documentTitle={PAGE_TITLE}>
      <AlertAnnouncer>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabsNavigator} />
          {screensOf(TICKET_SCREENS)}
          <Stack.Group screenLayout={guarded}>{screensOf(MANAGER_SCREENS)}</Stack.Group>
        </Stack.Navigator>
        <SharedEmails />
      </AlertAnnouncer>
    </NavigationContainer>
  );
}
