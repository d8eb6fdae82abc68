import { type Place, searchPlaces } from '@farm/core/places/search-places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../ui/icon';
import type { Option } from '../../ui/option';
import { SearchDialog } from '../../ui/search-dialog';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { BoundaryEditor } from './use-boundary-editor';

interface BoundaryToolbarProps {
  editor: BoundaryEditor;
  onSelectPlace: (place: Place) => void;
}

export function BoundaryToolbar({ editor, onSelectPlace }: BoundaryToolbarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSearching, setIsSearching] = useState(false);
  const { selectedIndex } = editor;

  return (
    <View style={[styles.toolbar, { backgroundColor: colors.frame }]}>
      <Tool
        icon="map-search-outline"
        label={t('fields.boundary.findDistrict')}
        onPress={() => setIsSearching(true)}
      />
      {selectedIndex === undefined ? (
        <Tool
          icon="eraser"
          label={t('fields.boundary.clear')}
          isDisabled={editor.vertices.length === 0}
          onPress={editor.clearBoundary}
        />
      ) : (
        <Tool
          icon="map-marker-remove-outline"
          label={t('fields.boundary.removePoint')}
          onPress={() => editor.removePoint(selectedIndex)}
        />
      )}
      <Tool
        icon="undo"
        label={t('fields.boundary.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      {isSearching && (
        <SearchDialog
          title={t('fields.boundary.findDistrict')}
          findOptions={findPlaceOptions}
          onSelect={onSelectPlace}
          onClose={() => setIsSearching(false)}
        />
      )}
    </View>
  );
}

function findPlaceOptions(searchText: string): Option<Place>[] {
  return searchPlaces(searchText).map((place) =>
    place.district === null
      ? { value: place, label: place.province }
      : { value: place, label: place.district, description: place.province },
  );
}

interface ToolProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function Tool({ icon, label, isDisabled, onPress }: ToolProps) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tool}>
      <Icon name={icon} color="onFrame" />
      <Text variant="caption" color="onFrame" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', padding: spacing.xs },
  label: { textAlign: 'center' },
});
