import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { spacing } from '../../constants/theme';
import type { FamilySetupForm } from '../../hooks/useFamilySetupForm';
import { useLayout } from '../../hooks/useLayout';
import { ActionBar } from '../ui/ActionBar';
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
  const { isTablet, isShort, isWide, isLargeText, gutter } = useLayout();
  const hasSidePane = isWide && (isTablet || !isLargeText);
  const hasBanner = !isWide && (isTablet || !header);
  const hasTwoColumns = isTablet && !isWide && !isLargeText;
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

  const privacyNote = (
    <AppText variant="caption" align={hasTwoColumns ? 'left' : 'center'} style={hasTwoColumns && styles.columnEnd}>
      {t('setup.privacy')}
    </AppText>
  );
  const familyFields = (
    <>
      <View style={styles.section}>
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
            {t('setup.title')}
          </AppText>
          {titleAction}
        </View>
        <View style={styles.notice}>{notice}</View>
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
      {hasTwoColumns && privacyNote}
    </>
  );
  const draftCard = (
    <Card style={styles.draft}>
      <MemberFields
        member={form.draft}
        nameError={form.draftError}
        nameInputRef={memberNameRef}
        isCompact={!isTablet}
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
            {hasBanner && <WelcomePanel isSidePane={false} />}
            <TwoPane
              isStacked={!hasTwoColumns}
              startFraction={0.42}
              start={familyFields}
              end={draftCard}
              style={styles.fields}
            />
            {!hasTwoColumns && privacyNote}
          </ScrollView>
          <ActionBar style={styles.actions}>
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
          </ActionBar>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  picturePane: { flex: 4 },
  formPane: { flex: 5 },
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.md },
  fields: { rowGap: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  section: { gap: spacing.sm },
  // Cancels the padding that a notice has for a settings row, and the gap of an empty one.
  notice: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  columnEnd: { marginTop: 'auto' },
  draft: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
