import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Bell from 'lucide-react-native/icons/bell';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canPinIn } from '@domain/roles';
import ProjectChooser from '@/components/project/ProjectChooser';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useProjects } from '@/hooks/project/useProjects';
import { colors } from '@/styles/colors';
import { openSiteMap } from '@/utils/navigation';
import { STACK_OPTIONS } from '../stackOptions';
import Alerts from './Alerts';
import MyTickets from './MyTickets';
import Projects from './Projects';
import Settings from './Settings';
import SiteMap from './SiteMap';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const BAR_HEIGHT = 58;

const BADGE = { backgroundColor: colors.danger, color: colors.white, fontSize: 12, fontWeight: 'bold' };

// A badge is otherwise no wider than its icon.
const WIDE_BADGE = { ...BADGE, width: 36, maxWidth: 36, end: -18 };

const badgeOf = (count) =>
  count > 99
    ? { tabBarBadge: '99+', tabBarBadgeStyle: WIDE_BADGE }
    : { tabBarBadge: count || undefined, tabBarBadgeStyle: BADGE };

const tabOf = (label, Icon) => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ color, focused }) => <Icon size={28} color={color} strokeWidth={focused ? 2.5 : 1.75} />,
});

function ProjectsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Projects" component={Projects} />
      <Stack.Screen name="SiteMap" component={SiteMap} getId={({ params }) => params.projectId} />
    </Stack.Navigator>
  );
}

const projectOnMap = (tabs) => tabs.getState().routes[0].state?.routes.at(-1).params?.projectId;

export default function TabsNavigator({ navigation }) {
  const insets = useSafeAreaInsets();
  const { unread } = useAlerts();
  const { data: projects = [] } = useProjects();
  const [isChoosing, setChoosing] = useState(false);
  const pinnable = projects.filter(canPinIn);

  function addTicketTo({ id }) {
    setChoosing(false);
    openSiteMap(navigation, { projectId: id, add: Date.now() });
  }

  const addListeners = ({ navigation: tabs }) => ({
    tabPress(event) {
      event.preventDefault();
      const project = pinnable.length === 1 ? pinnable[0] : pinnable.find(({ id }) => id === projectOnMap(tabs));
      if (project) addTicketTo(project);
      else setChoosing(true);
    },
  });

  return (
    <>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarShowLabel: false,
          tabBarLabelPosition: 'below-icon',
          tabBarActiveTintColor: colors.white,
          tabBarInactiveTintColor: colors.edge,
          tabBarStyle: { backgroundColor: colors.ink, borderTopWidth: 0, height: BAR_HEIGHT + insets.bottom },
          tabBarIconStyle: { marginTop: 10 },
          tabBarAllowFontScaling: false,
        }}
      >
        <Tabs.Screen name="ProjectsTab" component={ProjectsStack} options={tabOf('Projects', MapIcon)} />
        <Tabs.Screen name="MyTickets" component={MyTickets} options={tabOf('My Tickets', ClipboardList)} />
        {pinnable.length > 0 && (
          <Tabs.Screen
            name="Add"
            component={Projects}
            options={tabOf('Add a ticket', CirclePlus)}
            listeners={addListeners}
          />
        )}
        <Tabs.Screen
          name="Alerts"
          component={Alerts}
          options={{
            ...tabOf(unread ? `Alerts, ${unread} unread` : 'Alerts', Bell),
            ...badgeOf(unread),
          }}
        />
        <Tabs.Screen name="Settings" component={Settings} options={tabOf('Settings', SettingsIcon)} />
      </Tabs.Navigator>
      <ProjectChooser
        visible={isChoosing}
        title="Add a ticket to"
        projects={pinnable}
        onChoose={addTicketTo}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
