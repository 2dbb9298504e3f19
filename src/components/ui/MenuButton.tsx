import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { Backdrop } from './Backdrop';
import { CheckCircle } from './CheckCircle';
import { Chip } from './Chip';
import { Icon, type IconData } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { FLOATING_SHADOW } from '../../constants/colors';
import { GUTTER } from '../../constants/layout';
import { useCurrentOverlay, useOverlayControls } from '../../hooks/useOverlay';

const MENU_WIDTH = 240;
/** Distance from the press to the menu's edge, which clears the button. */
const ANCHOR_OFFSET = 26;

export interface MenuItem {
  label: string;
  icon: IconData;
  onPress: () => void;
  isDestructive?: boolean;
  /** Makes the item a checkbox. */
  isChecked?: boolean;
  badge?: string;
  isHidden?: boolean;
}

function MenuRow({ item }: { item: MenuItem }) {
  const { closeWithAction } = useCurrentOverlay();
  const color = item.isDestructive ? 'danger' : 'foreground';

  return (
    <Touchable
      role={item.isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={item.isChecked}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2"
      onPress={() => closeWithAction(item.onPress)}
    >
      <Icon icon={item.icon} size={20} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.5} className="flex-1">
        {item.label}
      </Text>
      {item.badge !== undefined && (
        <View>
          <Chip label={item.badge} tone="accent" />
        </View>
      )}
      {item.isChecked !== undefined && <CheckCircle isChecked={item.isChecked} />}
    </Touchable>
  );
}

interface MenuProps {
  label: string;
  items: MenuItem[];
  anchor: { x: number; y: number };
}

function Menu({ label, items, anchor }: MenuProps) {
  const { closeOverlay } = useCurrentOverlay();
  const { width, height } = useWindowDimensions();
  const left = Math.max(GUTTER, Math.min(anchor.x + ANCHOR_OFFSET, width - GUTTER) - MENU_WIDTH);
  const verticalPosition =
    anchor.y < height / 2 ? { top: anchor.y + ANCHOR_OFFSET } : { bottom: height - anchor.y + ANCHOR_OFFSET };

  return (
    <Backdrop isTransparent onDismiss={closeOverlay}>
      <View
        role="dialog"
        aria-label={label}
        className="absolute rounded-card border border-border bg-sheet py-1"
        style={{ ...FLOATING_SHADOW, ...verticalPosition, left, width: MENU_WIDTH }}
      >
        {items.map((item) => !item.isHidden && <MenuRow key={item.label} item={item} />)}
      </View>
    </Backdrop>
  );
}

type MenuButtonProps = Omit<IconButtonProps, 'icon' | 'onPress'> & { icon?: IconData; items: MenuItem[] };

export function MenuButton({ icon = MoreHorizontalIcon, items, ...props }: MenuButtonProps) {
  const { openOverlay } = useOverlayControls();

  function openMenu({ nativeEvent }: GestureResponderEvent) {
    // A press from a screen reader or keyboard has no coordinates.
    const anchor = { x: nativeEvent.pageX || Infinity, y: nativeEvent.pageY || 3 * ANCHOR_OFFSET };
    openOverlay(<Menu label={props.label} items={items} anchor={anchor} />, { keepsUndo: true });
  }

  return <IconButton icon={icon} onPress={openMenu} {...props} />;
}
