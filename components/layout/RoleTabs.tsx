import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

const TAB_BAR_HEIGHT = 62;
/** The largest scale at which "Proposals" fits a fifth of a screen 360 wide. */
const MAX_LABEL_FONT_SCALE = 1.15;

/** An icon that has both a filled and an outline form. */
type TabIconName = { [TName in IconName]: `${TName}-outline` extends IconName ? TName : never }[IconName];

export interface RoleTab {
  /** The route's file name in the layout's directory. */
  name: string;
  label: string;
  icon: TabIconName;
}

/** The tab navigator of one role. Render it from the `_layout` of the tabs, with the first as its `anchor`. */
export function RoleTabs({ tabs }: { tabs: readonly RoleTab[] }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      backBehavior="initialRoute"
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [
          styles.bar,
          {
            height: TAB_BAR_HEIGHT + insets.bottom,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        ],
      }}
    >
      {tabs.map(({ name, label, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarLabel: ({ focused }) => (
              <Typography
                variant="captionStrong"
                tone={focused ? 'primary' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Typography>
            ),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                tone={focused ? 'primary' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, borderTopWidth: 1, elevation: 0 },
  label: { fontSize: 11, lineHeight: 16 },
});
