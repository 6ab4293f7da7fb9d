import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { colors } from '../constants/theme';
import { useAppFonts } from '../hooks/useAppFonts';
import { useReducedMotion } from '../hooks/useReducedMotion';
import AddressFormScreen from '../screens/AddressFormScreen';
import CartScreen from '../screens/CartScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import ForgotPasswordScreen from '../screens/ForgotPasswordScreen';
import FormulaScreen from '../screens/FormulaScreen';
import GiftDetailScreen from '../screens/GiftDetailScreen';
import NotificationSettingsScreen from '../screens/NotificationSettingsScreen';
import OrderDetailScreen from '../screens/OrderDetailScreen';
import ProductShadesScreen from '../screens/ProductShadesScreen';
import ProductsScreen from '../screens/ProductsScreen';
import ProfileScreen from '../screens/ProfileScreen';
import RewardsScreen from '../screens/RewardsScreen';
import SavedFormulasScreen from '../screens/SavedFormulasScreen';
import SavedRecipeScreen from '../screens/SavedRecipeScreen';
import ShadeDetailScreen from '../screens/ShadeDetailScreen';
import ShadeGridScreen from '../screens/ShadeGridScreen';
import SignInScreen from '../screens/SignInScreen';
import UpdateDetailScreen from '../screens/UpdateDetailScreen';
import UpdatesScreen from '../screens/UpdatesScreen';
import { selectSessionStatus } from '../store/sessionSlice';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, border: colors.border },
};

// A covered screen stays mounted, so its focused input would keep the keyboard open.
const SCREEN_LISTENERS = { blur: () => Keyboard.dismiss() };

/** Renders nothing, which keeps the splash screen up, until the fonts and the session have loaded. */
export default function RootNavigator() {
  const areFontsReady = useAppFonts();
  const sessionStatus = useSelector(selectSessionStatus);
  const animation = useReducedMotion() ? 'fade' : 'default';
  if (!areFontsReady || sessionStatus === 'restoring') return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={linking}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenListeners={SCREEN_LISTENERS}
      >
        {sessionStatus === 'signedIn' ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ShadeGrid" component={ShadeGridScreen} />
            <Stack.Screen name="ShadeDetail" component={ShadeDetailScreen} />
            <Stack.Screen name="Formula" component={FormulaScreen} />
            <Stack.Screen name="SavedFormulas" component={SavedFormulasScreen} />
            <Stack.Screen name="SavedRecipe" component={SavedRecipeScreen} />
            <Stack.Screen name="Products" component={ProductsScreen} />
            <Stack.Screen name="ProductShades" component={ProductShadesScreen} />
            <Stack.Screen name="Cart" component={CartScreen} />
            <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
            <Stack.Screen name="Updates" component={UpdatesScreen} />
            <Stack.Screen name="UpdateDetail" component={UpdateDetailScreen} />
            <Stack.Screen name="Rewards" component={RewardsScreen} />
            <Stack.Screen name="GiftDetail" component={GiftDetailScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="AddressForm" component={AddressFormScreen} />
            <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
