import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogsContext.js';
import {
  useDiscardDraftMutation,
  useMoveDraftItemMutation,
  useRemoveDraftItemMutation,
} from '../../store/slices/drafts.js';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { Tappable } from '../common/Tappable.jsx';
import { TOOLS } from './tools.js';

function ItemActions({ items, focus }) {
  const { confirm } = useDialogs();
  const [moveItem] = useMoveDraftItemMutation();
  const [removeItem] = useRemoveDraftItemMutation();
  const { id, kind } = focus.item;
  const index = items.indexOf(focus.item);

  function move(by) {
    moveItem({ id, by });
    AccessibilityInfo.announceForAccessibility(`Now item ${index + by + 1} of ${items.length}`);
  }

  async function remove() {
    const agreed = await confirm({
      title: `Remove this ${TOOLS[kind].noun}?`,
      body: 'It is deleted from Alcove, and can’t be brought back.',
      action: 'Remove',
      danger: true,
    });
    if (!agreed) return;
    const neighbour = items[index + 1] ?? items[index - 1];
    await (neighbour ? focus.showItem(neighbour) : focus.showTool(kind));
    removeItem(id);
  }

  return (
    <>
      {items.length > 1 ? (
        <>
          <AppText aria-hidden variant="small" tone="quiet" style={styles.caption}>
            Move
          </AppText>
          <IconButton
            icon={ArrowLeft}
            size={36}
            label="Move earlier"
            repeatable
            disabled={index === 0}
            onPress={() => move(-1)}
          />
          <IconButton
            icon={ArrowRight}
            size={36}
            label="Move later"
            repeatable
            disabled={index === items.length - 1}
            onPress={() => move(1)}
          />
        </>
      ) : null}
      <IconButton
        icon={Trash}
        size={36}
        label={`Remove this ${TOOLS[kind].noun}`}
        onPress={remove}
        style={styles.remove}
      />
    </>
  );
}

/** Discards the whole draft, or moves and removes the item in focus. */
export function DraftActions({ items, focus }) {
  const { confirm } = useDialogs();
  const [discardDraft] = useDiscardDraftMutation();

  async function discard() {
    const agreed = await confirm({
      title: 'Discard this draft?',
      body: 'Everything in it is deleted, and can’t be brought back. To keep it for later, just close this screen.',
      action: 'Discard',
      danger: true,
    });
    if (!agreed) return;
    await focus.showTool('text');
    discardDraft();
  }

  return (
    <View style={styles.row}>
      <Tappable label="Discard draft" onPress={discard} style={styles.discard}>
        <AppText variant="small" tone="quiet">
          Discard draft
        </AppText>
      </Tappable>
      <View style={styles.item}>
        {focus.item ? <ItemActions items={items} focus={focus} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', justifyContent: 'space-between' },
  discard: { justifyContent: 'center' },
  item: { flexDirection: 'row', alignItems: 'center', marginRight: -space.xs },
  caption: { marginRight: space.xs },
  remove: { marginLeft: space.sm },
});
