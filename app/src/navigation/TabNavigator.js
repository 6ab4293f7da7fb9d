import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { fonts, spacing } from '../constants/theme';
import FanDecksScreen from '../screens/FanDecksScreen';
import MoreScreen from '../screens/MoreScreen';
import MyOrdersScreen from '../screens/MyOrdersScreen';
import ShopScreen from '../screens/ShopScreen';
import VisualizeScreen from '../screens/VisualizeScreen';
import BackgroundTasks from './BackgroundTasks';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'Formulate', title: 'Formulate', icon: 'color-palette', component: FanDecksScreen },
  { name: 'Visualize', title: 'Visualize', icon: 'color-fill', component: VisualizeScreen },
  { name: 'Shop', title: 'Shop', icon: 'storefront', component: ShopScreen },
  { name: 'MyOrders', title: 'My Orders', icon: 'receipt', component: MyOrdersScreen },
  { name: 'More', title: 'More', icon: 'ellipsis-horizontal-circle', component: MoreScreen },
];

function createTabOptions({ title, icon }) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'textMuted'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="small"
        color={focused ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={1.1}
        style={[styles.label, focused && styles.focusedLabel]}
      >
        {title}
      </AppText>
    ),
  };
}

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  const tabBarStyle = { height: TAB_BAR_HEIGHT + insets.bottom };
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}
      >
        {TABS.map((tab) => (
          <Tab.Screen
            key={tab.name}
            name={tab.name}
            component={tab.component}
            options={createTabOptions(tab)}
          />
        ))}
      </Tab.Navigator>
      <BackgroundTasks />
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: -spacing.xs, fontFamily: fonts.medium, fontSize: 11 },
  focusedLabel: { fontFamily: fonts.bold },
});
