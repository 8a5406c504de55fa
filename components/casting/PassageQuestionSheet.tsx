import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesContext';
import { listPrimaryReaders } from '../../rules/casting';
import type { PassagePolicy } from '../../types/casting';
import type { Participant } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { ReaderGrid } from './ReaderGrid';

interface PassageQuestionSheetProps {
  readers: Participant[];
  onChoose: (policy: PassagePolicy) => unknown;
  onClose: () => void;
}

/** Asks who reads the sensitive passages when no adult is present. Mount it to open it. */
export function PassageQuestionSheet({ readers, onChoose, onClose }: PassageQuestionSheetProps): ReactElement {
  const { t } = useTranslation('casting');
  const { members } = useServices();
  // Off by default: the reader may be an older child, who must not get such passages again without a question.
  const [shouldRemember, setShouldRemember] = useState(false);

  async function chooseReader({ id, isGuest }: Participant): Promise<void> {
    if (shouldRemember && !isGuest) await members.updateMember(id, { level: 'adult' });
    await onChoose({ mode: 'reader', readerId: id });
  }

  return (
    <Sheet isOpen title={t('passages.question')} subtitle={t('passages.questionHint')} onClose={onClose}>
      <Button size="large" label={t('passages.skip')} onPress={() => onChoose({ mode: 'skip' })} />
      <AppText variant="caption" align="center">
        {t('passages.skipped')}
      </AppText>
      <Section title={t('passages.chooseReader')}>
        <RowGroup>
          <SwitchRow
            title={t('passages.remember')}
            subtitle={t('passages.rememberHint')}
            value={shouldRemember}
            onValueChange={setShouldRemember}
          />
        </RowGroup>
        <ReaderGrid
          people={listPrimaryReaders(readers)}
          getOptionProps={(reader) => ({ onPress: () => chooseReader(reader) })}
        />
      </Section>
    </Sheet>
  );
}
