import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveActions, useLiveReading } from '../../providers/liveReadingStore';
import { isSceneBreak } from '../../rules/stage/stageScript';
import { RecastSheet } from '../casting/RecastSheet';
import { TvHelpSheet } from '../tv/TvHelpSheet';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { SceneList } from './SceneList';
import { StopDialog } from './StopDialog';

/** Each row opens one of these over the menu. */
type MenuOverlay = 'recast' | 'tvHelp' | 'stop';

export function ReadingMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['stage', 'tv', 'casting']);
  const reading = useLiveReading((state) => state.reading);
  const { recastReading } = useLiveActions();
  const canStop = useLiveReading(({ script, position, summary }) => !summary && isSceneBreak(script, position));
  const [overlay, setOverlay] = useState<MenuOverlay | null>(null);

  return (
    <Sheet isOpen title={t('menu.title')} onClose={onClose}>
      <RowGroup>
        {!reading.summary && (
          <Row
            icon="people-outline"
            title={t('casting:recast.title')}
            subtitle={t('casting:recast.summary')}
            onPress={() => setOverlay('recast')}
          />
        )}
        <Row
          icon="tv-outline"
          title={t('tv:help.title')}
          subtitle={t('tv:help.summary')}
          onPress={() => setOverlay('tvHelp')}
        />
        {canStop && <Row icon="moon-outline" title={t('menu.stop')} onPress={() => setOverlay('stop')} />}
      </RowGroup>
      <SceneList />
      {overlay === 'recast' && <RecastSheet reading={reading} onRecast={recastReading} onClose={onClose} />}
      {overlay === 'tvHelp' && <TvHelpSheet onClose={onClose} />}
      {overlay === 'stop' && <StopDialog onClose={onClose} />}
    </Sheet>
  );
}
