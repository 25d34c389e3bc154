import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '../../theme';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  isDestructive?: boolean;
}

export function IconTile({
  icon: Icon,
  size = 40,
  isDestructive = false,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = isDestructive ? palette.errorTint : palette.iconTile;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        size={size / 2}
        color={isDestructive ? palette.errorText : palette.onIconTile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
