import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DailySummaryScreen } from '@/app/screens/dailySummary/DailySummaryScreen';
import { FarmLayoutScreen } from '@/app/screens/layout/FarmLayoutScreen';
import { ReportsScreen } from '@/app/screens/reports/ReportsScreen';
import { SettingsScreen } from '@/app/screens/settings/SettingsScreen';
import { WaterDashboardScreen } from '@/app/screens/water/WaterDashboardScreen';
import { AppIcon, type IconName } from '@/components/AppIcon';
import { fontFamilies, useColors } from '@/components/theme';
import { useAlertCount } from '@/context/DailySummaryProvider';
import type { TabParams } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Boxes: 'view-grid',
  Today: 'calendar-check-outline',
  Water: 'waves',
  Reports: 'chart-line',
  Settings: 'cog',
};

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const alertCount = useAlertCount();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`shell.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <AppIcon
            name={TAB_ICONS[route.name]}
            size={26}
            color={focused ? 'primary' : 'textSecondary'}
          />
        ),
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
        tabBarBadgeStyle: { fontFamily: fontFamilies.bold, fontSize: 12 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, borderTopColor: colors.border },
      })}
    >
      <Tab.Screen name="Boxes" component={FarmLayoutScreen} />
      <Tab.Screen
        name="Today"
        component={DailySummaryScreen}
        options={{ tabBarBadge: alertCount || undefined }}
      />
      <Tab.Screen name="Water" component={WaterDashboardScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
