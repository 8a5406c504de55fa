import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listPrimaryReaders } from '../../rules/casting';
import type { PassagePolicy } from '../../types/casting';
import type { Participant } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ReaderGrid } from './ReaderGrid';

interface PassageQuestionSheetProps {
  readers: Participant[];
  onChoose: (policy: PassagePolicy) => unknown;
  onClose: () => void;
}

/** Asks who reads the sensitive passages when no adult is present. Mount it to open it. */
export function PassageQuestionSheet({ readers, onChoose, onClose }: PassageQuestionSheetProps): ReactElement {
  const { t } = useTranslation('casting');
  return (
    <Sheet isOpen title={t('passages.question')} subtitle={t('passages.questionHint')} onClose={onClose}>
      <Button size="large" label={t('passages.skip')} onPress={() => onChoose({ mode: 'skip' })} />
      <AppText variant="caption" align="center">
        {t('passages.skipped')}
      </AppText>
      <Section title={t('passages.chooseReader')}>
        <ReaderGrid
          people={listPrimaryReaders(readers)}
          getOptionProps={({ id }) => ({ onPress: () => onChoose({ mode: 'reader', readerId: id }) })}
        />
      </Section>
    </Sheet>
  );
}
