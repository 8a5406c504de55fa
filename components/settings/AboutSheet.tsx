import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { FocusedImage } from '../ui/SceneImage';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

const PRIVACY_TOPICS = [
  { topic: 'device', icon: 'lock-closed-outline' },
  { topic: 'network', icon: 'cloud-offline-outline' },
  { topic: 'control', icon: 'key-outline' },
] as const;

export function AboutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Sheet isOpen title={t('about.title')} onClose={onClose}>
      <View style={styles.identity}>
        <FocusedImage source={null} style={styles.mark} />
        <View style={styles.name}>
          <AppText variant="title">{t('common:appName')}</AppText>
          <AppText variant="caption">{t('about.version', { version: APP_VERSION })}</AppText>
        </View>
      </View>
      <Section title={t('about.privacyTitle')}>
        <RowGroup>
          {PRIVACY_TOPICS.map(({ topic, icon }) => (
            <Row
              key={topic}
              icon={icon}
              title={t(`about.privacy.${topic}.title`)}
              subtitle={t(`about.privacy.${topic}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('about.creditsTitle')}>
        <RowGroup>
          {t('about.credits', { returnObjects: true }).map(({ title, text }) => (
            <Row key={title} title={title} subtitle={text} />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  mark: { width: 72, height: 72, borderRadius: radii.md },
  name: { flex: 1 },
});
