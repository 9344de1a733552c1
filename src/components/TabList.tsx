import {Platform, View, type ViewProps} from 'react-native';

// iOS ignores the tab and tablist roles, and Android throws on tabbar.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: {accessibilityRole: 'tabbar', collapsable: false},
  default: {role: 'tablist'},
});

/** A view whose children screen readers announce as tabs. */
export function TabList(viewProps: ViewProps) {
  return <View {...ROLE_PROPS} {...viewProps} />;
}
