import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { spacing, typography, useColors } from './theme';
import { Touchable } from './touchable';

/** Five Turkish labels fit in 360 dp up to this text size. */
const MAX_FONT_SCALE = 1.3;

interface TabBarProps<Value> {
  tabs: readonly (Option<Value> & { icon: IconName })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Up to five tabs of equal width, drawn as the lower edge of a screen's header. */
export function TabBar<Value>({ tabs, value, onChange }: TabBarProps<Value>) {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: colors.frame }]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'signal' : 'onFrame';
        return (
          <Touchable
            key={tab.label}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.signal : colors.frame }]}
          >
            <Icon name={tab.icon} color={color} size={22} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderBottomWidth: 3,
  },
  label: { fontFamily: typography.panelTitle.fontFamily },
});
