import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenDialog } from './full-screen-dialog';
import type { Option } from './option';
import { Text } from './text';
import { TextInput } from './text-input';
import { MAIN_CONTROL_HEIGHT, spacing } from './theme';
import { Touchable } from './touchable';

interface SearchDialogProps<Value> {
  title: string;
  findOptions: (searchText: string) => readonly Option<Value>[];
  /** Replaces the default text of an empty list. */
  getEmptyText?: (searchText: string) => string;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A full-screen list that is filtered as the user types. It is open for as long as it is mounted. */
export function SearchDialog<Value>({
  title,
  findOptions,
  getEmptyText,
  onSelect,
  onClose,
}: SearchDialogProps<Value>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const defaultEmptyText = searchText === '' ? null : t('ui.noMatches');
  const emptyText = getEmptyText?.(searchText) ?? defaultEmptyText;

  function selectOption(option: Option<Value>) {
    onSelect(option.value);
    onClose();
  }

  return (
    <FullScreenDialog title={title} onClose={onClose}>
      <View style={styles.row}>
        <TextInput
          accessibilityLabel={t('ui.search')}
          placeholder={t('ui.search')}
          inputMode="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={findOptions(searchText)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          emptyText === null ? null : (
            <Text color="mutedText" style={styles.row}>
              {emptyText}
            </Text>
          )
        }
        renderItem={({ item }) => (
          <Touchable onPress={() => selectOption(item)} style={styles.row}>
            <Text variant="label">{item.label}</Text>
            {item.description !== undefined && (
              <Text variant="caption" color="mutedText">
                {item.description}
              </Text>
            )}
          </Touchable>
        )}
      />
    </FullScreenDialog>
  );
}

function Separator() {
  return <Divider bold />;
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: MAIN_CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
