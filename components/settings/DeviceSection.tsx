import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks, useSettings } from '../../hooks/useServiceSnapshot';
import { useServices } from '../../providers/ServicesContext';
import { sumBy } from '../../rules/collections';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { AboutSheet, APP_VERSION } from './AboutSheet';
import { BooksSheet } from './BooksSheet';
import { TextSizeSheet } from './TextSizeSheet';

export function DeviceSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { settings, playHaptic } = useServices();
  const { textScale, hapticsEnabled } = useSettings();
  const books = useBooks();
  const [openSheet, setOpenSheet] = useState<'textSize' | 'books' | 'about' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const installedBooks = books.filter(({ status }) => status === 'installed');
  const installedBytes = sumBy(installedBooks, ({ sizeBytes }) => sizeBytes);
  const installedSize = t('common:megabytes', { size: installedBytes / 1e6 });

  async function changeHaptics(isEnabled: boolean): Promise<void> {
    await settings.updateSettings({ hapticsEnabled: isEnabled });
    playHaptic('light');
  }

  return (
    <Section title={t('device.title')}>
      <RowGroup>
        <Row
          icon="text-outline"
          title={t('textSize.title')}
          subtitle={t('textSize.percent', { percent: Math.round(textScale * 100) })}
          onPress={() => setOpenSheet('textSize')}
        />
        <SwitchRow
          icon="pulse-outline"
          title={t('device.haptics')}
          subtitle={t('device.hapticsHint')}
          value={hapticsEnabled}
          onValueChange={changeHaptics}
        />
        <Row
          icon="library-outline"
          title={t('books.title')}
          subtitle={t('books.summary', { count: installedBooks.length, total: books.length, size: installedSize })}
          onPress={() => setOpenSheet('books')}
        />
        <Row
          icon="shield-checkmark-outline"
          title={t('about.title')}
          subtitle={t('about.summary', { version: APP_VERSION })}
          onPress={() => setOpenSheet('about')}
        />
      </RowGroup>
      {openSheet === 'textSize' && <TextSizeSheet onClose={closeSheet} />}
      {openSheet === 'books' && <BooksSheet books={books} onClose={closeSheet} />}
      {openSheet === 'about' && <AboutSheet onClose={closeSheet} />}
    </Section>
  );
}
