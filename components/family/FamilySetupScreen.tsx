import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { spacing } from '../../constants/theme';
import type { FamilySetupForm } from '../../hooks/useFamilySetupForm';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { TwoPane } from '../ui/TwoPane';
import { MemberFields } from './MemberFields';
import { SetupMemberList } from './SetupMemberList';
import { WelcomePanel } from './WelcomePanel';

interface FamilySetupScreenProps {
  form: FamilySetupForm;
  header?: ReactNode;
  /** Not needed for the first family: the root layout then leaves this screen by itself. */
  onCreated?: () => void;
  /** Shown beside the form's title. */
  titleAction?: ReactNode;
  /** Shown under the form's title. */
  notice?: ReactNode;
}

export function FamilySetupScreen({
  form,
  header,
  onCreated,
  titleAction,
  notice,
}: FamilySetupScreenProps): ReactElement {
  const { t } = useTranslation('family');
  const { isTwoPane, isShort, gutter, width, height } = useLayout();
  const hasSidePane = isTwoPane && width > height;
  const familyNameRef = useRef<TextInput>(null);
  const memberNameRef = useRef<TextInput>(null);
  const hasMembers = form.members.length > 0;

  function addMember(): void {
    if (!form.addDraft()) memberNameRef.current?.focus();
  }

  async function createFamily(): Promise<void> {
    const result = await form.submitForm();
    if (result === 'invalidFamilyName') familyNameRef.current?.focus();
    if (result === 'invalidDraft') memberNameRef.current?.focus();
    if (result === 'created') onCreated?.();
  }

  const familyFields = (
    <>
      <View style={styles.section}>
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
            {t('setup.title')}
          </AppText>
          {titleAction}
        </View>
        {notice}
        <TextField
          ref={familyNameRef}
          label={t('familyName.label')}
          placeholder={t('familyName.placeholder')}
          value={form.familyName}
          error={form.familyNameError}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          onChangeText={form.changeFamilyName}
          onSubmitEditing={() => memberNameRef.current?.focus()}
        />
      </View>
      <View style={styles.section}>
        <AppText variant="title" role="heading" aria-level={2}>
          {t('setup.membersTitle')}
        </AppText>
        <AppText variant="caption">{t(hasMembers ? 'setup.editHint' : 'setup.membersHint')}</AppText>
        {hasMembers && <SetupMemberList form={form} />}
      </View>
    </>
  );
  const draftCard = (
    <Card style={styles.draft}>
      <MemberFields
        member={form.draft}
        nameError={form.draftError}
        nameInputRef={memberNameRef}
        isCompact={!isTwoPane || isShort}
        onChange={form.changeDraft}
        onSubmit={addMember}
      />
    </Card>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <View style={[styles.panes, { gap: gutter, paddingBottom: isShort ? spacing.sm : gutter }]}>
        {hasSidePane && (
          <View style={styles.picturePane}>
            <WelcomePanel isSidePane />
          </View>
        )}
        <View style={styles.formPane}>
          <ScrollView
            contentContainerStyle={styles.form}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          >
            {!hasSidePane && !header && <WelcomePanel isSidePane={false} />}
            <TwoPane
              isStacked={hasSidePane}
              startFraction={0.42}
              start={familyFields}
              end={draftCard}
              style={styles.fields}
            />
            <AppText variant="caption" align="center">
              {t('setup.privacy')}
            </AppText>
          </ScrollView>
          <View style={styles.actions}>
            {/* Adding clears the name, so only a press with an empty name can be the second half of a double tap. */}
            <Button
              variant="secondary"
              size="large"
              icon="add"
              label={t('addMember')}
              allowRepeat={form.draft.name !== ''}
              onPress={addMember}
              style={styles.action}
            />
            <Button size="large" label={t('setup.create')} onPress={createFamily} style={styles.action} />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  picturePane: { flex: 4 },
  formPane: { flex: 5, gap: spacing.md },
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  fields: { rowGap: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  section: { gap: spacing.sm },
  draft: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
