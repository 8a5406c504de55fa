import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useLiveReading } from '../../providers/liveReadingStore';
import type { Find } from '../../types/reading';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TouchableCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { FindPicture } from './FindPicture';

const COLLAPSED_FIND_COUNT = 4;

function openFind({ itemType, itemId }: Find): void {
  if (itemType === 'place') router.dismissTo({ pathname: '/map', params: { placeId: itemId } });
  else router.dismissTo({ pathname: '/treasures', params: { treasureId: itemId } });
}

function FindCard({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation('curtain');
  const { isLargeText } = useLayout();
  const memberName = useLiveReading(({ reading }) => reading.participants.find(({ id }) => id === find.memberId)?.name);
  const name = memberName ?? find.guestName;
  const type = t(`itemType.${find.itemType}`);
  return (
    <TouchableCard onPress={() => openFind(find)} style={isLargeText ? styles.fullCard : styles.halfCard}>
      <FindPicture find={find} iconSize={40} style={styles.picture} />
      <View style={styles.caption}>
        <AppText variant="heading">{find.name}</AppText>
        <AppText variant="caption">{name ? t('foundBy', { type, name }) : t('foundTogether', { type })}</AppText>
      </View>
    </TouchableCard>
  );
}

export function FindGrid({ finds }: { finds: readonly Find[] }): ReactElement {
  const { t } = useTranslation('curtain');
  const [isExpanded, setIsExpanded] = useState(finds.length <= COLLAPSED_FIND_COUNT);
  // Treasures are rarer, so a long list of places must not hide them.
  const sortedFinds = (['treasure', 'place'] as const).flatMap((type) =>
    finds.filter(({ itemType }) => itemType === type),
  );
  return (
    <Section title={t('finds')}>
      <View style={styles.grid}>
        {sortedFinds.slice(0, isExpanded ? undefined : COLLAPSED_FIND_COUNT).map((find) => (
          <FindCard key={find.itemId} find={find} />
        ))}
      </View>
      {!isExpanded && (
        <Button
          variant="secondary"
          label={t('showAllFinds', { count: finds.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  halfCard: { width: '48.5%' },
  fullCard: { width: '100%' },
  picture: { height: 100 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
