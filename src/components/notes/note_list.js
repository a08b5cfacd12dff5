import {FlashList} from '@shopify/flash-list';
import {reaction} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CLOSED_HEADER, ON_SCREEN_HEADER} from '../../stores/NoteList';
import {spacing} from '../../theme/tokens';
import {NoteCell} from '../cells/note_cell';
import {Row} from '../cells/row';
import {useStore} from '../context';
import {SecondaryText} from '../controls/text';
import {ErrorBoundary} from '../error_boundary';
import {SectionLabel} from '../layout/section';

const HEADER_KEYS = new Map([
  [ON_SCREEN_HEADER, 'manager.onScreen'],
  [CLOSED_HEADER, 'manager.closed'],
]);
const FLOATING_BUTTON_CLEARANCE = 88;
const NO_SCROLL_ANCHOR = {disabled: true};

const getItemKey = item => item;
const getItemType = item => (HEADER_KEYS.has(item) ? 'header' : 'note');

function ListHeader({translationKey}) {
  const {t} = useTranslation();
  return <SectionLabel>{t(translationKey)}</SectionLabel>;
}

function CellError() {
  const {t} = useTranslation();
  return (
    <Row>
      <SecondaryText>{t('renderError.note')}</SecondaryText>
    </Row>
  );
}

function renderItem({item}) {
  if (HEADER_KEYS.has(item)) {
    return <ListHeader translationKey={HEADER_KEYS.get(item)} />;
  }
  return (
    <ErrorBoundary Fallback={CellError} resetKey={item}>
      <NoteCell noteId={item} />
    </ErrorBoundary>
  );
}

/** `header` scrolls with the rows. */
export const NoteList = observer(function NoteList({header}) {
  const {noteList} = useStore();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const contentStyle = useMemo(
    () => ({
      paddingHorizontal: spacing.l,
      paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
    }),
    [insets.bottom],
  );

  // A reaction, so that a query that leaves the items unchanged renders nothing.
  useEffect(
    () =>
      reaction(
        () => noteList.normalizedQuery,
        () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
      ),
    [noteList],
  );

  return (
    <FlashList
      ref={listRef}
      data={noteList.items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
});
