import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { SearchTarget } from './editor-camera';
import { PlaceSearchDialog } from './place-search-dialog';
import type { BoundaryEditor } from './use-boundary-editor';

interface BoundaryToolbarProps {
  editor: BoundaryEditor;
  onSelectTarget: (target: SearchTarget) => void;
}

export function BoundaryToolbar({ editor, onSelectTarget }: BoundaryToolbarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSearching, setIsSearching] = useState(false);

  return (
    <View style={[styles.toolbar, { backgroundColor: colors.frame }]}>
      <Tool
        icon="map-search-outline"
        label={t('fields.search.title')}
        onPress={() => setIsSearching(true)}
      />
      <ContextTool editor={editor} />
      <Tool
        icon="undo"
        label={t('fields.boundary.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      {isSearching && (
        <PlaceSearchDialog onSelect={onSelectTarget} onClose={() => setIsSearching(false)} />
      )}
    </View>
  );
}

/** Import until drawing starts. After that, removal of the selected point or of all points. */
function ContextTool({ editor }: { editor: BoundaryEditor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedIndex } = editor;
  const isEmpty = editor.vertices.length === 0;

  if (isEmpty && !editor.canUndo) {
    return (
      <Tool
        icon="file-import-outline"
        label={t('boundaries.title')}
        onPress={() => navigation.navigate('BoundaryImport')}
      />
    );
  }
  if (selectedIndex !== undefined) {
    return (
      <Tool
        icon="map-marker-remove-outline"
        label={t('fields.boundary.removePoint')}
        onPress={() => editor.removePoint(selectedIndex)}
      />
    );
  }
  return (
    <Tool
      icon="eraser"
      label={t('fields.boundary.clear')}
      isDisabled={isEmpty}
      onPress={editor.clearBoundary}
    />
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
