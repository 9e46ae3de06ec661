import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/theme';
import Icon from '../Common/Icon';
import Home from '../Home';
import Me from '../Me';
import Parking from '../Parking';
import Videos from '../Videos';

const Tab = createBottomTabNavigator();
const TABS = {Home, Videos, Parking, Me};
const ICONS = {Home: 'house', Videos: 'film', Parking: 'square-parking', Me: 'user'};
const BAR_HEIGHT = 58;

const tabIcon = name => props => <Icon name={ICONS[name]} size={19} color={props.color} />;

export default function Tabs() {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarIcon: tabIcon(route.name),
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        // As in the systems' own tab bars, whose height is fixed.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: BAR_HEIGHT + bottom},
      })}>
      {Object.entries(TABS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {fontFamily: 'System', fontSize: 11, fontWeight: '700', lineHeight: 16},
});
