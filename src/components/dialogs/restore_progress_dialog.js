import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {spacing} from '../../theme/tokens';
import {useStore} from '../context';
import {Dialog} from './dialog';

const MIN_VISIBLE_PERCENT = 4;

const Track = styled.View`
  overflow: hidden;
  height: 6px;
  margin-top: ${spacing.s}px;
  border-radius: 3px;
  background-color: ${getColor('input')};
`;

const Fill = styled.View`
  width: ${({$percent}) => Math.max($percent, MIN_VISIBLE_PERCENT)}%;
  height: 100%;
  background-color: ${getColor('accent')};
`;

export const RestoreProgressDialog = observer(function RestoreProgressDialog() {
  const {t} = useTranslation();
  const percent = Math.round(useStore().backup.restoreProgress * 100);
  return (
    <Dialog
      title={t('restore.progressTitle')}
      message={t('restore.progressMessage')}>
      <Track
        accessible
        role="progressbar"
        aria-label={t('restore.progressTitle')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}>
        <Fill $percent={percent} />
      </Track>
    </Dialog>
  );
});
