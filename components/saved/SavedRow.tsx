import { useRef, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { layout } from '@/style/theme';
import { colors, size, space } from '@/style/tokens';

/** Far enough that a slanting scroll doesn't delete. */
const DELETE_DISTANCE_PX = 88;

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title' | 'actions'> {
  title: string;
  onEdit?: () => void;
  /** Resolves to false if the record is still there. */
  onDelete: () => Promise<boolean>;
}

/** A swipe to the left deletes it, as does its button. */
export function SavedRow({ onPress, onEdit, onDelete, ...row }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a mouse drag with a click, which must not press what is under it.
  const [dragged, setDragged] = useState(false);
  const deleting = useRef(false);

  async function remove() {
    if (deleting.current) return;
    deleting.current = true;
    if (await onDelete()) return;
    deleting.current = false;
    swipeable.current?.close();
  }

  const button = { tone: 'plain', color: colors.textSecondary, style: styles.button } as const;
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE_PX}
      renderRightActions={DeleteGround}
      onSwipeableOpenStartDrag={() => setDragged(true)}
      onSwipeableClose={() => setDragged(false)}
      onSwipeableWillOpen={() => void remove()}
    >
      <ListRow
        {...row}
        onPress={() => dragged || onPress()}
        actions={
          <View style={[layout.row, styles.buttons]}>
            {onEdit && (
              <IconButton
                {...button}
                icon="edit"
                label={`Edit ${row.title}`}
                onPress={() => dragged || onEdit()}
              />
            )}
            <IconButton
              {...button}
              icon="delete-outline"
              label={`Delete ${row.title}`}
              onPress={() => dragged || void remove()}
            />
          </View>
        }
      />
    </Swipeable>
  );
}

const DeleteGround = () => (
  <View style={styles.ground}>
    <Icon name="delete" color={colors.onAccent} />
  </View>
);

const styles = StyleSheet.create({
  buttons: { marginRight: -space.s },
  button: { width: size.target },
  ground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: colors.danger,
  },
});
