import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {getColor} from '../theme/selectors';
import {radii, shadows, spacing} from '../theme/tokens';
import {SHADOW_MARGIN} from '../utils/geometry';
import {parseWindowId} from '../utils/surface_ids';
import {useStore, useSurfaceId} from './context';
import {Button} from './controls/button';
import {IconButton} from './controls/icon_button';
import {SecondaryText} from './controls/text';
import {ExclamationTriangleIcon} from './icons';
import {StatusMessage} from './layout/status_message';

const Background = styled.View`
  flex: 1;
  background-color: ${getColor('background')};
`;

const Panel = styled.ScrollView.attrs({
  contentContainerStyle: {flexGrow: 1, justifyContent: 'center'},
  keyboardShouldPersistTaps: 'handled',
})`
  margin: ${SHADOW_MARGIN}px;
  border-radius: ${radii.note}px;
  background-color: ${getColor('surface')};
`;

const Message = styled(SecondaryText)`
  padding: ${spacing.s}px ${spacing.m}px 0;
  text-align: center;
`;

const Actions = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
`;

function BubbleError({noteId}) {
  const {t} = useTranslation();
  const {windows} = useStore();
  return (
    <Panel style={shadows.paper}>
      <IconButton
        Icon={ExclamationTriangleIcon}
        label={t('renderError.note')}
        onPress={() => windows.openNote(noteId)}
      />
    </Panel>
  );
}

function NoteError({noteId, onRetry}) {
  const {t} = useTranslation();
  const {windows} = useStore();
  return (
    <Panel style={shadows.paper}>
      <Message role="alert">{t('renderError.note')}</Message>
      <Actions>
        <Button
          variant="text"
          label={t('common.close')}
          onPress={() => windows.closeNote(noteId)}
        />
        <Button variant="text" label={t('common.retry')} onPress={onRetry} />
      </Actions>
    </Panel>
  );
}

function ScreenError({kind, onRetry}) {
  const {t} = useTranslation();
  const {dialogs} = useStore();

  function recoverSurface() {
    dialogs.dismissDialog();
    onRetry();
  }

  return (
    <Background>
      <StatusMessage
        Icon={ExclamationTriangleIcon}
        title={t('renderError.title')}
        message={t('renderError.message')}>
        <Button
          label={t(kind === 'dialog' ? 'common.close' : 'common.retry')}
          onPress={recoverSurface}
        />
      </StatusMessage>
    </Background>
  );
}

const FALLBACKS = {
  activity: ScreenError,
  dialog: ScreenError,
  note: NoteError,
  bubble: BubbleError,
};

/** Replaces a surface that failed to render. It reads no note. */
export function SurfaceError({onRetry}) {
  const {editor} = useStore();
  const surfaceId = useSurfaceId();
  const {kind, noteId} = parseWindowId(surfaceId);
  const Fallback = FALLBACKS[kind];

  useEffect(() => editor.stopEditingIn(surfaceId), [editor, surfaceId]);

  return <Fallback kind={kind} noteId={noteId} onRetry={onRetry} />;
}
