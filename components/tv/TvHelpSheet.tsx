import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDisplayConnected } from '../../hooks/useAudienceView';
import { useServices } from '../../providers/ServicesContext';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface TvHelpSheetProps {
  /** Describes what the TV will show, when that is not a reading. */
  intro?: string;
  onClose: () => void;
}

export function TvHelpSheet({ intro, onClose }: TvHelpSheetProps): ReactElement {
  const { t } = useTranslation('tv');
  const { openDisplay } = useServices().adapters.display;
  const isConnected = useIsDisplayConnected();
  return (
    <Sheet isOpen title={t('help.title')} subtitle={intro ?? t('help.intro')} onClose={onClose}>
      {isConnected && <Pill tone="success" icon="checkmark-circle" label={t('help.connected')} />}
      {openDisplay && !isConnected && (
        <>
          <Button
            icon="tv"
            label={t('help.openDisplay')}
            onPress={() => {
              openDisplay();
              onClose();
            }}
          />
          <AppText variant="caption" align="center">
            {t('help.openDisplayHint')}
          </AppText>
        </>
      )}
      <RowGroup>
        <Row icon="logo-apple" title={t('help.apple.title')} subtitle={t('help.apple.steps')} />
        <Row icon="logo-android" title={t('help.android.title')} subtitle={t('help.android.steps')} />
        <Row icon="link" title={t('help.cable.title')} subtitle={t('help.cable.steps')} />
      </RowGroup>
      {intro === undefined && <AppText variant="caption">{t('help.mirroring')}</AppText>}
    </Sheet>
  );
}
