import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Scene } from '@farm/core/imagery/schemas';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getHealthColor } from './health-color';

/** At the default text size. A 360 dp phone then cuts a date in half, which shows that it scrolls. */
const OPTION_WIDTH = 82;

interface SceneDatePickerProps {
  /** Newest first. */
  scenes: Scene[];
  /** The date of one of `scenes`. */
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** A timeline with the newest date on the right. It keeps the selected date in view. */
export function SceneDatePicker({ scenes, selectedDate, onSelectDate }: SceneDatePickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const listRef = useRef<FlatList<Scene>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const width = OPTION_WIDTH * useWindowDimensions().fontScale;
  const selectedIndex = scenes.findIndex(({ capturedAt }) => capturedAt === selectedDate);
  const isLaidOut = contentWidth > 0;

  useEffect(() => {
    if (isLaidOut) listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex, isLaidOut]);

  return (
    <View
      role="radiogroup"
      aria-label={t('imagery.dates')}
      style={{ backgroundColor: colors.frame }}
    >
      <FlatList
        ref={listRef}
        horizontal
        inverted
        showsHorizontalScrollIndicator={false}
        data={scenes}
        extraData={selectedDate}
        getItemLayout={(_scenes, index) => ({ index, length: width, offset: width * index })}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
        renderItem={({ item }) => (
          <DateOption
            scene={item}
            width={width}
            isSelected={item.capturedAt === selectedDate}
            onPress={() => onSelectDate(item.capturedAt)}
          />
        )}
      />
    </View>
  );
}

interface DateOptionProps {
  scene: Scene;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

function DateOption({
  scene: { capturedAt, meanIndex },
  width,
  isSelected,
  onPress,
}: DateOptionProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormats();
  const colors = useColors();
  const contentColor = isSelected ? 'onSignal' : 'onFrame';
  const valueText = meanIndex === null ? t('imagery.cloudy.label') : formatNumber(meanIndex, 2);

  return (
    <Touchable
      role="radio"
      aria-label={`${formatDate(capturedAt)}, ${valueText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        { width },
        isSelected && { backgroundColor: colors.signal },
        !isSelected && meanIndex === null && styles.cloudyOption,
      ]}
    >
      <Text variant="label" color={contentColor}>
        {formatDate(capturedAt, 'dayMonth')}
      </Text>
      <View style={styles.value}>
        {meanIndex === null ? (
          <Icon name="cloud" color={contentColor} size={16} />
        ) : (
          <View
            style={[
              styles.swatch,
              { backgroundColor: getHealthColor(meanIndex), borderColor: colors[contentColor] },
            ]}
          />
        )}
        <Text variant="caption" color={contentColor}>
          {valueText}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', paddingVertical: spacing.sm },
  cloudyOption: { opacity: 0.7 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 2 },
});
