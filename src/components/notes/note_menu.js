import {compareStructural, computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {getEnv} from 'mobx-state-tree';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {ACTIVITY_SURFACE_ID} from '../../utils/surface_ids';
import {useStore, useSurfaceId} from '../context';
import {EllipsisVerticalIcon} from '../icons';
import {createMenuHandlers, getMenuState, listMenuItems} from './menu_items';
import {PaperButton} from './paper_button';

/** `hasWindowItems` adds Minimize and Close, for a title bar that lacks them. */
export const NoteMenu = observer(function NoteMenu({
  noteId,
  hasWindowItems = false,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const store = useStore();
  const surfaceId = useSurfaceId();
  const menuRef = useRef(null);
  const {Menu, overlay} = getEnv(store);
  const menuState = useMemo(
    () =>
      computed(() => getMenuState(store, noteId, surfaceId), {
        equals: compareStructural,
      }),
    [store, noteId, surfaceId],
  );

  function createAction({id, items, isEnabled = true, ...item}) {
    return {
      id,
      title: t(`menu.${id}`),
      attributes: {disabled: !isEnabled},
      ...(items && {subactions: items.map(createAction)}),
      ...(item.isDestructive && {titleColor: colors.danger}),
      ...('isChecked' in item && {state: item.isChecked ? 'on' : 'off'}),
    };
  }

  async function openMenu() {
    // Raising re-adds the window, which would close an open menu.
    if (surfaceId !== ACTIVITY_SURFACE_ID) {
      await store.windows.raiseNote(noteId);
    }
    menuRef.current?.show();
  }

  function runAction({nativeEvent}) {
    // Touches in the popup bypass the window, so they do not resume rendering.
    overlay.requestRendering();
    createMenuHandlers(store, noteId, surfaceId)[nativeEvent.event]();
  }

  // The menu view takes touches natively, so it is only an anchor under the button.
  return (
    <View>
      <Menu
        ref={menuRef}
        style={StyleSheet.absoluteFill}
        importantForAccessibility="no"
        isAnchoredToRight
        actions={listMenuItems(menuState.get(), hasWindowItems).map(
          createAction,
        )}
        onPressAction={runAction}
      />
      <PaperButton
        Icon={EllipsisVerticalIcon}
        label={t('note.menu')}
        onPress={openMenu}
      />
    </View>
  );
});
