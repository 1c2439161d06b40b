import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, type ViewStyle} from 'react-native';

import {ToastAnchor} from '@/components/ToastAnchor';

import {TabBarItem} from './TabBarItem';

/** A screen hides the bar with the option `tabBarStyle: {display: 'none'}`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const tabs = state.routes.flatMap(route => descriptors[route.key] ?? []);
  const tabBarStyle = tabs[state.index]?.options.tabBarStyle as
    ViewStyle | undefined;
  if (StyleSheet.flatten(tabBarStyle)?.display === 'none') {
    return null;
  }

  return (
    <ToastAnchor
      role="tablist"
      className="flex-row flex-wrap border-t border-divider bg-background"
      style={{
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}>
      {tabs.map(({route, options}, index) => (
        <TabBarItem
          key={route.key}
          label={options.title ?? route.name}
          renderIcon={options.tabBarIcon}
          isSelected={index === state.index}
          onPress={() => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (index !== state.index && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }}
        />
      ))}
    </ToastAnchor>
  );
}
